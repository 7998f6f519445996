import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  ACCOUNT_LOCK_POLICY,
  addClaimFailure,
  getClaimLockEnd,
  MEMBER_NO_LOCK_POLICY,
  type ClaimLockPolicy,
} from '@/domain/claim-lock';
import { instantSchema } from '@/domain/fields';

import { firestore, parseRecord } from './database';

const storedCounterSchema = z.object({ failedAt: z.array(instantSchema) });

export interface ClaimCounter {
  ref: DocumentReference;
  policy: ClaimLockPolicy;
  failureTimesMs: number[];
}

export function getAccountCounterRef(uid: string): DocumentReference {
  return firestore.doc(`claimCounters/account-${uid}`);
}

function getMemberNoCounterRef(memberNo: string): DocumentReference {
  // `memberNo` is typed input, and a document id cannot hold every character.
  return firestore.doc(`claimCounters/memberNo-${memberNo.replace(/[^A-Z0-9-]/g, '_')}`);
}

export function readClaimCounters(
  transaction: Transaction,
  uid: string,
  memberNo: string,
): Promise<ClaimCounter[]> {
  return Promise.all([
    readCounter(transaction, getAccountCounterRef(uid), ACCOUNT_LOCK_POLICY),
    readCounter(transaction, getMemberNoCounterRef(memberNo), MEMBER_NO_LOCK_POLICY),
  ]);
}

async function readCounter(
  transaction: Transaction,
  ref: DocumentReference,
  policy: ClaimLockPolicy,
): Promise<ClaimCounter> {
  const stored = parseRecord(await transaction.get(ref), storedCounterSchema);
  return { ref, policy, failureTimesMs: stored?.failedAt ?? [] };
}

/** Returns when the last lock of `counters` ends, or `null` if none is locked. */
export function findLockEnd(counters: readonly ClaimCounter[], nowMs: number): number | null {
  const lockEndsMs = counters.flatMap(
    ({ failureTimesMs, policy }) => getClaimLockEnd(failureTimesMs, policy, nowMs) ?? [],
  );
  return lockEndsMs.length > 0 ? Math.max(...lockEndsMs) : null;
}

export function recordClaimFailure(
  transaction: Transaction,
  counters: readonly ClaimCounter[],
  nowMs: number,
): void {
  for (const { ref, policy, failureTimesMs } of counters) {
    transaction.set(ref, {
      failedAt: addClaimFailure(failureTimesMs, policy, nowMs).map(Timestamp.fromMillis),
      // The TTL policy in firestore.indexes.json deletes the counter after this time.
      expiresAt: Timestamp.fromMillis(nowMs + policy.windowMs),
    });
  }
}
