import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulators';
import firebaseJson from '@/firebase.json';

import { ROOT_DIRECTORY } from './paths';
import { readLog, runCommand, startService } from './processes';
import type { ScriptScope } from './run-script';

const LOG_FILE_NAME = 'emulators.log';

// The Firebase CLI stops its emulators, Java included, when the script of `emulators:exec` ends.
// This one ends when its stdin closes, which also happens if the parent process is killed.
const IDLE_SCRIPT = `node -e "console.log('emulators', 'ready'); process.stdin.resume()"`;
const READY_MESSAGE = 'emulators ready';

/** The CLI has no host option, and resolves paths from its configuration file's directory. */
async function writeConfigForHost(scope: ScriptScope, host: string): Promise<string> {
  const { auth, firestore, functions } = firebaseJson.emulators;
  const emulators = {
    ...firebaseJson.emulators,
    auth: { ...auth, host },
    firestore: { ...firestore, host },
    functions: { ...functions, host },
  };
  const configPath = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
  await writeFile(configPath, JSON.stringify({ ...firebaseJson, emulators }));
  scope.addCleanup(() => rm(configPath));
  return configPath;
}

/** Builds the functions, and starts empty Auth, Firestore and Functions emulators on `host`. */
export async function startEmulators(scope: ScriptScope, host = LOOPBACK_HOST): Promise<void> {
  console.log('Starting the Firebase emulators…');
  await runCommand(scope, {
    name: 'The functions build',
    executable: 'npm',
    args: ['run', 'build:functions'],
    logFileName: 'functions-build.log',
  });
  const configPath =
    host === LOOPBACK_HOST ? 'firebase.json' : await writeConfigForHost(scope, host);
  const command = {
    name: 'The Firebase emulator suite',
    executable: 'firebase',
    args: [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      IDLE_SCRIPT,
    ],
    // The default of 10 s for loading the functions is too short on a busy machine.
    env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    logFileName: LOG_FILE_NAME,
    stopsOnEndOfInput: true,
  };
  const started = startService(scope, command, () =>
    readLog(LOG_FILE_NAME).includes(READY_MESSAGE),
  );
  scope.addCleanup(() => console.log('\nStopping the Firebase emulators…'));
  await started;
}
