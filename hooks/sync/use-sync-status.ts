import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import type { PendingEdit, SyncNotice } from '@/domain/edits';
import { useUnsyncedRides } from '@/hooks/rides/use-unsynced-rides';

export interface SyncStatus {
  isLoaded: boolean;
  pendingEdits: PendingEdit[];
  notices: SyncNotice[];
  /** An edit, a notice, a draft or a ride is in storage and could not be read. */
  hasUnreadableData: boolean;
}

export function useSyncStatus(): SyncStatus {
  const { editQueue, entryDrafts } = useMemberServices();
  const edits = useStore(editQueue.pendingEdits.store);
  const notices = useStore(editQueue.notices.store);
  const drafts = useStore(entryDrafts.store);
  const rides = useUnsyncedRides();
  return {
    isLoaded: edits.isLoaded && notices.isLoaded,
    pendingEdits: edits.items,
    notices: notices.items,
    hasUnreadableData:
      rides.hasUnreadableData ||
      [edits, notices, drafts].some(({ unreadableIds }) => unreadableIds.length > 0),
  };
}
