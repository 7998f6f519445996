import { SECOND_MS } from '@/domain/dates';
import { getElapsedSeconds, type Recording } from '@/domain/rides/recording';
import { useNow } from '@/hooks/use-now';

import { useRideFormatters } from './use-ride-formatters';

/** Twice a second, so that timer drift never makes the display skip one. */
const TICK_INTERVAL_MS = SECOND_MS / 2;

/** Returns the running text of the elapsed time. */
export function useStopwatch(recording: Recording): string {
  const { formatStopwatch } = useRideFormatters();
  return formatStopwatch(getElapsedSeconds(recording, useNow({ intervalMs: TICK_INTERVAL_MS })));
}
