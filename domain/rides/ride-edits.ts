import { z } from 'zod';

const rideReferenceSchema = z.object({ rideId: z.string(), startedAt: z.number() });

/** `startedAt` names the month whose cache entry holds the ride. */
export type RideReference = z.infer<typeof rideReferenceSchema>;

const rideNotesEditSchema = rideReferenceSchema.extend({
  kind: z.literal('rideNotes'),
  before: z.string().nullable(),
  after: z.string().nullable(),
});
export type RideNotesEdit = z.infer<typeof rideNotesEditSchema>;

export const rideEditSchema = z.discriminatedUnion('kind', [
  rideReferenceSchema.extend({ kind: z.literal('rideUpload') }),
  rideNotesEditSchema,
  rideReferenceSchema.extend({ kind: z.literal('rideDeletion'), movingSeconds: z.int() }),
]);
export type RideEdit = z.infer<typeof rideEditSchema>;

export function getRideReference(ride: { id: string; startedAt: number }): RideReference {
  return { rideId: ride.id, startedAt: ride.startedAt };
}
