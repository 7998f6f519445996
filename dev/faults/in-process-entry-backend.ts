import { runCallable } from '@/functions/__tests__/in-process';

import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import { createSignedOutClients } from '@/dev/testing/clients';
import { submitEntry } from '@/functions/src/submit-entry';
import { BackendClient } from '@/services/backend-client';
import { RemoteError } from '@/services/remote-error';

/**
 * Runs `submitEntry` in the test's process, against the Firestore emulator. The Functions emulator
 * starts a process for each parallel call without a limit, which exhausts the memory under load.
 * The client is signed out, so its reads fail without a request.
 */
export class InProcessEntryBackend extends BackendClient {
  constructor(private readonly callerUid: string) {
    super(createSignedOutClients(), callerUid);
  }

  override async callFunction<Result>(
    name: string,
    input: unknown,
    schema: z.ZodType<Result>,
  ): Promise<Result> {
    if (name !== 'submitEntry') throw new Error(`Expected the callable submitEntry, not ${name}.`);
    try {
      return schema.parse(await runCallable(submitEntry, { uid: this.callerUid }, input));
    } catch (error) {
      if (error instanceof HttpsError)
        throw new RemoteError(error.code, error.message, error.details);
      throw new RemoteError('internal', String(error));
    }
  }
}
