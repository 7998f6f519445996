import { getPackageBinary } from './paths';
import { runCommand } from './processes';
import { runScript, type ScriptScope } from './run-script';
import { startSeededPreview } from './seeded-preview';

/** Passes its arguments on to Playwright, so `rides --project dark` captures one set. */
async function captureScreenshots(scope: ScriptScope): Promise<void> {
  await startSeededPreview(scope);
  await runCommand(scope, {
    name: 'Playwright',
    executable: getPackageBinary('playwright'),
    args: ['test', '--config=playwright.screenshots.config.ts', ...process.argv.slice(2)],
  });
  console.log('\nThe screenshots are in screenshots/.');
}

void runScript(captureScreenshots);
