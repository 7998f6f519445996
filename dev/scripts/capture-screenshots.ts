import { startEmulators } from './emulator-suite';
import { getPackageBinary } from './paths';
import {
  APP_PORTS,
  checkPrerequisites,
  CHROMIUM_PROGRAM,
  EMULATOR_PORTS,
  EMULATOR_PROGRAMS,
} from './prerequisites';
import { exportPreview, servePreview } from './preview';
import { runCommand } from './processes';
import { runScript, type ScriptScope } from './run-script';
import { serveSampleData } from './sample-data';

/** Passes its arguments on to Playwright, so `rides --project dark` captures one set. */
async function captureScreenshots(scope: ScriptScope): Promise<void> {
  await checkPrerequisites({
    programs: [...EMULATOR_PROGRAMS, CHROMIUM_PROGRAM],
    ports: [...EMULATOR_PORTS, ...APP_PORTS],
  });
  await startEmulators(scope);
  await Promise.all([serveSampleData(scope), exportPreview(scope)]);
  await servePreview(scope);
  await runCommand(scope, {
    name: 'Playwright',
    executable: getPackageBinary('playwright'),
    args: ['test', '--config=playwright.screenshots.config.ts', ...process.argv.slice(2)],
  });
  console.log('\nThe screenshots are in screenshots/.');
}

void runScript(captureScreenshots);
