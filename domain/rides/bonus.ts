import { SECOND_MS } from '@/domain/dates';

import type { Step } from './step';
import type { TimeRange } from './track';

export const MIN_BONUS_MOVING_SECONDS = 15 * 60;

export function getBonusMinutes(movingSeconds: number, overlapSeconds = 0): number {
  if (movingSeconds < MIN_BONUS_MOVING_SECONDS) return 0;
  return Math.floor((movingSeconds - overlapSeconds) / 60);
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startedAt < second.endedAt && second.startedAt < first.endedAt;
}

/** Returns the time of the ascending `steps` that lies in at least one of `ranges`. */
export function getOverlapSeconds(steps: readonly Step[], ranges: readonly TimeRange[]): number {
  let overlapMs = 0;
  let coveredUntilMs = -Infinity;
  for (const range of [...ranges].sort((first, second) => first.startedAt - second.startedAt)) {
    const startedAt = Math.max(range.startedAt, coveredUntilMs);
    if (range.endedAt <= startedAt) continue;
    coveredUntilMs = range.endedAt;
    for (const { from, to } of steps) {
      const stepOverlapMs =
        Math.min(to.timestampMs, range.endedAt) - Math.max(from.timestampMs, startedAt);
      overlapMs += Math.max(0, stepOverlapMs);
    }
  }
  return overlapMs / SECOND_MS;
}
