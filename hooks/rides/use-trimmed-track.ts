import { useDeferredValue } from 'react';

import { getMapRoute, type Route } from '@/domain/rides/route';
import { analyzeTrack, type RideTotals } from '@/domain/rides/statistics';
import { trimTrack, type TimeRange, type Track } from '@/domain/rides/track';

interface TrimmedTrack {
  range: TimeRange;
  route: Route;
  totals: RideTotals;
}

/** Analyses `track` up to `endedAt`. A long track takes several frames, so the result is deferred. */
export function useTrimmedTrack(track: Track, endedAt: number): TrimmedTrack {
  const deferredEndedAt = useDeferredValue(endedAt);
  const trimmedTrack = trimTrack(track, deferredEndedAt);
  const analysis = analyzeTrack(trimmedTrack);
  return {
    range: trimmedTrack,
    route: getMapRoute(trimmedTrack, analysis),
    totals: analysis.totals,
  };
}
