import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { useNotesDraft, useNotesDraftRemoval } from '@/hooks/rides/use-notes-draft';
import { useRecorderState } from '@/hooks/rides/use-recorder-state';

import { LiveRideScreen } from './live-ride-screen';
import { RideSummaryScreen } from './ride-summary-screen';

/** Shows the unsaved ride in its current phase, and closes once it is saved or discarded. */
export function RecordingScreen(): ReactNode {
  const router = useRouter();
  const state = useRecorderState();
  const isIdle = state.phase === 'idle';
  const storedNotes = useNotesDraft('recording' in state ? state.recording.rideId : null);
  useNotesDraftRemoval(isIdle);

  useEffect(() => {
    if (isIdle) router.dismissTo('/ride');
  }, [isIdle, router]);

  if (!('recording' in state) || storedNotes === undefined) return <Screen>{null}</Screen>;
  if (state.phase === 'stopped') {
    return (
      <RideSummaryScreen
        recording={state.recording}
        track={state.track}
        storedNotes={storedNotes}
      />
    );
  }
  return (
    <LiveRideScreen
      phase={state.phase}
      recording={state.recording}
      hasStorageError={state.hasStorageError}
    />
  );
}
