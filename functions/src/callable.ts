import { GrpcStatus } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';

import { FUNCTIONS_REGION } from '@/domain/backend';

import { hasGrpcStatus } from './database';

export type Caller = NonNullable<CallableRequest['auth']>;

/** Defines a callable that needs a signed-in caller and input that matches `inputSchema`. */
export function defineCallable<Input, Result>(
  inputSchema: z.ZodType<Input>,
  handleCall: (input: Input, caller: Caller) => Promise<Result>,
): CallableFunction<unknown, Promise<Result>> {
  return onCall({ region: FUNCTIONS_REGION }, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The caller is not signed in.');
    try {
      return await handleCall(parseInput(inputSchema, data), auth);
    } catch (error) {
      // Any other error reaches the app as `internal`, which does not tell it to repeat the call.
      if (!hasGrpcStatus(error, [GrpcStatus.ABORTED])) throw error;
      throw new HttpsError('aborted', 'The transaction lost to parallel calls.');
    }
  });
}

/** Defines a callable that anyone may call, with input that matches `inputSchema`. */
export function definePublicCallable<Input, Result>(
  inputSchema: z.ZodType<Input>,
  handleCall: (input: Input) => Promise<Result>,
): CallableFunction<unknown, Promise<Result>> {
  return onCall({ region: FUNCTIONS_REGION }, async ({ data }) =>
    handleCall(parseInput(inputSchema, data)),
  );
}

function parseInput<Input>(inputSchema: z.ZodType<Input>, data: unknown): Input {
  const result = inputSchema.safeParse(data ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'data';
  throw new HttpsError('invalid-argument', `${field}: ${issue?.message}`, { field });
}
