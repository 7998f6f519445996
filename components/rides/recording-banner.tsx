import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/context/services-context';
import type { Recording } from '@/domain/rides/recording';
import { useRecorderState } from '@/hooks/rides/use-recorder-state';
import { useRecordingPrompts } from '@/hooks/rides/use-recording-prompts';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useStopwatch } from '@/hooks/rides/use-stopwatch';

import { RecordingLink } from './recording-link';

/** These screens show the recording themselves. */
const RECORDING_PATHS = ['/ride', '/recording'];

interface RunningRideLinkProps {
  phase: 'recording' | 'paused';
  recording: Recording;
}

function RunningRideLink({ phase, recording }: RunningRideLinkProps): ReactNode {
  const { formatDistance } = useRideFormatters();
  const elapsedTime = useStopwatch(recording);
  const distance = useStore(useAppServices().recorder.liveStore, (live) =>
    formatDistance(live.distanceM),
  );
  return <RecordingLink phase={phase} detail={`${elapsedTime} · ${distance}`} />;
}

/** Sits above the tab bar while a ride is not saved, and opens that ride when it needs an answer. */
export function RecordingBanner(): ReactNode {
  const state = useRecorderState();
  const pathname = usePathname();
  useRecordingPrompts();

  if (!('recording' in state) || RECORDING_PATHS.includes(pathname)) return null;
  if (state.phase === 'interrupted' || state.phase === 'stopped') {
    return <RecordingLink phase={state.phase} />;
  }
  return <RunningRideLink phase={state.phase} recording={state.recording} />;
}
