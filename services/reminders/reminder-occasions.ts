import type { Edit } from '@/domain/edits';
import type { ReminderKind } from '@/domain/reminders';
import type { MemberServices } from '@/services/member-services';
import type { RideRecorder } from '@/services/rides/ride-recorder';
import type { StoredCollection } from '@/services/stored-collection';
import type { Unsubscribe } from '@/types/adapters';

/** Calls `listener` with each item that is added. Loading the stored items does not count. */
function subscribeToAdditions<Item extends { id: string }>(
  collection: StoredCollection<Item>,
  listener: (item: Item) => void,
): Unsubscribe {
  return collection.store.subscribe(({ items }, previous) => {
    if (!previous.isLoaded) return;
    const previousIds = new Set(previous.items.map(({ id }) => id));
    items.filter(({ id }) => !previousIds.has(id)).forEach(listener);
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
    followedTournamentIds.store.subscribe(({ value }, previous) => {
      if (previous.isLoaded && value.length > previous.value.length) listener('tournament');
    }),
    subscribeToAdditions(entryDrafts, ({ wasSent }) => {
      // A submission also stores a draft, until the server answers.
      if (!wasSent) listener('draft');
    }),
    subscribeToAdditions(editQueue.pendingEdits, ({ edit }) => {
      if (isInfluenzaDose(edit)) listener('influenza');
    }),
    recorder.store.subscribe((state, previous) => {
      if (previous.phase === 'idle' && state.phase === 'recording') listener('ride');
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
