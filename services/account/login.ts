import { z } from 'zod';

import type { Account } from '@/domain/account';

export const loginSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /** `null` until the account has claimed a membership. */
  memberId: z.string().nullable(),
  /** The address to which the latest link to change `email` was sent. */
  requestedEmail: z.string().optional(),
  /** A `deleteAccount` call has started, so the server may have deleted the login. */
  wasDeletionRequested: z.boolean().optional(),
});
export type Login = z.infer<typeof loginSchema>;

export interface SessionState {
  isLoaded: boolean;
  login: Login | null;
  /** Firebase Auth has dropped the user. Stored data stays readable, and requests fail. */
  needsPassword: boolean;
}

export function getLinkedAccount(login: Login | null): Account | null {
  return login?.memberId ? { uid: login.uid, memberId: login.memberId } : null;
}

/** Returns whether a deletion went unanswered, and the link or the Firebase user is gone. */
export function isDeletionInterrupted({ login, needsPassword }: SessionState): boolean {
  return login?.wasDeletionRequested === true && (needsPassword || login.memberId === null);
}
