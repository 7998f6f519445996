import type { LocationFix } from '@/domain/location-fix';

import { dropLeadingDrift, dropTrailingDrift, hasSteadyHeading } from './path-shape';
import {
  createStep,
  isConfirmedByReceiver,
  isReceiverStanding,
  MIN_MOVING_SPEED_MPS,
  type Step,
  type StepListener,
} from './step';

/** The position of a standing receiver stays within this radius, which grows with its error. */
const MIN_DRIFT_RADIUS_M = 40;
const DRIFT_RADIUS_PER_ACCURACY = 3;

/** Receivers report standing during real walks too, so that report only widens the radius. */
const STANDING_DRIFT_RADIUS_M = 60;

/** A shorter move between a halt and the end of the track is position noise. */
const MIN_FINAL_MOVE_M = 10;

/** Displacement over path length. */
const MIN_SHORT_MOVE_STRAIGHTNESS = 0.9;

/** A path of this many radii that has not left the radius is either drift or arena work. */
const MAX_PATH_RADII = 3;
const UNSTEADY_START_RADII = 1.5;

/** A path inside the radius counts only at this speed, which drift does not sustain. */
const MIN_CONFINED_SPEED_MPS = 1;

/**
 * Passes on the moving steps that are not drift of a standing receiver. A step that the
 * receiver's own speed confirms passes at once. Any other is buffered until the track leaves the
 * drift radius, or until the path inside the radius is long enough to judge by its shape.
 */
export class DriftFilter {
  private buffer: Step[] = [];
  private pathM = 0;
  /** The number of buffered steps at whose end the receiver reports standing. */
  private standingStepCount = 0;
  private wasMoving = false;

  constructor(private readonly emit: StepListener) {}

  push(step: Step): void {
    if (!isConfirmedByReceiver(step)) return this.bufferStep(step);
    this.settleInsideRadius(step.from, 0);
    this.emit(step);
    this.wasMoving = true;
  }

  /** Settles the end of a move at a halt, before the drift of that halt can dilute it. */
  endMove(): void {
    if (!this.wasMoving && !this.isShortMove()) return;
    this.buffer = dropTrailingDrift(this.buffer);
    this.settleBuffer(true);
    this.wasMoving = false;
  }

  flush(lastSample: LocationFix): void {
    this.settleInsideRadius(lastSample, MIN_FINAL_MOVE_M);
  }

  /** The buffer counts if it continues a move, or starts one that advances by `minDistanceM`. */
  private settleInsideRadius(lastSample: LocationFix, minDistanceM: number): void {
    const anchor = this.buffer[0]?.from;
    if (this.wasMoving) {
      this.endMove();
    } else if (anchor) {
      const { distanceM, speedMps } = createStep(anchor, lastSample);
      const isAdvancing = distanceM >= minDistanceM && speedMps > MIN_MOVING_SPEED_MPS;
      this.settleBuffer(isAdvancing && !this.isMostlyStanding() && hasSteadyHeading(this.buffer));
      this.wasMoving = false;
    }
  }

  private bufferStep(step: Step): void {
    const displacement = createStep((this.buffer[0] ?? step).from, step.to);
    this.buffer.push(step);
    this.pathM += step.distanceM;
    if (isReceiverStanding(step.to)) this.standingStepCount++;

    const radiusM = this.getRadiusM(displacement);
    if (displacement.distanceM >= radiusM) {
      this.leaveRadius(displacement, radiusM);
    } else if (this.pathM >= MAX_PATH_RADII * radiusM) {
      this.settleBuffer(this.isArenaWork(displacement.seconds));
    }
  }

  /** Rare drift reaches the radius too, so an unsteady start has to go further. */
  private leaveRadius({ distanceM, seconds }: Step, radiusM: number): void {
    const isWindingPath = this.wasMoving && hasSteadyHeading(this.buffer);
    const steps =
      isWindingPath || this.isArenaWork(seconds) ? this.buffer : dropLeadingDrift(this.buffer);
    if (this.wasMoving || hasSteadyHeading(steps) || distanceM >= UNSTEADY_START_RADII * radiusM) {
      this.buffer = steps;
      this.settleBuffer(true);
    }
  }

  private getRadiusM({ from, to }: Step): number {
    const accuracyM = Math.max(from.accuracyM ?? 0, to.accuracyM ?? 0);
    const minRadiusM = this.isMostlyStanding() ? STANDING_DRIFT_RADIUS_M : MIN_DRIFT_RADIUS_M;
    return Math.max(minRadiusM, DRIFT_RADIUS_PER_ACCURACY * accuracyM);
  }

  private isMostlyStanding(): boolean {
    return this.standingStepCount > this.buffer.length / 2;
  }

  /** A move between two halts that is too brisk and too straight for drift. */
  private isShortMove(): boolean {
    const [first] = this.buffer;
    const last = this.buffer.at(-1);
    if (!first || !last || first === last || this.isMostlyStanding()) return false;
    const displacement = createStep(first.from, last.to);
    return (
      displacement.distanceM >= this.getRadiusM(displacement) / 2 &&
      displacement.distanceM >= MIN_SHORT_MOVE_STRAIGHTNESS * this.pathM &&
      displacement.speedMps >= MIN_CONFINED_SPEED_MPS
    );
  }

  private isArenaWork(elapsedSeconds: number): boolean {
    return (
      this.pathM / elapsedSeconds >= MIN_CONFINED_SPEED_MPS &&
      !this.isMostlyStanding() &&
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
