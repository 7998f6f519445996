import type { LocationFix } from '@/domain/location-fix';

import {
  createStep,
  MAX_CRUISING_SPEED_MPS,
  MAX_GAP_SECONDS,
  MAX_HORSE_SPEED_MPS,
  type Step,
  type StepListener,
} from './step';

/** A step is abrupt if it is longer than these allow, given the speed of a neighbouring step. */
const SPEED_FACTOR = 2;
const SPEED_MARGIN_MPS = 2;
const MIN_MARGIN_M = 15;
const MAX_MARGIN_M = 45;

const MAX_SPIKE_SAMPLE_COUNT = 12;

function isAbrupt(step: Step, neighbourSpeedMps: number): boolean {
  const marginM = Math.min(MIN_MARGIN_M + SPEED_MARGIN_MPS * step.seconds, MAX_MARGIN_M);
  return step.distanceM > SPEED_FACTOR * neighbourSpeedMps * step.seconds + marginM;
}

/**
 * Turns samples into steps, without position errors. After an abrupt step it buffers samples:
 * - if the track jumps back, they were a spike, and one step bridges them;
 * - if it continues at its old pace, the position was corrected, and the jump is dropped;
 * - if it continues at the new pace, the acceleration was real.
 */
export class SpikeFilter {
  private lastSample: LocationFix | null = null;
  private lastSpeedMps: number | null = null;
  private buffer: LocationFix[] = [];

  constructor(private readonly emit: StepListener) {}

  /** `sample` must be later than the previous sample. */
  push(sample: LocationFix): void {
    if (!this.lastSample) {
      this.lastSample = sample;
      return;
    }
    const step = createStep(this.lastSample, sample);
    if (step.seconds > MAX_GAP_SECONDS) {
      if (this.buffer.length > 0) this.releaseBuffer(this.lastSample);
      else this.flush();
      this.push(sample);
    } else if (this.isContinuation(step)) {
      this.buffer = [];
      this.acceptStep(step);
    } else {
      this.buffer.push(sample);
      if (this.buffer.length > MAX_SPIKE_SAMPLE_COUNT) this.releaseBuffer(this.lastSample);
    }
  }

  /** Ends the segment. */
  flush(): void {
    while (this.lastSample && this.buffer.length > 0) this.releaseBuffer(this.lastSample);
    this.lastSample = null;
    this.lastSpeedMps = null;
  }

  private isContinuation(step: Step): boolean {
    const speedMps = this.lastSpeedMps ?? 0;
    if (isAbrupt(step, speedMps)) return false;
    const lastBuffered = this.buffer.at(-1);
    if (!lastBuffered) return true;
    const returnStep = createStep(lastBuffered, step.to);
    return isAbrupt(returnStep, speedMps) && this.isSpike(step.from, returnStep);
  }

  /** A horse that turns back takes many steps for the way, whereas a spike returns in one. */
  private isSpike(lastSample: LocationFix, returnStep: Step): boolean {
    const offsets = this.buffer.map((sample) => createStep(lastSample, sample));
    return (
      offsets.every(({ distanceM }) => distanceM <= 2 * returnStep.distanceM) ||
      offsets.some(({ speedMps }) => speedMps > MAX_HORSE_SPEED_MPS)
    );
  }

  private releaseBuffer(lastSample: LocationFix): void {
    const [first, ...rest] = this.buffer;
    if (!first) return;
    this.buffer = [];
    const step = createStep(lastSample, first);
    const nextStep = rest[0] ? createStep(first, rest[0]) : null;
    // A horse can lope through a signal gap. A segment's first sample, however, is often wrong.
    const isFirstOfSeveral = this.lastSpeedMps === null && nextStep !== null;
    const isPlausible = !isFirstOfSeveral && step.speedMps <= MAX_CRUISING_SPEED_MPS;
    if (isPlausible || !isAbrupt(step, nextStep?.speedMps ?? 0)) this.acceptStep(step);
    else this.lastSample = first;
    rest.forEach((sample) => this.push(sample));
  }

  private acceptStep(step: Step): void {
    this.lastSample = step.to;
    this.lastSpeedMps = step.speedMps;
    this.emit(step);
  }
}
