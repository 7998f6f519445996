import { SECOND_MS } from '@/domain/dates';
import type { Coordinate, LocationFix } from '@/domain/location-fix';
import { addOffset } from '@/domain/rides/geometry';

import { createRandom, type Random } from './random';

/** Woodland near Wermelskirchen. */
const DEFAULT_ORIGIN: Coordinate = { latitude: 51.1105, longitude: 7.2166 };
const DEFAULT_LOOP_SECONDS = 3_600;
const POSITION_NOISE_M = 0.3;

const WALK = { speedMps: 1.6, minSeconds: 150, maxSeconds: 420 };
const JOG = { speedMps: 3, minSeconds: 60, maxSeconds: 180 };
const LOPE = { speedMps: 5.2, minSeconds: 30, maxSeconds: 80 };

export interface RouteOptions {
  seed?: number;
  origin?: Coordinate;
  /** The riding time after which the route has turned full circle. */
  loopSeconds?: number;
  /** A constant pace, in place of changing gaits. */
  speedMps?: number;
}

/** A plausible trail ride that never halts: a winding loop at walk, jog and lope. */
export class RouteGenerator {
  private readonly random: Random;
  private readonly bendPhases: number[];
  private readonly initialHeading: number;
  private position: Coordinate;
  private elapsedSeconds = 0;
  private gait = WALK;
  private gaitEndSeconds = WALK.minSeconds;

  constructor(private readonly options: RouteOptions = {}) {
    this.random = createRandom(options.seed ?? 1);
    this.position = options.origin ?? DEFAULT_ORIGIN;
    this.initialHeading = this.random.getUniform(0, 2 * Math.PI);
    this.bendPhases = [0, 1, 2, 3].map(() => this.random.getUniform(0, 2 * Math.PI));
  }

  /** Rides on for `seconds`, which may be 0, and returns the fix there with `timestampMs`. */
  advance(seconds: number, timestampMs: number): LocationFix {
    const { random } = this;
    this.elapsedSeconds += seconds;
    if (this.elapsedSeconds > this.gaitEndSeconds) this.changeGait();
    const speedMps = (this.options.speedMps ?? this.gait.speedMps) * random.getUniform(0.95, 1.05);
    const heading = this.getHeading();
    const distanceM = speedMps * seconds;
    this.position = addOffset(this.position, {
      x: distanceM * Math.sin(heading),
      y: distanceM * Math.cos(heading),
    });
    const noise = { x: random.getNormal(POSITION_NOISE_M), y: random.getNormal(POSITION_NOISE_M) };
    const { latitude, longitude } = addOffset(this.position, noise);
    return { timestampMs, latitude, longitude, accuracyM: random.getUniform(3, 8), speedMps };
  }

  private changeGait(): void {
    if (this.gait !== JOG) this.gait = JOG;
    else this.gait = this.random.getUniform(0, 1) < 0.35 ? LOPE : WALK;
    const { minSeconds, maxSeconds } = this.gait;
    this.gaitEndSeconds = this.elapsedSeconds + this.random.getUniform(minSeconds, maxSeconds);
  }

  /** One full turn for each loop, plus bends that get smaller as they get more frequent. */
  private getHeading(): number {
    const loopSeconds = this.options.loopSeconds ?? DEFAULT_LOOP_SECONDS;
    const loopAngle = (2 * Math.PI * this.elapsedSeconds) / loopSeconds;
    return this.bendPhases.reduce(
      (heading, phase, index) =>
        heading + (0.7 - 0.13 * index) * Math.sin(loopAngle * 2 * 2.5 ** index + phase),
      this.initialHeading + loopAngle,
    );
  }
}

interface RideOptions extends RouteOptions {
  startMs: number;
  durationSeconds: number;
  intervalSeconds?: number;
}

/** Returns the fixes from `startMs` to the end of `durationSeconds`, both included. */
export function generateRideFixes(options: RideOptions): LocationFix[] {
  const { startMs, durationSeconds, intervalSeconds = 2 } = options;
  const generator = new RouteGenerator({ loopSeconds: Math.max(durationSeconds, 600), ...options });
  return Array.from({ length: Math.floor(durationSeconds / intervalSeconds) + 1 }, (_, index) =>
    generator.advance(
      index === 0 ? 0 : intervalSeconds,
      startMs + index * intervalSeconds * SECOND_MS,
    ),
  );
}
