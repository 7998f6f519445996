import { SECOND_MS } from '@/domain/dates';

import type { TrackAnalysis } from './statistics';
import type { TimeRange } from './track';

const MAX_WALK_SPEED_MPS = 2.1;
const MAX_JOG_SPEED_MPS = 4;

const MAX_SPEED_POINT_COUNT = 60;
const MIN_SPEED_INTERVAL_SECONDS = 15;

export const GAITS = ['walk', 'jog', 'lope'] as const;
export type Gait = (typeof GAITS)[number];

export interface SpeedPoint {
  /** The middle of the interval, from the ride's start. */
  offsetSeconds: number;
  /** The mean over the interval, in which standing and pauses are 0. */
  speedMps: number;
}

export function estimateGait(speedMps: number): Gait {
  if (speedMps <= MAX_WALK_SPEED_MPS) return 'walk';
  return speedMps <= MAX_JOG_SPEED_MPS ? 'jog' : 'lope';
}

/** Splits the moving time by gait. */
export function getGaitSeconds({ stepsBySegment }: TrackAnalysis): Record<Gait, number> {
  const gaitSeconds = { walk: 0, jog: 0, lope: 0 };
  for (const step of stepsBySegment.flat())
    gaitSeconds[estimateGait(step.speedMps)] += step.seconds;
  return gaitSeconds;
}

/** Returns the speed in at most 60 equal intervals of `range`. */
export function getSpeedSeries(range: TimeRange, { stepsBySegment }: TrackAnalysis): SpeedPoint[] {
  const getOffsetSeconds = (timestampMs: number): number =>
    (timestampMs - range.startedAt) / SECOND_MS;
  const durationSeconds = getOffsetSeconds(range.endedAt);
  const pointCount = Math.min(
    MAX_SPEED_POINT_COUNT,
    Math.ceil(durationSeconds / MIN_SPEED_INTERVAL_SECONDS),
  );
  const intervalSeconds = durationSeconds / pointCount;
  const points = Array.from({ length: pointCount }, (_, index) => ({
    offsetSeconds: (index + 0.5) * intervalSeconds,
    speedMps: 0,
  }));
  for (const step of stepsBySegment.flat()) {
    // Positions are in intervals, so a step's share of an interval is a plain difference.
    const start = getOffsetSeconds(step.from.timestampMs) / intervalSeconds;
    const end = getOffsetSeconds(step.to.timestampMs) / intervalSeconds;
    for (let index = Math.floor(start); index < end; index++) {
      const point = points[index];
      const share = Math.min(end, index + 1) - Math.max(start, index);
      if (point) point.speedMps += share * step.speedMps;
    }
  }
  return points;
}
