import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import { DAY_MS } from '@/domain/dates';
import { hasOverlap } from '@/domain/rides/bonus';
import { rideSchema, type Ride, type RideRefusalReason } from '@/domain/rides/ride';
import { MAX_RIDE_DURATION_MS, type TimeRange } from '@/domain/rides/track';

import { firestore, parseRecord } from './database';

/** Far longer than any request can stay in transit. */
const TOMBSTONE_LIFETIME_MS = 7 * DAY_MS;

export function createRideRefusal(
  code: FunctionsErrorCode,
  reason: RideRefusalReason,
  message: string,
): HttpsError {
  return new HttpsError(code, message, { reason });
}

export function assertRideOwner(ride: DocumentSnapshot, memberId: string): void {
  if (ride.get('memberId') === memberId) return;
  const message = `rideId: ${ride.id} belongs to another member.`;
  throw createRideRefusal('permission-denied', 'notRideOwner', message);
}

/** A `syncRide` call that timed out on the phone can still arrive after the ride's deletion. */
export function writeTombstone(transaction: Transaction, rideId: string): void {
  transaction.set(firestore.doc(`deletedRides/${rideId}`), {
    // The TTL policy in firestore.indexes.json deletes the tombstone after this time.
    expiresAt: Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFETIME_MS),
  });
}

export async function assertNotDeleted(transaction: Transaction, rideId: string): Promise<void> {
  const tombstone = await transaction.get(firestore.doc(`deletedRides/${rideId}`));
  if (tombstone.exists) throw new HttpsError('not-found', `rideId: ${rideId} has been deleted.`);
}

/**
 * Returns the member's rides that overlap `range`, in the order in which they were synced. The
 * transaction locks the queried range, so parallel calls cannot both miss each other's ride.
 */
export async function readOverlappingRides(
  transaction: Transaction,
  memberId: string,
  range: TimeRange,
): Promise<Ride[]> {
  const { docs } = await transaction.get(
    firestore
      .collection('rides')
      .where('memberId', '==', memberId)
      .where('startedAt', '>', Timestamp.fromMillis(range.startedAt - MAX_RIDE_DURATION_MS))
      .where('startedAt', '<', Timestamp.fromMillis(range.endedAt)),
  );
  return [...docs]
    .sort((first, second) => first.createTime.valueOf().localeCompare(second.createTime.valueOf()))
    .flatMap((snapshot) => parseRecord(snapshot, rideSchema) ?? [])
    .filter((ride) => hasOverlap(ride, range));
}
