import { z } from 'zod';

/** An entry that the server has not answered. `id` becomes the entry's id. */
export const entryDraftSchema = z.object({ id: z.string(), tournamentId: z.string() });
export type EntryDraft = z.infer<typeof entryDraftSchema>;
