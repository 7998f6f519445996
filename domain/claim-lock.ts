import { HOUR_MS } from './dates';

export interface ClaimLockPolicy {
  maxFailures: number;
  /** Failures count for this long, and a lock lasts this long from the failure that caused it. */
  windowMs: number;
}

export const ACCOUNT_LOCK_POLICY: ClaimLockPolicy = { maxFailures: 5, windowMs: HOUR_MS };

/** A new account has a new counter, so failures also count per member number. */
export const MEMBER_NO_LOCK_POLICY: ClaimLockPolicy = { maxFailures: 20, windowMs: 24 * HOUR_MS };

/** Returns the failure times to store after a failure at `nowMs`, without the expired ones. */
export function addClaimFailure(
  failureTimesMs: readonly number[],
  policy: ClaimLockPolicy,
  nowMs: number,
): number[] {
  return [...failureTimesMs.filter((timeMs) => nowMs - timeMs < policy.windowMs), nowMs];
}

/** Returns when the lock ends, or `null` if none applies. Takes a result of `addClaimFailure`. */
export function getClaimLockEnd(
  failureTimesMs: readonly number[],
  policy: ClaimLockPolicy,
  nowMs: number,
): number | null {
  if (failureTimesMs.length < policy.maxFailures) return null;
  const lockEndMs = Math.max(...failureTimesMs) + policy.windowMs;
  return nowMs < lockEndMs ? lockEndMs : null;
}
