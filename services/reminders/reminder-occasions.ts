import type { StoreApi } from 'zustand/vanilla';

import type { Edit } from '@/domain/edits';
import type { ReminderKind } from '@/domain/reminders';
import type { MemberServices } from '@/services/member-services';
import type { RideRecorder } from '@/services/rides/ride-recorder';
import type { Unsubscribe } from '@/types/adapters';

/** Calls `listener` when `getIds` gains an id. Loading the stored ids does not count. */
function subscribeToAdditions<State extends { isLoaded: boolean }>(
  store: StoreApi<State>,
  getIds: (state: State) => string[],
  listener: () => void,
): Unsubscribe {
  return store.subscribe((state, previous) => {
    const previousIds = new Set(getIds(previous));
    if (previous.isLoaded && getIds(state).some((id) => !previousIds.has(id))) listener();
  });
}

function isInfluenzaDose(edit: Edit): boolean {
  return edit.kind === 'vaccination' && edit.after?.vaccine === 'influenza';
}

/** Calls `listener` when the member does something that a reminder of that kind follows from. */
export function subscribeToReminderOccasions(
  { followedTournamentIds, entryDrafts, editQueue }: MemberServices,
  recorder: RideRecorder,
  listener: (kind: ReminderKind) => void,
): Unsubscribe {
  const unsubscribers = [
    subscribeToAdditions(
      followedTournamentIds.store,
      ({ value }) => value,
      () => listener('tournament'),
    ),
    subscribeToAdditions(
      entryDrafts.store,
      ({ items }) => items.filter(({ wasSent }) => !wasSent).map(({ id }) => id),
      () => listener('draft'),
    ),
    subscribeToAdditions(
      editQueue.pendingEdits.store,
      ({ items }) => items.filter(({ edit }) => isInfluenzaDose(edit)).map(({ id }) => id),
      () => listener('influenza'),
    ),
    recorder.store.subscribe((state, previous) => {
      if (previous.phase === 'idle' && state.phase === 'recording') listener('ride');
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
