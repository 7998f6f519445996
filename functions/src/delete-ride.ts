import type { Transaction } from 'firebase-admin/firestore';

import { hasOverlap } from '@/domain/rides/bonus';
import {
  deleteRideInputSchema,
  getTrackPath,
  rideSchema,
  type DeleteRideResult,
  type Ride,
} from '@/domain/rides/ride';
import { analyzeTrack, getBonusAfterOverlap } from '@/domain/rides/statistics';
import { MAX_RIDE_DURATION_MS } from '@/domain/rides/track';
import { decodeTrack, encodedTrackSchema } from '@/domain/rides/track-encoding';

import { defineCallable } from './callable';
import { firestore, parseRecord } from './database';
import { requireLinkedMember } from './linked-member';
import { assertRideOwner, readOverlappingRides, writeTombstone } from './ride-records';

/** Deletes a ride and its track, and returns its minutes to the rides that overlapped it. */
export const deleteRide = defineCallable(deleteRideInputSchema, ({ rideId }, caller) =>
  firestore.runTransaction<DeleteRideResult>(async (transaction) => {
    const { id: memberId } = await requireLinkedMember(transaction, caller.uid);
    const snapshot = await transaction.get(firestore.doc(`rides/${rideId}`));
    if (snapshot.exists) assertRideOwner(snapshot, memberId);

    const deletedRide = parseRecord(snapshot, rideSchema);
    const updatedRides = deletedRide ? await recomputeBonuses(transaction, deletedRide) : [];
    for (const { id, bonusMinutes } of updatedRides) {
      transaction.update(firestore.doc(`rides/${id}`), { bonusMinutes });
    }
    transaction.delete(snapshot.ref);
    transaction.delete(firestore.doc(getTrackPath(rideId)));
    writeTombstone(transaction, rideId);
    return { updatedRides };
  }),
);

/** Returns the rides whose bonus differs without `deletedRide`, each with its new bonus. */
async function recomputeBonuses(transaction: Transaction, deletedRide: Ride): Promise<Ride[]> {
  // A ride that overlaps the deleted one can itself overlap rides up to a day further away.
  const nearbyRides = await readOverlappingRides(transaction, deletedRide.memberId, {
    startedAt: deletedRide.startedAt - MAX_RIDE_DURATION_MS,
    endedAt: deletedRide.endedAt + MAX_RIDE_DURATION_MS,
  });
  const remainingRides = nearbyRides.filter((ride) => ride.id !== deletedRide.id);
  const updatedRides: Ride[] = [];
  for (const [index, ride] of remainingRides.entries()) {
    if (!hasOverlap(ride, deletedRide)) continue;
    const trackSnapshot = await transaction.get(firestore.doc(getTrackPath(ride.id)));
    const encodedTrack = parseRecord(trackSnapshot, encodedTrackSchema);
    if (!encodedTrack) continue;
    const analysis = analyzeTrack(decodeTrack(encodedTrack));
    const bonusMinutes = getBonusAfterOverlap(analysis, remainingRides.slice(0, index));
    if (bonusMinutes !== ride.bonusMinutes) updatedRides.push({ ...ride, bonusMinutes });
  }
  return updatedRides;
}
