import { z } from 'zod';

import { isoDateSchema } from './fields';
import { MAX_TEXT_LENGTH } from './limits';

/** Returns `memberNo` as the office stores it: in upper case, without spaces. */
export function normalizeMemberNo(memberNo: string): string {
  return memberNo.replace(/\s/g, '').toUpperCase();
}

export const claimInputSchema = z.object({
  memberNo: z.string().overwrite(normalizeMemberNo).min(1).max(MAX_TEXT_LENGTH),
  birthDate: isoDateSchema,
});
export type ClaimInput = z.infer<typeof claimInputSchema>;

export const claimResultSchema = z.object({ memberId: z.string() });
export type ClaimResult = z.infer<typeof claimResultSchema>;

/** The details of a `resource-exhausted` error. `lockedUntil` is in epoch milliseconds. */
export const claimLockDetailsSchema = z.object({ lockedUntil: z.number() });
export type ClaimLockDetails = z.infer<typeof claimLockDetailsSchema>;
