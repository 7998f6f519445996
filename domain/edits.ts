import { z } from 'zod';

import { recordEditSchema } from './record-edits';
import { rideEditSchema, type RideEdit } from './rides/ride-edits';

export const editSchema = z.discriminatedUnion('kind', [recordEditSchema, rideEditSchema]);
export type Edit = z.infer<typeof editSchema>;

export function isRideEdit(edit: Edit): edit is RideEdit {
  return edit.kind === 'rideUpload' || edit.kind === 'rideNotes' || edit.kind === 'rideDeletion';
}

/** `applied` includes an edit that an earlier attempt had already committed. */
export type EditOutcome = 'applied' | 'conflict';

/** Ids are zero-padded sequence numbers, so their order is the order of the edits. */
export const pendingEditSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  edit: editSchema,
});
export type PendingEdit = z.infer<typeof pendingEditSchema>;

/** An edit that was dropped. It is kept until the member dismisses it. */
export const syncNoticeSchema = pendingEditSchema.extend({
  /** `conflict`, or the code with which the server refused the edit. */
  reason: z.string(),
});
export type SyncNotice = z.infer<typeof syncNoticeSchema>;
