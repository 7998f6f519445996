import { SECOND_MS } from '@/domain/dates';

import {
  MAX_CRUISING_SPEED_MPS,
  MAX_GAP_SECONDS,
  MAX_HORSE_SPEED_MPS,
  type Step,
  type StepListener,
} from './step';

const MIN_VEHICLE_SPEED_MPS = 45 / 3.6;
const MIN_VEHICLE_SECONDS = 60;

/** Position noise lifts single steps of a gallop above the vehicle speed, but not a run of them. */
const MIN_VEHICLE_RUN_SECONDS = 5;

/** Moving time at cruising speed or less that ends a gallop, and that ends a drive. */
const GALLOP_END_SECONDS = 60;
const DRIVE_END_SECONDS = 180;

/** The steps from one that is faster than cruising speed until the pace has settled again. */
interface FastStretch {
  steps: Step[];
  distanceM: number;
  seconds: number;
  lastTimestampMs: number;
  vehicleSeconds: number;
  vehicleRunSeconds: number;
  slowSeconds: number;
}

function isDrive(stretch: FastStretch): boolean {
  return stretch.vehicleSeconds >= MIN_VEHICLE_SECONDS;
}

function countVehicleTime(stretch: FastStretch, step: Step): void {
  const previousRunSeconds = stretch.vehicleRunSeconds;
  const runSeconds = step.speedMps > MIN_VEHICLE_SPEED_MPS ? previousRunSeconds + step.seconds : 0;
  stretch.vehicleRunSeconds = runSeconds;
  if (runSeconds < MIN_VEHICLE_RUN_SECONDS) return;
  stretch.vehicleSeconds +=
    previousRunSeconds < MIN_VEHICLE_RUN_SECONDS ? runSeconds : step.seconds;
}

/**
 * Drops vehicle travel from the moving steps. A fast stretch is buffered, and is a drive once it
 * has a minute above 45 km/h. Standing does not end it, so a drive includes its traffic stops and
 * the slow steps around them.
 */
export class VehicleFilter {
  private stretch: FastStretch | null = null;

  constructor(private readonly emit: StepListener) {}

  push(step: Step): void {
    const gapMs = step.from.timestampMs - (this.stretch?.lastTimestampMs ?? Infinity);
    if (gapMs > MAX_GAP_SECONDS * SECOND_MS) this.flush();
    if (!this.stretch && step.speedMps <= MAX_CRUISING_SPEED_MPS) this.emit(step);
    else this.bufferStep(step);
  }

  /** Ends the stretch. Slow steps at the end of a drive are parking, and are dropped with it. */
  flush(): void {
    if (this.stretch && !isDrive(this.stretch)) this.releaseStretch(this.stretch);
    this.stretch = null;
  }

  /** Returns what `flush` would pass on now. */
  getBufferedTotals(): { distanceM: number; seconds: number } {
    return this.stretch && !isDrive(this.stretch) ? this.stretch : { distanceM: 0, seconds: 0 };
  }

  private bufferStep(step: Step): void {
    const stretch = (this.stretch ??= {
      steps: [],
      distanceM: 0,
      seconds: 0,
      lastTimestampMs: 0,
      vehicleSeconds: 0,
      vehicleRunSeconds: 0,
      slowSeconds: 0,
    });
    stretch.lastTimestampMs = step.to.timestampMs;
    if (step.speedMps <= MAX_HORSE_SPEED_MPS) {
      stretch.steps.push(step);
      stretch.distanceM += step.distanceM;
      stretch.seconds += step.seconds;
    }
    countVehicleTime(stretch, step);
    if (step.speedMps > MAX_CRUISING_SPEED_MPS) {
      stretch.slowSeconds = 0;
      if (isDrive(stretch)) stretch.steps = [];
      return;
    }
    stretch.slowSeconds += step.seconds;
    const endSeconds = isDrive(stretch) ? DRIVE_END_SECONDS : GALLOP_END_SECONDS;
    if (stretch.slowSeconds >= endSeconds) this.releaseStretch(stretch);
  }

  private releaseStretch(stretch: FastStretch): void {
    this.stretch = null;
    stretch.steps.forEach((step) => this.emit(step));
  }
}
