import { z } from 'zod';

import { enteredClassSchema, type SubmitEntryInput } from './entry';
import { getTotalCents } from './entry-rules';
import { tournamentSchema } from './tournament';

/**
 * An entry that the server has not answered. `id` becomes the entry's id. It holds copies of the
 * tournament, the horse's name and the classes, because it outlives the cache at sign-out.
 */
export const entryDraftSchema = z.object({
  id: z.string(),
  tournament: tournamentSchema,
  horseId: z.string(),
  horseName: z.string(),
  /** With the fees that the member has agreed to. */
  classes: z.array(enteredClassSchema),
  /** A call has started, so the server may hold the entry. */
  wasSent: z.boolean(),
});
export type EntryDraft = z.infer<typeof entryDraftSchema>;

export function getSubmitEntryInput(draft: EntryDraft): SubmitEntryInput {
  return {
    entryId: draft.id,
    tournamentId: draft.tournament.id,
    horseId: draft.horseId,
    classIds: draft.classes.map(({ id }) => id),
    expectedTotalCents: getTotalCents(draft.classes),
  };
}
