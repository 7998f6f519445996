import { SECOND_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';

import { getDistanceM } from './geometry';

export const MIN_MOVING_SPEED_MPS = 0.5;

/** The longest signal gap that still counts as a straight line. */
export const MAX_GAP_SECONDS = 300;

/** The receiver's speed at both ends describes a step only if the step is this short. */
const MAX_RECEIVER_STEP_SECONDS = 15;

/** A brisk lope. A horse is faster only briefly, and a vehicle most of the time. */
export const MAX_CRUISING_SPEED_MPS = 8;

export const MAX_HORSE_SPEED_MPS = 20;

/** The straight line between two samples. */
export interface Step {
  from: LocationFix;
  to: LocationFix;
  distanceM: number;
  seconds: number;
  /** `distanceM` over `seconds`, not the receiver's speed. */
  speedMps: number;
}

export type StepListener = (step: Step) => void;

export function isReceiverMoving({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps > MIN_MOVING_SPEED_MPS;
}

export function isReceiverStanding(fix: LocationFix): boolean {
  return fix.speedMps !== null && !isReceiverMoving(fix);
}

export function isConfirmedByReceiver({ from, to, seconds }: Step): boolean {
  return seconds <= MAX_RECEIVER_STEP_SECONDS && isReceiverMoving(from) && isReceiverMoving(to);
}

export function createStep(from: LocationFix, to: LocationFix): Step {
  const distanceM = getDistanceM(from, to);
  const seconds = (to.timestampMs - from.timestampMs) / SECOND_MS;
  return { from, to, distanceM, seconds, speedMps: distanceM / seconds };
}
