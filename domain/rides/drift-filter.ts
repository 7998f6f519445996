import { SECOND_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';

import { getAngleDegrees, getDistanceM, getOffset } from './geometry';
import { MIN_MOVING_SPEED_MPS, type Step, type StepListener } from './step';

/** The receiver's speed at both ends describes a step only if the step is this short. */
const MAX_RECEIVER_STEP_SECONDS = 15;

/** The position of a standing receiver stays within this radius, which grows with its error. */
const MIN_DRIFT_RADIUS_M = 40;
const DRIFT_RADIUS_PER_ACCURACY = 3;

/** A path of this many radii that has not left the radius is either drift or arena work. */
const MAX_PATH_RADII = 3;

const MIN_ARENA_SPEED_MPS = 1;
const MIN_REVERSAL_DEGREES = 110;
const MAX_REVERSAL_RATIO = 0.15;

function isReceiverMoving({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps > MIN_MOVING_SPEED_MPS;
}

function isConfirmedByReceiver({ from, to, seconds }: Step): boolean {
  return seconds <= MAX_RECEIVER_STEP_SECONDS && isReceiverMoving(from) && isReceiverMoving(to);
}

/** A horse keeps its heading from one step to the next, whereas noise often reverses. */
function hasSteadyHeading(steps: readonly Step[]): boolean {
  const directions = steps.map(({ from, to }) => getOffset(from, to));
  const reversals = directions.filter((direction, index) => {
    const previous = directions[index - 1];
    return previous && getAngleDegrees(previous, direction) > MIN_REVERSAL_DEGREES;
  });
  return reversals.length <= MAX_REVERSAL_RATIO * steps.length;
}

/**
 * Passes on the steps above 0.5 m/s that are not drift of a standing receiver. A step that the
 * receiver's own speed confirms passes at once. Any other is buffered until the track leaves the
 * drift radius, or until the path inside the radius is long enough to judge by its shape.
 */
export class DriftFilter {
  private buffer: Step[] = [];
  private pathM = 0;
  private isDrifting = false;

  constructor(private readonly emit: StepListener) {}

  push(step: Step): void {
    if (isConfirmedByReceiver(step)) {
      this.flush();
      this.emit(step);
    } else if (step.speedMps > MIN_MOVING_SPEED_MPS) {
      this.bufferStep(step);
    }
  }

  /** Settles a path that is too short to judge alone by the path before it. */
  flush(): void {
    if (this.buffer.length > 0)
      this.settleBuffer(!this.isDrifting && hasSteadyHeading(this.buffer));
    this.isDrifting = false;
  }

  private bufferStep(step: Step): void {
    const anchor = (this.buffer[0] ?? step).from;
    this.buffer.push(step);
    this.pathM += step.distanceM;
    const accuracyM = Math.max(anchor.accuracyM ?? 0, step.to.accuracyM ?? 0);
    const radiusM = Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * accuracyM);
    if (getDistanceM(anchor, step.to) >= radiusM) {
      this.settleBuffer(true);
    } else if (this.pathM >= MAX_PATH_RADII * radiusM) {
      this.settleBuffer(this.isArenaWork((step.to.timestampMs - anchor.timestampMs) / SECOND_MS));
    }
  }

  private isArenaWork(elapsedSeconds: number): boolean {
    const standingSteps = this.buffer.filter(({ to }) => to.speedMps && !isReceiverMoving(to));
    return (
      this.pathM / elapsedSeconds >= MIN_ARENA_SPEED_MPS &&
      standingSteps.length < this.buffer.length / 2 &&
      hasSteadyHeading(this.buffer)
    );
  }

  private settleBuffer(isMovement: boolean): void {
    if (isMovement) this.buffer.forEach((step) => this.emit(step));
    this.buffer = [];
    this.pathM = 0;
    this.isDrifting = !isMovement;
  }
}
