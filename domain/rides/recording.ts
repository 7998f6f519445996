import { z } from 'zod';

import { HOUR_MS, SECOND_MS } from '@/domain/dates';

import { roundToSecond } from './sampling';
import { MAX_RIDE_DURATION_MS, type TimeRange } from './track';

const LONG_RIDE_MS = 8 * HOUR_MS;

/** Everything about an unsaved ride except its fixes. Instants are whole seconds. */
export const recordingSchema = z.object({
  rideId: z.string(),
  horseId: z.string().nullable(),
  startedAt: z.number(),
  /** The ranges that a pause, a crash or Stop has ended, ascending. */
  closedRanges: z.array(z.object({ startedAt: z.number(), endedAt: z.number() })),
  /** The start of the range that is being recorded; `null` while paused or stopped. */
  openedAt: z.number().nullable(),
  /** `null` until the ride has stopped. */
  stopReason: z.enum(['member', 'interruption', 'durationLimit', 'sampleLimit']).nullable(),
  longRideAcknowledgedAt: z.number().nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;
export type StopReason = NonNullable<Recording['stopReason']>;

export function createRecording(rideId: string, horseId: string | null, nowMs: number): Recording {
  const startedAt = roundToSecond(nowMs);
  return {
    rideId,
    horseId,
    startedAt,
    closedRanges: [],
    openedAt: startedAt,
    stopReason: null,
    longRideAcknowledgedAt: null,
  };
}

/** Returns the instant at which the ride reaches its 24-hour limit. */
export function getDurationLimitAt(recording: Recording): number {
  return recording.startedAt + MAX_RIDE_DURATION_MS;
}

/** Returns the recorded ranges, in which an open range ends at `nowMs`. */
export function getRecordedRanges(recording: Recording, nowMs: number): TimeRange[] {
  const { closedRanges, openedAt } = recording;
  if (openedAt === null) return closedRanges;
  const endedAt = Math.min(roundToSecond(nowMs), getDurationLimitAt(recording));
  return [...closedRanges, { startedAt: openedAt, endedAt: Math.max(openedAt, endedAt) }];
}

export function closeRange(recording: Recording, nowMs: number): Recording {
  return { ...recording, closedRanges: getRecordedRanges(recording, nowMs), openedAt: null };
}

/** The new range never starts before the previous one ended, even if the clock was set back. */
export function openRange(recording: Recording, nowMs: number): Recording {
  const previousEndedAt = recording.closedRanges.at(-1)?.endedAt ?? recording.startedAt;
  return { ...recording, openedAt: Math.max(roundToSecond(nowMs), previousEndedAt) };
}

/** Returns the time since the start, without pauses. */
export function getElapsedSeconds(recording: Recording, nowMs: number): number {
  return getRecordedRanges(recording, nowMs).reduce(
    (seconds, range) => seconds + (range.endedAt - range.startedAt) / SECOND_MS,
    0,
  );
}

/** Returns the instant from which the app asks whether the ride is still running. */
export function getLongRidePromptAt(recording: Recording): number {
  return (recording.longRideAcknowledgedAt ?? recording.startedAt) + LONG_RIDE_MS;
}
