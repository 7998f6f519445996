import { z } from 'zod';

const rideReferenceSchema = z.object({ rideId: z.string(), startedAt: z.number() });

export const rideEditSchema = z.discriminatedUnion('kind', [
  rideReferenceSchema.extend({ kind: z.literal('rideUpload') }),
  rideReferenceSchema.extend({
    kind: z.literal('rideNotes'),
    before: z.string().nullable(),
    after: z.string().nullable(),
  }),
  rideReferenceSchema.extend({ kind: z.literal('rideDeletion') }),
]);
export type RideEdit = z.infer<typeof rideEditSchema>;
