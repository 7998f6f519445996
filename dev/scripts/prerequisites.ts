import { spawnSync } from 'node:child_process';
import { createServer, type ListenOptions } from 'node:net';

import { findChromium } from '@/dev/chromium';
import { LOOPBACK_HOST, PORTS } from '@/dev/emulators';
import firebaseJson from '@/firebase.json';

import { ScriptError } from './run-script';

export interface Program {
  name: string;
  executable: string;
  versionArgument: string;
  installHint: string;
}

export interface ServerPort {
  port: number;
  serverName: string;
}

interface Prerequisites {
  programs?: Program[];
  ports?: ServerPort[];
}

export const EMULATOR_PROGRAMS: Program[] = [
  {
    name: 'Java',
    executable: 'java',
    versionArgument: '-version',
    installHint: 'Install Java 21 or newer; the Firestore emulator runs on it.',
  },
  {
    name: 'The Firebase CLI',
    executable: 'firebase',
    versionArgument: '--version',
    installHint: 'Install it with "npm install --global firebase-tools".',
  },
];

export const CHROMIUM_PROGRAM: Program = {
  name: 'Chromium',
  executable: findChromium() ?? 'chromium',
  versionArgument: '--version',
  installHint: 'Install it, or set CHROMIUM_PATH to its executable.',
};

export const EMULATOR_PORTS: ServerPort[] = [
  { port: PORTS.auth, serverName: 'the Auth emulator' },
  { port: PORTS.firestore, serverName: 'the Firestore emulator' },
  { port: PORTS.functions, serverName: 'the Functions emulator' },
  { port: firebaseJson.emulators.hub.port, serverName: 'the emulator hub' },
  { port: firebaseJson.emulators.logging.port, serverName: 'the emulator log' },
];

export const APP_PORTS: ServerPort[] = [
  { port: PORTS.preview, serverName: "the app's server" },
  { port: PORTS.files, serverName: 'the document server' },
];

// Runs the program, because macOS has a `java` on PATH even when no runtime is installed.
function isInstalled({ executable, versionArgument }: Program): boolean {
  return spawnSync(executable, [versionArgument], { stdio: 'ignore' }).status === 0;
}

function canListen(options: ListenOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(options, () => server.close(() => resolve(true)));
  });
}

// On macOS, a listener on all interfaces and one on loopback do not conflict, so both are tried.
async function isPortAvailable(port: number): Promise<boolean> {
  return (await canListen({ port, host: LOOPBACK_HOST })) && canListen({ port });
}

/** Throws one error that names every missing program and every busy port. */
export async function checkPrerequisites({
  programs = [],
  ports = [],
}: Prerequisites): Promise<void> {
  const problems = programs
    .filter((program) => !isInstalled(program))
    .map(
      ({ name, executable, versionArgument, installHint }) =>
        `${name} is missing: "${executable} ${versionArgument}" failed. ${installHint}`,
    );
  for (const { port, serverName } of ports) {
    if (!(await isPortAvailable(port))) {
      problems.push(
        `Port ${port} is in use, and ${serverName} needs it. Stop the process that listens on it.`,
      );
    }
  }
  if (problems.length > 0) throw new ScriptError(problems.join('\n'));
}
