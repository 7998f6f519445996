import type { LocationFix } from '@/domain/location-fix';

import { getBonusMinutes, getOverlapSeconds, MIN_BONUS_MOVING_SECONDS } from './bonus';
import { DriftFilter } from './drift-filter';
import { HaltFilter } from './halt-filter';
import { SpikeFilter } from './spike-filter';
import type { Step, StepListener } from './step';
import type { TimeRange, Track } from './track';
import { VehicleFilter } from './vehicle-filter';

export interface RideTotals {
  distanceM: number;
  movingSeconds: number;
  bonusMinutes: number;
}

export interface TrackAnalysis {
  totals: RideTotals;
  /** For each segment of the track, the steps that count. */
  stepsBySegment: Step[][];
}

interface StepListeners {
  /** Receives each moving step, vehicle travel included. */
  onMovingStep?: StepListener;
  /** Receives each step that counts toward the totals. */
  onCountedStep?: StepListener;
}

/** Accumulates totals at amortised constant cost: spikes → halts → drift → vehicles → totals. */
export class RideStatistics {
  private distanceM = 0;
  private movingSeconds = 0;

  private readonly vehicleFilter = new VehicleFilter((step) => {
    this.distanceM += step.distanceM;
    this.movingSeconds += step.seconds;
    this.listeners.onCountedStep?.(step);
  });
  private readonly driftFilter = new DriftFilter((step) => {
    this.listeners.onMovingStep?.(step);
    this.vehicleFilter.push(step);
  });
  private readonly haltFilter = new HaltFilter({
    onMovingStep: (step) => this.driftFilter.push(step),
    onHalt: () => this.driftFilter.endMove(),
    onInterruption: (lastSample) => this.driftFilter.flush(lastSample),
  });
  private readonly spikeFilter = new SpikeFilter((step) => this.haltFilter.push(step));

  constructor(private readonly listeners: StepListeners = {}) {}

  /** `sample` must be later than the previous sample of its segment. */
  addSample(sample: LocationFix): void {
    this.spikeFilter.push(sample);
  }

  endSegment(): void {
    this.spikeFilter.flush();
    this.haltFilter.flush();
    this.vehicleFilter.flush();
  }

  /** The totals are provisional until `endSegment`. */
  getTotals(): RideTotals {
    const buffered = this.vehicleFilter.getBufferedTotals();
    const movingSeconds = this.movingSeconds + buffered.seconds;
    return {
      distanceM: Math.round(this.distanceM + buffered.distanceM),
      movingSeconds,
      bonusMinutes: getBonusMinutes(movingSeconds),
    };
  }
}

/** Computes the final totals. The phone and the server both call this. */
export function analyzeTrack(track: Track): TrackAnalysis {
  const stepsBySegment: Step[][] = [];
  const statistics = new RideStatistics({
    onCountedStep: (step) => stepsBySegment.at(-1)?.push(step),
  });
  for (const samples of track.segments) {
    stepsBySegment.push([]);
    samples.forEach((sample) => statistics.addSample(sample));
    statistics.endSegment();
  }
  return { totals: statistics.getTotals(), stepsBySegment };
}

/** Returns the bonus without the minutes during one of `earlierRides` that qualifies for its own. */
export function getBonusAfterOverlap(
  { totals, stepsBySegment }: TrackAnalysis,
  earlierRides: readonly (TimeRange & Pick<RideTotals, 'movingSeconds'>)[],
): number {
  const ranges = earlierRides.filter((ride) => ride.movingSeconds >= MIN_BONUS_MOVING_SECONDS);
  return getBonusMinutes(totals.movingSeconds, getOverlapSeconds(stepsBySegment.flat(), ranges));
}

export function getAverageSpeedMps(totals: Omit<RideTotals, 'bonusMinutes'>): number {
  return totals.movingSeconds > 0 ? totals.distanceM / totals.movingSeconds : 0;
}
