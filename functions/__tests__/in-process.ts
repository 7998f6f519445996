import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

import '@/dev/emulator-admin';
import { PROJECT_ID } from '@/dev/emulators';
import { SECOND_MS } from '@/domain/dates';

// The functions read their project when they load, so import this module before them.
process.env.GCLOUD_PROJECT = PROJECT_ID;

export interface TestCaller {
  uid: string;
  signedInAtMs?: number;
}

/**
 * Runs a callable in the test's process, against the Firestore and Auth emulators. The Functions
 * emulator starts a process for each parallel call, which is too slow for concurrency tests.
 */
export function runCallable<Result>(
  callable: CallableFunction<unknown, Promise<Result>>,
  caller: TestCaller | null,
  data: unknown,
): Promise<Result> {
  const authTime = (caller?.signedInAtMs ?? Date.now()) / SECOND_MS;
  const auth = caller ? { uid: caller.uid, token: { auth_time: authTime } } : undefined;
  return callable.run({ auth, data } as CallableRequest);
}
