import { z } from 'zod';

import { HOUR_MS } from '@/domain/dates';
import { allowMissing, idSchema, instantSchema } from '@/domain/fields';
import { MAX_NOTES_LENGTH } from '@/domain/limits';

import { encodePreviewRoute } from './route';
import type { TrackAnalysis } from './statistics';
import type { Track } from './track';
import { encodedTrackSchema } from './track-encoding';

/** How far a ride's end may be ahead of the server's clock. */
export const MAX_CLOCK_SKEW_MS = 24 * HOUR_MS;

export const rideSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  horseId: allowMissing(z.string()),
  startedAt: instantSchema,
  endedAt: instantSchema,
  movingSeconds: z.int(),
  distanceM: z.int(),
  /** A short encoded polyline; see `decodePreviewRoute`. */
  points: z.string(),
  notes: allowMissing(z.string()),
  bonusMinutes: z.int(),
  syncState: z.enum(['local', 'synced']).default('synced'),
});
export type Ride = z.infer<typeof rideSchema>;

/** Returns the path of the Firestore document that holds a ride's `EncodedTrack`. */
export function getTrackPath(rideId: string): string {
  return `rides/${rideId}/track/full`;
}

export const syncRideInputSchema = z.object({
  rideId: idSchema,
  horseId: allowMissing(idSchema),
  notes: allowMissing(z.string().max(MAX_NOTES_LENGTH)),
  track: encodedTrackSchema,
});
export type SyncRideInput = z.infer<typeof syncRideInputSchema>;

/** `ride` is the stored record, with its bonus after the overlap deduction. */
export const syncRideResultSchema = z.object({ ride: rideSchema });
export type SyncRideResult = z.infer<typeof syncRideResultSchema>;

export const deleteRideInputSchema = z.object({ rideId: idSchema });
export type DeleteRideInput = z.infer<typeof deleteRideInputSchema>;

/** `updatedRides` overlapped the deleted ride, and have regained bonus minutes. */
export const deleteRideResultSchema = z.object({ updatedRides: z.array(rideSchema) });
export type DeleteRideResult = z.infer<typeof deleteRideResultSchema>;

/** The `details` of a refusal by `syncRide` or `deleteRide`. */
export const rideRefusalSchema = z.object({
  reason: z.enum([
    'invalidTrack',
    'tooLong',
    'tooManySamples',
    'endsInFuture',
    'horseNotAllowed',
    'notRideOwner',
  ]),
});
export type RideRefusalReason = z.infer<typeof rideRefusalSchema>['reason'];

/** Returns the record of `track`, with its bonus before any overlap deduction. */
export function buildRide(
  fields: Pick<Ride, 'id' | 'memberId' | 'horseId' | 'notes' | 'syncState'>,
  track: Track,
  analysis: TrackAnalysis,
): Ride {
  return {
    ...fields,
    ...analysis.totals,
    startedAt: track.startedAt,
    endedAt: track.endedAt,
    points: encodePreviewRoute(track, analysis),
  };
}
