import type { LocationFix } from '@/domain/location-fix';
import type { Recording } from '@/domain/rides/recording';
import type { Route } from '@/domain/rides/route';
import type { RideTotals } from '@/domain/rides/statistics';
import type { Track } from '@/domain/rides/track';

/**
 * - `loading`: the account is not known yet, or its recording is being read.
 * - `interrupted`: the process died while recording. The member can resume or stop.
 * - `stopped`: the summary is waiting for Save or Discard.
 */
export type RecorderPhase =
  | { phase: 'loading' | 'idle' }
  | { phase: 'recording' | 'paused' | 'interrupted'; recording: Recording }
  | { phase: 'stopped'; recording: Recording; track: Track };

/** Does not change when a fix arrives. */
export type RecorderState = RecorderPhase & {
  /** Part of the recording is only in memory. Each batch and each command retries the write. */
  hasStorageError: boolean;
  /** The account has recorded data that could not be read. It stays in storage. */
  hasUnreadableData: boolean;
};

export const NO_STORAGE_PROBLEMS = { hasStorageError: false, hasUnreadableData: false };

/** Changes with every batch of fixes. The totals are provisional. */
export interface LiveRideState extends RideTotals {
  /** At most 1,000 points; the last one is the latest sample. */
  route: Route;
  /** The latest fix, even if it was too inaccurate to record; see `getGpsQuality`. */
  lastFix: LocationFix | null;
}

export const EMPTY_LIVE_RIDE: LiveRideState = {
  distanceM: 0,
  movingSeconds: 0,
  bonusMinutes: 0,
  route: [],
  lastFix: null,
};

/** What `RideRecorder.save` hands over. */
export interface FinishedRide {
  rideId: string;
  horseId: string | null;
  track: Track;
}
