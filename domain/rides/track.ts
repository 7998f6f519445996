import { HOUR_MS, SECOND_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';

import { normalizeFixes, roundToSecond, selectSamples } from './sampling';

export const MAX_RIDE_DURATION_MS = 24 * HOUR_MS;
export const MAX_SAMPLE_COUNT = 50_000;

/** Epoch milliseconds, in whole seconds; both ends are inclusive. */
export interface TimeRange {
  startedAt: number;
  endedAt: number;
}

/** The samples of a finished ride. A pause or a crash separates two segments. */
export interface Track extends TimeRange {
  segments: LocationFix[][];
}

export function isInRange({ timestampMs }: LocationFix, range: TimeRange): boolean {
  return timestampMs >= range.startedAt && timestampMs <= range.endedAt;
}

/**
 * Builds the track from the `fixes` that lie in the ascending `ranges` during which the ride was
 * recording. Order and duplicates in `fixes` have no effect. The track ends at the ride limits.
 */
export function buildTrack(fixes: readonly LocationFix[], ranges: readonly TimeRange[]): Track {
  const normalizedFixes = normalizeFixes(fixes);
  const segments = ranges.map((range) =>
    selectSamples(normalizedFixes.filter((fix) => isInRange(fix, range))),
  );
  const track = {
    startedAt: ranges[0]?.startedAt ?? 0,
    endedAt: ranges.at(-1)?.endedAt ?? 0,
    segments,
  };
  const firstExcessSample = segments.flat()[MAX_SAMPLE_COUNT];
  const sampleLimitAt = firstExcessSample ? firstExcessSample.timestampMs - SECOND_MS : Infinity;
  return trimTrack(track, Math.min(track.startedAt + MAX_RIDE_DURATION_MS, sampleLimitAt));
}

/** Builds the track of a ride that recorded from the first to the last of `fixes`. */
export function buildContinuousTrack(fixes: readonly LocationFix[]): Track {
  const normalizedFixes = normalizeFixes(fixes);
  const startedAt = normalizedFixes[0]?.timestampMs ?? 0;
  const endedAt = normalizedFixes.at(-1)?.timestampMs ?? 0;
  return buildTrack(normalizedFixes, [{ startedAt, endedAt }]);
}

/** Returns `track` up to `endedAt`, which is clamped to the track's own time range. */
export function trimTrack(track: Track, endedAt: number): Track {
  const clampedEndedAt = Math.max(track.startedAt, Math.min(track.endedAt, roundToSecond(endedAt)));
  return {
    startedAt: track.startedAt,
    endedAt: clampedEndedAt,
    segments: track.segments
      .map((samples) => samples.filter((sample) => sample.timestampMs <= clampedEndedAt))
      .filter((samples) => samples.length > 0),
  };
}
