import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import { logWarning } from '@/utils/logger';

function logWriteFailure(error: unknown): void {
  logWarning('Could not store the notes draft.', error);
}

/** Returns the stored notes of the unsaved ride `rideId`, or `undefined` while they load. */
export function useNotesDraft(rideId: string | null): string | undefined {
  const { isLoaded, value } = useStore(useMemberServices().rides.notesDraft.store);
  if (!isLoaded) return undefined;
  return value?.rideId === rideId ? value.text : '';
}

/** Stores each change of `text`, because the OS can kill the app while the summary is open. */
export function useNotesAutosave(rideId: string, text: string): { hasFailed: boolean } {
  const { notesDraft } = useMemberServices().rides;
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    notesDraft
      .updateValue(() => ({ rideId, text }))
      .then(() => setHasFailed(false))
      .catch((error: unknown) => {
        logWriteFailure(error);
        setHasFailed(true);
      });
  }, [notesDraft, rideId, text]);
  return { hasFailed };
}

/** Removes the draft once its ride is saved or discarded. */
export function useNotesDraftRemoval(isRideClosed: boolean): void {
  const { notesDraft } = useMemberServices().rides;
  useEffect(() => {
    if (isRideClosed) notesDraft.updateValue(() => null).catch(logWriteFailure);
  }, [notesDraft, isRideClosed]);
}
