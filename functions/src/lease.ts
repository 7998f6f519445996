import { setTimeout as sleep } from 'node:timers/promises';

import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { SECOND_MS } from '@/domain/dates';

import { firestore, hasGrpcStatus } from './database';

/** After this time the holder is assumed to have crashed, and the lease can be taken over. */
const LEASE_DURATION_MS = 10 * SECOND_MS;
const ACQUIRE_TIMEOUT_MS = 35 * SECOND_MS;
const MAX_POLL_INTERVAL_MS = 400;

const WRITE_CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/**
 * Runs tasks with the same `leaseId` one at a time, across function instances.
 *
 * Parallel transactions that read and then write the same data abort each other until they run out
 * of attempts. A lease prevents that contention. It can expire while `task` runs, so an invariant
 * still needs a transaction inside `task`.
 */
export async function runWithLease<Result>(
  leaseId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const leaseRef = firestore.collection('leases').doc(leaseId);
  const acquiredAt = await acquireLease(leaseRef);
  try {
    return await task();
  } finally {
    await releaseLease(leaseRef, acquiredAt);
  }
}

async function acquireLease(leaseRef: DocumentReference): Promise<Timestamp> {
  const deadlineMs = Date.now() + ACQUIRE_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const acquiredAt = await tryAcquireLease(leaseRef);
    if (acquiredAt) return acquiredAt;
    await sleep(Math.random() * MAX_POLL_INTERVAL_MS);
  }
  throw new HttpsError('aborted', `No lease was acquired within ${ACQUIRE_TIMEOUT_MS} ms.`);
}

/** Returns the lease's write time, or `null` if another task holds it. */
async function tryAcquireLease(leaseRef: DocumentReference): Promise<Timestamp | null> {
  const lease = await leaseRef.get();
  if (isHeld(lease)) return null;
  const { updateTime } = lease;
  const fields = { acquiredAt: FieldValue.serverTimestamp() };
  try {
    const { writeTime } = updateTime
      ? await leaseRef.update(fields, { lastUpdateTime: updateTime })
      : await leaseRef.create(fields);
    return writeTime;
  } catch (error) {
    if (hasGrpcStatus(error, WRITE_CONFLICT_CODES)) return null;
    throw error;
  }
}

function isHeld(lease: DocumentSnapshot): boolean {
  const acquiredAt: Timestamp | undefined = lease.get('acquiredAt');
  if (!acquiredAt) return false;
  return lease.readTime.toMillis() - acquiredAt.toMillis() < LEASE_DURATION_MS;
}

/** Never rejects: the task's result stands, and a lease that is left behind expires. */
async function releaseLease(leaseRef: DocumentReference, acquiredAt: Timestamp): Promise<void> {
  try {
    await leaseRef.delete({ lastUpdateTime: acquiredAt });
  } catch (error) {
    logger.warn(`The lease ${leaseRef.id} was not released.`, error);
  }
}
