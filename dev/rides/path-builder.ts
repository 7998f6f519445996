import { SECOND_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';
import { addOffset } from '@/domain/rides/geometry';

import { createRandom } from './random';

const ORIGIN = { latitude: 51, longitude: 7 };
export const PATH_START_MS = Date.UTC(2026, 5, 6, 8);

/** The correlation time of a standing receiver's position error. */
const DRIFT_SECONDS = 60;

interface PathOptions {
  startMs?: number;
  intervalSeconds?: number;
  accuracyM?: number | null;
  /** Maps the true speed to the one that the receiver reports. */
  getReceiverSpeed?(speedMps: number): number | null;
}

/** Returns the fix `northM` and `eastM` from a fixed origin, with unknown accuracy and speed. */
export function createFix(seconds: number, northM: number, eastM = 0): LocationFix {
  return {
    timestampMs: PATH_START_MS + seconds * SECOND_MS,
    ...addOffset(ORIGIN, { x: eastM, y: northM }),
    accuracyM: null,
    speedMps: null,
  };
}

/** Builds fixes with exact totals for tests. The path runs north, and starts with one fix. */
export class PathBuilder {
  readonly fixes: LocationFix[] = [];
  private seconds: number;
  private northM = 0;
  private readonly options: Required<PathOptions>;

  constructor(options: PathOptions = {}) {
    this.options = {
      startMs: PATH_START_MS,
      intervalSeconds: 5,
      accuracyM: null,
      getReceiverSpeed: () => null,
      ...options,
    };
    this.seconds = (this.options.startMs - PATH_START_MS) / SECOND_MS;
    this.addFix(0, 0, 0);
  }

  move(seconds: number, speedMps: number): this {
    return this.repeat(seconds, () => {
      this.northM += speedMps * this.options.intervalSeconds;
      this.addFix(speedMps, 0, 0);
    });
  }

  stand(seconds: number): this {
    return this.move(seconds, 0);
  }

  /** A signal gap: one fix, `seconds` later and `distanceM` further on. */
  skip(seconds: number, distanceM = 0): this {
    this.seconds += seconds;
    this.northM += distanceM;
    this.addFix(distanceM / seconds, 0, 0);
    return this;
  }

  circle(seconds: number, speedMps: number, diameterM: number): this {
    const radiusM = diameterM / 2;
    return this.repeat(seconds, (elapsedSeconds) => {
      const angle = (speedMps * elapsedSeconds) / radiusM;
      this.addFix(speedMps, radiusM * Math.sin(angle), radiusM * (1 - Math.cos(angle)));
    });
  }

  /** Stands with slowly varying position noise of standard deviation `noiseM` on each axis. */
  drift(seconds: number, noiseM: number, seed: number): this {
    const random = createRandom(seed);
    const correlation = Math.exp(-this.options.intervalSeconds / DRIFT_SECONDS);
    const innovationM = noiseM * Math.sqrt(1 - correlation ** 2);
    let northErrorM = 0;
    let eastErrorM = 0;
    return this.repeat(seconds, () => {
      northErrorM = correlation * northErrorM + random.getNormal(innovationM);
      eastErrorM = correlation * eastErrorM + random.getNormal(innovationM);
      this.addFix(0, northErrorM, eastErrorM);
    });
  }

  private repeat(seconds: number, addFix: (elapsedSeconds: number) => void): this {
    const { intervalSeconds } = this.options;
    for (let elapsed = intervalSeconds; elapsed <= seconds; elapsed += intervalSeconds) {
      this.seconds += intervalSeconds;
      addFix(elapsed);
    }
    return this;
  }

  private addFix(speedMps: number, northOffsetM: number, eastOffsetM: number): void {
    this.fixes.push({
      ...createFix(this.seconds, this.northM + northOffsetM, eastOffsetM),
      accuracyM: this.options.accuracyM,
      speedMps: this.options.getReceiverSpeed(speedMps),
    });
  }
}
