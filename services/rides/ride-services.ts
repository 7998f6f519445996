import pLimit, { type Limit } from 'p-limit';
import { z } from 'zod';

import type { EditOutcome } from '@/domain/edits';
import type { RideEdit } from '@/domain/rides/ride-edits';
import type { AccountScope } from '@/services/data-scope';
import { StoredValue } from '@/services/stored-value';

import { LocalRideCollection } from './local-ride-collection';
import { RideEditSender } from './ride-edit-sender';
import { TrackStore } from './track-store';

const rideSettingsSchema = z.object({
  /** The latest choice: `null` is "no horse", and it is missing before the first choice. */
  horseId: z.string().nullable().optional(),
  hasSeenBackgroundExplanation: z.boolean().optional(),
});
export type RideSettings = z.infer<typeof rideSettingsSchema>;

const notesDraftSchema = z.object({ rideId: z.string(), text: z.string() }).nullable();

export interface RideServices {
  localRides: LocalRideCollection;
  tracks: TrackStore;
  settings: StoredValue<RideSettings>;
  /** The notes that are typed on the summary of the unsaved ride. */
  notesDraft: StoredValue<z.infer<typeof notesDraftSchema>>;
  /** Keeps two callers from queueing the same upload. */
  serializeQueueing: Limit;
  sendEdit(edit: RideEdit): Promise<EditOutcome>;
}

export function createRideServices(scope: AccountScope): RideServices {
  const localRides = new LocalRideCollection(scope.storage);
  const tracks = new TrackStore(scope);
  const sender = new RideEditSender(scope, localRides, tracks);
  return {
    localRides,
    tracks,
    settings: new StoredValue(scope.storage, 'rideSettings', rideSettingsSchema, {}),
    notesDraft: new StoredValue(scope.storage, 'rideNotesDraft', notesDraftSchema, null),
    serializeQueueing: pLimit(1),
    sendEdit: (edit) => sender.sendEdit(edit),
  };
}
