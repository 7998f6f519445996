import { startEmulators } from './emulator-suite';
import { getPackageBinary } from './paths';
import { checkPrerequisites, EMULATOR_PORTS, EMULATOR_PROGRAMS } from './prerequisites';
import { runCommand } from './processes';
import { runScript, type ScriptScope } from './run-script';

/** Passes its arguments on to Jest, so `-t "seed 17$"` replays one run. */
async function runFaultTests(scope: ScriptScope): Promise<void> {
  await checkPrerequisites({ programs: EMULATOR_PROGRAMS, ports: EMULATOR_PORTS });
  await startEmulators(scope);
  await runCommand(scope, {
    name: 'Jest',
    executable: getPackageBinary('jest'),
    args: ['--config=dev/faults/jest.config.js', '--runInBand', ...process.argv.slice(2)],
  });
}

void runScript(runFaultTests);
