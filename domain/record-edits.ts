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
export type ProfileEdit = z.infer<typeof profileEditSchema>;
export type HorseNotesEdit = z.infer<typeof horseNotesEditSchema>;
export type VaccinationEdit = z.infer<typeof vaccinationEditSchema>;

/** Returns the fields of `after` whose values differ in `before`. */
export function getChangedFields<Fields extends object>(
  before: Fields,
  after: Partial<Fields>,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in after) {
    const isChanged = JSON.stringify(before[name]) !== JSON.stringify(after[name]);
    if (isChanged) changedFields[name] = after[name];
  }
  return changedFields;
}

/** Compares two records of one schema. `null` is a record that does not exist. */
export function areRecordsEqual<Fields extends object>(
  left: Fields | null,
  right: Fields | null,
): boolean {
  if (left === null || right === null) return left === right;
  return Object.keys(getChangedFields(left, right)).length === 0;
}
