import { FirebaseError } from 'firebase/app';

/**
 * - `refused`: the server rejected the request, and a retry gives the same result.
 * - `unauthenticated`: Firebase Auth has no valid user for this account.
 * - `transient`: no network, a timeout or a server fault. A write may or may not have committed.
 */
export type RemoteErrorKind = 'refused' | 'unauthenticated' | 'transient';

const REFUSAL_CODES = [
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
  'not-found',
  'already-exists',
  'out-of-range',
];
const UNAUTHENTICATED_CODES = ['unauthenticated', 'auth/user-token-expired', 'auth/user-disabled'];

export class RemoteError extends Error {
  override readonly name = 'RemoteError';

  readonly kind: RemoteErrorKind;

  /** `code` is Firebase's code without the `functions/` prefix; `details` come from a callable. */
  constructor(
    readonly code: string,
    message: string,
    readonly details: unknown = null,
  ) {
    super(message);
    if (REFUSAL_CODES.includes(code)) this.kind = 'refused';
    else if (UNAUTHENTICATED_CODES.includes(code)) this.kind = 'unauthenticated';
    else this.kind = 'transient';
  }
}

export function toRemoteError(error: unknown): RemoteError {
  if (error instanceof RemoteError) return error;
  if (error instanceof FirebaseError) {
    const details = 'details' in error ? error.details : null;
    return new RemoteError(error.code.replace('functions/', ''), error.message, details);
  }
  return new RemoteError('unknown', String(error));
}

export const DEFAULT_TIMEOUT_MS = 20_000;

/** Rejects with a `RemoteError`, at the latest after `timeoutMs`. The request is not cancelled. */
export async function awaitRemote<Result>(
  request: Promise<Result>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new RemoteError('deadline-exceeded', `No response within ${timeoutMs} ms.`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw toRemoteError(error);
  } finally {
    clearTimeout(timer);
  }
}
