import { SECOND_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';

import { getDistanceM } from './geometry';
import { isReceiverMoving } from './step';

export const MAX_ACCURACY_M = 30;
const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const SAMPLE_DISTANCE_M = 10;

/** A standing receiver's speed flickers up to this, and extra samples would only add its drift. */
const MAX_STANDING_SPEED_NOISE_MPS = 1;

/** The upload's precision: about 1 m, and 0.1 m/s. Time is in seconds and accuracy in metres. */
export const UNITS_PER_DEGREE = 100_000;
export const UNITS_PER_MPS = 10;
const MAX_RECEIVER_SPEED_MPS = 300;

export function roundToSecond(timestampMs: number): number {
  return Math.round(timestampMs / SECOND_MS) * SECOND_MS;
}

/** Returns whether `fix` is a position on earth with an accuracy of 30 m or better, or unknown. */
export function isUsableFix(fix: LocationFix): boolean {
  return (
    Number.isFinite(fix.timestampMs) &&
    Math.abs(fix.latitude) <= 90 &&
    Math.abs(fix.longitude) <= 180 &&
    !((fix.accuracyM ?? 0) > MAX_ACCURACY_M)
  );
}

/** Rounds `fix` to the upload's precision, so that the phone and the server see equal numbers. */
export function roundFix(fix: LocationFix): LocationFix {
  const accuracyM = fix.accuracyM ?? 0;
  const speedMps = Math.min(fix.speedMps ?? 0, MAX_RECEIVER_SPEED_MPS);
  return {
    timestampMs: roundToSecond(fix.timestampMs),
    latitude: Math.round(fix.latitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    longitude: Math.round(fix.longitude * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    // Receivers report an unknown value as 0 or less. Rounding up keeps a known value positive,
    // and keeps a speed on its side of the moving threshold.
    accuracyM: accuracyM > 0 ? Math.ceil(accuracyM) : null,
    speedMps: speedMps > 0 ? Math.ceil(speedMps * UNITS_PER_MPS) / UNITS_PER_MPS : null,
  };
}

/** Returns the usable fixes, rounded and in time order, with one fix for each second. */
export function normalizeFixes(fixes: readonly LocationFix[]): LocationFix[] {
  return fixes
    .filter(isUsableFix)
    .map(roundFix)
    .sort(compareFixes)
    .filter((fix, index, sorted) => fix.timestampMs !== sorted[index - 1]?.timestampMs);
}

/** The "5 s or 10 m" rule. */
export function isSampleDue(lastSample: LocationFix | undefined, fix: LocationFix): boolean {
  return (
    !lastSample ||
    fix.timestampMs - lastSample.timestampMs >= SAMPLE_INTERVAL_MS ||
    getDistanceM(lastSample, fix) >= SAMPLE_DISTANCE_M
  );
}

/**
 * Returns whether `fix` is the last one before a signal gap, a halt or a start. It is a sample even
 * if it is not due, because a step across that boundary would count as a whole or not at all.
 */
export function isBoundaryFix(fix: LocationFix, nextFix: LocationFix): boolean {
  const isBeforeGap = nextFix.timestampMs - fix.timestampMs > SAMPLE_INTERVAL_MS;
  const isBeforeHaltOrStart =
    isReceiverMoving(fix) !== isReceiverMoving(nextFix) &&
    Math.max(fix.speedMps ?? 0, nextFix.speedMps ?? 0) > MAX_STANDING_SPEED_NOISE_MPS;
  return isBeforeGap || isBeforeHaltOrStart;
}

/** Samples the normalized `fixes` of one segment. The last fix is always a sample. */
export function selectSamples(fixes: readonly LocationFix[]): LocationFix[] {
  const samples: LocationFix[] = [];
  fixes.forEach((fix, index) => {
    const nextFix = fixes[index + 1];
    if (!nextFix || isBoundaryFix(fix, nextFix) || isSampleDue(samples.at(-1), fix)) {
      samples.push(fix);
    }
  });
  return samples;
}

/** A total order, so that the fix kept for a second does not depend on the order of arrival. */
function compareFixes(first: LocationFix, second: LocationFix): number {
  return (
    first.timestampMs - second.timestampMs ||
    (first.accuracyM ?? MAX_ACCURACY_M + 1) - (second.accuracyM ?? MAX_ACCURACY_M + 1) ||
    first.latitude - second.latitude ||
    first.longitude - second.longitude ||
    (second.speedMps ?? 0) - (first.speedMps ?? 0)
  );
}
