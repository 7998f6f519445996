import { mergeHistory, type HistoryRide } from '@/domain/rides/history';

import { useLocalRideData } from './use-local-ride-data';
import { useRecorderState } from './use-recorder-state';

export interface UnsyncedRides {
  /** Newest first. A ride with no `refusal` also has a `rideUpload` in the edit queue. */
  localRides: HistoryRide[];
  /** A ride is running, paused or interrupted, or its summary is waiting for Save. */
  hasUnsavedRecording: boolean;
  /** A saved ride or a recording is in storage and could not be read. */
  hasUnreadableData: boolean;
}

export function useUnsyncedRides(): UnsyncedRides {
  const { localRides, edits, unreadableCount } = useLocalRideData();
  const recorderState = useRecorderState();
  return {
    localRides: mergeHistory([], localRides, edits),
    hasUnsavedRecording: 'recording' in recorderState,
    hasUnreadableData: unreadableCount > 0 || recorderState.hasUnreadableData,
  };
}
