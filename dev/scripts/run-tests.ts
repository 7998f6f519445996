import { availableParallelism } from 'node:os';

import { clearFirestore } from '@/dev/seed/clear-firestore';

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
import { runProcess } from './processes';
import { runScript, ScriptError, type ScriptScope } from './run-script';
import { serveSampleData } from './sample-data';
import { parseTestLevels, type TestLevel } from './test-levels';

// Where there is a core to spare, it is left to the emulators.
const WORKER_COUNT = availableParallelism() >= 4 ? 3 : 2;

function runJest(scope: ScriptScope, projects: string[]): Promise<number> {
  return runProcess(scope, {
    name: 'Jest',
    executable: getPackageBinary('jest'),
    args: [`--maxWorkers=${WORKER_COUNT}`, '--selectProjects', ...projects],
  });
}

async function runPlaywright(scope: ScriptScope): Promise<number> {
  // The records of the earlier levels would otherwise appear in the calendar.
  await clearFirestore();
  await Promise.all([serveSampleData(scope), exportPreview(scope)]);
  await servePreview(scope);
  return runProcess(scope, {
    name: 'Playwright',
    executable: getPackageBinary('playwright'),
    args: ['test', `--workers=${WORKER_COUNT}`],
  });
}

/** Each runner resolves with its exit code. */
const RUNNERS: Record<TestLevel, (scope: ScriptScope) => Promise<number>> = {
  unit: (scope) => runJest(scope, ['unit']),
  emulator: (scope) => runJest(scope, ['emulator']),
  screens: (scope) => runJest(scope, ['ios', 'android']),
  e2e: runPlaywright,
};

async function runTests(scope: ScriptScope): Promise<void> {
  const levels = parseTestLevels(process.argv.slice(2));
  if (levels.some((level) => level !== 'unit')) {
    const usesBrowser = levels.includes('e2e');
    await checkPrerequisites({
      programs: usesBrowser ? [...EMULATOR_PROGRAMS, CHROMIUM_PROGRAM] : EMULATOR_PROGRAMS,
      ports: usesBrowser ? [...EMULATOR_PORTS, ...APP_PORTS] : EMULATOR_PORTS,
    });
    await startEmulators(scope);
  }

  const failedLevels: TestLevel[] = [];
  for (const level of levels) {
    console.log(`\nRunning the ${level} tests…`);
    if ((await RUNNERS[level](scope)) !== 0) failedLevels.push(level);
  }
  if (failedLevels.length > 0) throw new ScriptError(`Failed levels: ${failedLevels.join(', ')}.`);
  console.log(`\nPassed levels: ${levels.join(', ')}.`);
}

void runScript(runTests);
