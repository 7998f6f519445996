import type { LocationFix } from '@/domain/location-fix';

import {
  createStep,
  isConfirmedByReceiver,
  isReceiverStanding,
  MIN_MOVING_SPEED_MPS,
  type Step,
} from './step';

/** Slow steps that last longer than this are a halt. */
const MAX_SLOWDOWN_SECONDS = 15;

/** How far position noise and rounding can set a sample back from where the horse is. */
const MAX_SHORTFALL_M = 3;

interface HaltListener {
  onMovingStep(step: Step): void;
  onHalt(): void;
  /** The track is interrupted after `lastSample`, by a long gap, a dropped jump or its end. */
  onInterruption(lastSample: LocationFix): void;
}

/** At a slow walk a step is about as long as the noise, so single steps fall below 0.5 m/s. */
function isNoiseSlowdown(before: Step, after: Step): boolean {
  if (isReceiverStanding(after.from)) return false;
  const { speedMps } = createStep(before.from, after.to);
  const slowdown = createStep(before.to, after.from);
  const shortfallM = speedMps * slowdown.seconds - slowdown.distanceM;
  return speedMps > MIN_MOVING_SPEED_MPS && shortfallM <= MAX_SHORTFALL_M;
}

/** Passes on the steps above 0.5 m/s, and slower ones between them that noise explains. */
export class HaltFilter {
  private lastSample: LocationFix | null = null;
  /** `null` during a halt. */
  private lastMovingStep: Step | null = null;
  private slowSteps: Step[] = [];

  constructor(private readonly listener: HaltListener) {}

  push(step: Step): void {
    if (step.from !== this.lastSample) this.flush();
    this.lastSample = step.to;
    if (isConfirmedByReceiver(step) || step.speedMps > MIN_MOVING_SPEED_MPS) {
      this.passMovingStep(step);
    } else if (this.lastMovingStep) {
      this.slowSteps.push(step);
      if (createStep(this.lastMovingStep.to, step.to).seconds > MAX_SLOWDOWN_SECONDS) {
        this.endMove();
        this.listener.onHalt();
      }
    }
  }

  flush(): void {
    if (this.lastSample) this.listener.onInterruption(this.lastSample);
    this.lastSample = null;
    this.endMove();
  }

  private passMovingStep(step: Step): void {
    const { lastMovingStep, slowSteps, listener } = this;
    if (lastMovingStep && slowSteps.length > 0 && isNoiseSlowdown(lastMovingStep, step)) {
      slowSteps.forEach((slowStep) => listener.onMovingStep(slowStep));
    }
    listener.onMovingStep(step);
    this.lastMovingStep = step;
    this.slowSteps = [];
  }

  private endMove(): void {
    this.lastMovingStep = null;
    this.slowSteps = [];
  }
}
