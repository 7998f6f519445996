import { z } from 'zod';

import { horseSchema, vaccinationSchema } from './animals';
import { memberSchema } from './member';

// `before` is the record as the member saw it, earlier queued edits included.
// `after` is that record with the member's changes.

export const profileEditSchema = z.object({
  kind: z.literal('profile'),
  before: memberSchema,
  after: memberSchema,
});

export const horseNotesEditSchema = z.object({
  kind: z.literal('horseNotes'),
  before: horseSchema,
  after: horseSchema,
});

/** `before` is `null` for a new vaccination, and `after` for a deleted one. */
export const vaccinationEditSchema = z.object({
  kind: z.literal('vaccination'),
  horse: horseSchema.pick({ id: true, name: true }),
  vaccinationId: z.string(),
  before: vaccinationSchema.nullable(),
  after: vaccinationSchema.nullable(),
});

export const recordEditSchema = z.discriminatedUnion('kind', [
  profileEditSchema,
  horseNotesEditSchema,
  vaccinationEditSchema,
]);
export type RecordEdit = z.infer<typeof recordEditSchema>;
