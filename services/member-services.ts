import { z } from 'zod';

import { isRideEdit } from '@/domain/edits';
import { entryDraftSchema, type EntryDraft } from '@/domain/entry-draft';
import type { Clock } from '@/types/adapters';

import type { AccountScope } from './data-scope';
import { EditQueue } from './edits/edit-queue';
import { sendRecordEdit } from './edits/record-edit-sender';
import { createRideServices, type RideServices } from './rides/ride-services';
import { StoredCollection } from './stored-collection';
import { StoredValue } from './stored-value';

/** The services of one signed-in member. They are closed when the account changes. */
export interface MemberServices extends AccountScope {
  editQueue: EditQueue;
  rides: RideServices;
  entryDrafts: StoredCollection<EntryDraft>;
  followedTournamentIds: StoredValue<string[]>;
  close(): void;
}

export function createMemberServices(scope: AccountScope, clock: Clock): MemberServices {
  const { storage, cache } = scope;
  const rides = createRideServices(scope);
  const editQueue = new EditQueue({
    storage,
    clock,
    sendEdit: (edit) => (isRideEdit(edit) ? rides.sendEdit(edit) : sendRecordEdit(scope, edit)),
  });

  return {
    ...scope,
    editQueue,
    rides,
    entryDrafts: new StoredCollection(storage.createScope('drafts'), entryDraftSchema),
    followedTournamentIds: new StoredValue(storage, 'followedTournaments', z.array(z.string()), []),
    close() {
      editQueue.close();
      rides.tracks.close();
      cache.close();
    },
  };
}
