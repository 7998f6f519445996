import { getLongRidePromptAt } from '@/domain/rides/recording';
import { useNow } from '@/hooks/use-now';

import { useRecorderState } from './use-recorder-state';

/** Returns whether the member has to be asked if the ride is still running. */
export function useIsLongRidePromptDue(): boolean {
  const state = useRecorderState();
  const isRunning = state.phase === 'recording' || state.phase === 'paused';
  const promptAt = isRunning ? getLongRidePromptAt(state.recording) : Infinity;
  return useNow({ boundariesMs: [promptAt] }) >= promptAt;
}
