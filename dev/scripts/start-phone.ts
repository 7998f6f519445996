import { networkInterfaces } from 'node:os';

import { PORTS } from '@/dev/emulators';

import { startEmulators } from './emulator-suite';
import { createExpoCommand } from './expo';
import { PHONE_DIRECTORY } from './paths';
import { APP_PORTS, checkPrerequisites, EMULATOR_PORTS, EMULATOR_PROGRAMS } from './prerequisites';
import { printTestLogins } from './print-test-logins';
import { runCommand } from './processes';
import { runScript, ScriptError, type ScriptScope } from './run-script';
import { serveSampleData } from './sample-data';

const ALL_INTERFACES = '0.0.0.0';

/** Expo's own variable selects the address on a computer that has several. */
function getLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((info) => info?.family === 'IPv4' && !info.internal)?.address;
  if (!address) {
    throw new ScriptError(
      "No LAN address was found. Join the phone's network, or set REACT_NATIVE_PACKAGER_HOSTNAME.",
    );
  }
  return address;
}

async function startPhone(scope: ScriptScope): Promise<void> {
  const lanAddress = getLanAddress();
  await checkPrerequisites({
    programs: EMULATOR_PROGRAMS,
    ports: [...EMULATOR_PORTS, ...APP_PORTS],
  });
  await startEmulators(scope, ALL_INTERFACES);
  await serveSampleData(scope, { listenHost: ALL_INTERFACES, publicHost: lanAddress });

  printTestLogins();
  console.log(`\nOpen http://${lanAddress}:${PORTS.preview} in the development build.`);
  console.log('Every device on this network can reach the emulators. Press Ctrl-C to stop.\n');
  await runCommand(
    scope,
    createExpoCommand({
      name: "Expo's dev server",
      args: ['start', '--dev-client', '--port', String(PORTS.preview)],
      cwd: PHONE_DIRECTORY,
      env: {
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        // In a terminal, Expo shows its QR code and keyboard shortcuts.
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      },
    }),
  );
}

void runScript(startPhone);
