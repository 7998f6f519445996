import type { LocationFix } from '@/domain/location-fix';

import { getAngleDegrees, getDistanceM, getOffset } from './geometry';
import { createStep, MIN_MOVING_SPEED_MPS, type Step, type StepListener } from './step';

/** The receiver's speed at both ends describes a step only if the step is this short. */
const MAX_RECEIVER_STEP_SECONDS = 15;

/** The position of a standing receiver stays within this radius, which grows with its error. */
const MIN_DRIFT_RADIUS_M = 40;
const DRIFT_RADIUS_PER_ACCURACY = 3;

/** Receivers report standing during real walks too, so that report only widens the radius. */
const STANDING_DRIFT_RADIUS_M = 60;

/** Displacement over path length. */
const MIN_STRAIGHTNESS = 0.5;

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
  /** The number of buffered steps at whose end the receiver reports standing. */
  private standingStepCount = 0;
  private lastSample: LocationFix | null = null;
  private wasMoving = false;

  constructor(private readonly emit: StepListener) {}

  push(step: Step): void {
    // A long gap or a dropped jump is no displacement.
    if (step.from !== this.lastSample) this.flush();
    if (isConfirmedByReceiver(step)) {
      this.flush();
      this.emit(step);
      this.wasMoving = true;
    } else if (step.speedMps > MIN_MOVING_SPEED_MPS) {
      this.bufferStep(step);
    }
    this.lastSample = step.to;
  }

  /** Settles a path that is still inside the radius. It counts if it continues or starts a move. */
  flush(): void {
    const anchor = this.buffer[0]?.from;
    if (anchor && this.lastSample) {
      const isAdvancing = createStep(anchor, this.lastSample).speedMps > MIN_MOVING_SPEED_MPS;
      this.settleBuffer((this.wasMoving || isAdvancing) && hasSteadyHeading(this.buffer));
    }
    this.wasMoving = false;
  }

  private bufferStep(step: Step): void {
    const displacement = createStep((this.buffer[0] ?? step).from, step.to);
    this.buffer.push(step);
    this.pathM += step.distanceM;
    if (step.to.speedMps !== null && !isReceiverMoving(step.to)) this.standingStepCount++;

    const radiusM = this.getRadiusM(displacement);
    if (displacement.distanceM >= radiusM) {
      if (!this.isArenaWork(displacement.seconds)) this.dropLeadingDetour(step.to);
      this.settleBuffer(true);
    } else if (this.pathM >= MAX_PATH_RADII * radiusM) {
      this.settleBuffer(this.isArenaWork(displacement.seconds));
    }
  }

  /** Drift before the horse sets off lengthens the path without bringing it closer to `end`. */
  private dropLeadingDetour(end: LocationFix): void {
    let remainingPathM = this.pathM;
    for (const [index, { from, distanceM }] of this.buffer.entries()) {
      if (getDistanceM(from, end) >= MIN_STRAIGHTNESS * remainingPathM) {
        this.buffer = this.buffer.slice(index);
        return;
      }
      remainingPathM -= distanceM;
    }
  }

  private getRadiusM({ from, to }: Step): number {
    const accuracyM = Math.max(from.accuracyM ?? 0, to.accuracyM ?? 0);
    const minRadiusM = this.isReceiverStanding() ? STANDING_DRIFT_RADIUS_M : MIN_DRIFT_RADIUS_M;
    return Math.max(minRadiusM, DRIFT_RADIUS_PER_ACCURACY * accuracyM);
  }

  private isReceiverStanding(): boolean {
    return this.standingStepCount > this.buffer.length / 2;
  }

  private isArenaWork(elapsedSeconds: number): boolean {
    return (
      this.pathM / elapsedSeconds >= MIN_ARENA_SPEED_MPS &&
      !this.isReceiverStanding() &&
      hasSteadyHeading(this.buffer)
    );
  }

  private settleBuffer(isMovement: boolean): void {
    if (isMovement) this.buffer.forEach((step) => this.emit(step));
    this.buffer = [];
    this.pathM = 0;
    this.standingStepCount = 0;
    this.wasMoving = isMovement;
  }
}
