import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { isOwnerOrRider } from '@/domain/entry-rules';
import {
  buildRide,
  getTrackPath,
  MAX_CLOCK_SKEW_MS,
  rideSchema,
  syncRideInputSchema,
  type Ride,
  type SyncRideResult,
} from '@/domain/rides/ride';
import { analyzeTrack, getBonusAfterOverlap } from '@/domain/rides/statistics';
import type { Track } from '@/domain/rides/track';
import { decodeTrack, InvalidTrackError, type EncodedTrack } from '@/domain/rides/track-encoding';

import { defineCallable } from './callable';
import { firestore, toWellFormedText } from './database';
import { readHorseAccess } from './horse-access';
import { requireLinkedMember } from './linked-member';
import {
  assertNotDeleted,
  assertRideOwner,
  createRideRefusal,
  readOverlappingRides,
} from './ride-records';

/** Stores a ride with totals computed from its track. A retry returns the stored ride unchanged. */
export const syncRide = defineCallable(syncRideInputSchema, (input, caller) => {
  const { rideId, horseId } = input;
  const notes = input.notes && toWellFormedText(input.notes);
  const track = parseTrack(input.track);
  const analysis = analyzeTrack(track);

  return firestore.runTransaction<SyncRideResult>(async (transaction) => {
    const { id: memberId } = await requireLinkedMember(transaction, caller.uid);
    const stored = await transaction.get(firestore.doc(`rides/${rideId}`));
    if (stored.exists) {
      assertRideOwner(stored, memberId);
      return { ride: rideSchema.parse({ ...stored.data(), id: rideId }) };
    }
    await assertNotDeleted(transaction, rideId);
    if (horseId !== null) await assertHorseAccess(transaction, horseId, memberId);

    const earlierRides = await readOverlappingRides(transaction, memberId, track);
    const ride = {
      ...buildRide({ id: rideId, memberId, horseId, notes, syncState: 'synced' }, track, analysis),
      bonusMinutes: getBonusAfterOverlap(analysis, earlierRides),
    };
    writeRide(transaction, ride, input.track);
    return { ride };
  });
});

function parseTrack(encodedTrack: EncodedTrack): Track {
  if (encodedTrack.endedAt > Date.now() + MAX_CLOCK_SKEW_MS) {
    const message = `track.endedAt: over ${MAX_CLOCK_SKEW_MS} ms ahead of the server's clock.`;
    throw createRideRefusal('invalid-argument', 'endsInFuture', message);
  }
  try {
    return decodeTrack(encodedTrack);
  } catch (error) {
    if (!(error instanceof InvalidTrackError)) throw error;
    throw createRideRefusal('invalid-argument', error.reason, `track.${error.message}`);
  }
}

async function assertHorseAccess(
  transaction: Transaction,
  horseId: string,
  memberId: string,
): Promise<void> {
  const horse = await readHorseAccess(transaction, horseId);
  if (horse && isOwnerOrRider(horse, memberId)) return;
  const message = `horseId: the member neither owns nor rides ${horseId}.`;
  throw createRideRefusal('failed-precondition', 'horseNotAllowed', message);
}

function writeRide(transaction: Transaction, { id, ...fields }: Ride, track: EncodedTrack): void {
  transaction.create(firestore.doc(`rides/${id}`), {
    ...fields,
    startedAt: Timestamp.fromMillis(fields.startedAt),
    endedAt: Timestamp.fromMillis(fields.endedAt),
  });
  transaction.set(firestore.doc(getTrackPath(id)), track);
}
