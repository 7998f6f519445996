import { startEmulators } from './emulator-suite';
import { APP_URL } from './expo';
import { APP_PORTS, checkPrerequisites, EMULATOR_PORTS, EMULATOR_PROGRAMS } from './prerequisites';
import { startPreviewDevServer } from './preview';
import { printTestLogins } from './print-test-logins';
import { runScript, waitForTermination, type ScriptScope } from './run-script';
import { serveSampleData } from './sample-data';

async function startPreview(scope: ScriptScope): Promise<void> {
  await checkPrerequisites({
    programs: EMULATOR_PROGRAMS,
    ports: [...EMULATOR_PORTS, ...APP_PORTS],
  });
  await Promise.all([
    startEmulators(scope).then(() => serveSampleData(scope)),
    startPreviewDevServer(scope),
  ]);

  console.log(`\nConcho is running at ${APP_URL}`);
  printTestLogins();
  console.log('\nOutput goes to emulators.log and expo.log. Press Ctrl-C to stop.');
  await waitForTermination();
}

void runScript(startPreview);
