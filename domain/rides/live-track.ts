import { SECOND_MS } from '@/domain/dates';
import type { Coordinate, LocationFix } from '@/domain/location-fix';

import {
  countRoutePoints,
  isJoinable,
  MAX_MAP_POINT_COUNT,
  simplifyRoute,
  type Route,
} from './route';
import { isBoundaryFix, isSampleDue, MAX_ACCURACY_M } from './sampling';
import { RideStatistics, type RideTotals } from './statistics';
import type { Step } from './step';

const MAX_GOOD_ACCURACY_M = 15;
const MAX_FIX_AGE_MS = 20 * SECOND_MS;

/** `weak` fixes are recorded; `unusable` ones are not. `searching` means no recent fix. */
export type GpsQuality = 'good' | 'weak' | 'unusable' | 'searching';

export function getGpsQuality(lastFix: LocationFix | null, nowMs: number): GpsQuality {
  if (!lastFix || nowMs - lastFix.timestampMs > MAX_FIX_AGE_MS) return 'searching';
  const accuracyM = lastFix.accuracyM ?? 0;
  if (accuracyM > MAX_ACCURACY_M) return 'unusable';
  return accuracyM > MAX_GOOD_ACCURACY_M ? 'weak' : 'good';
}

/** The provisional totals and route of a running ride, at amortised constant cost for each fix. */
export class LiveTrack {
  private readonly statistics = new RideStatistics({
    onMovingStep: (step) => this.extendRoute(step),
  });
  private route: Route = [];
  /** `route` plus the latest sample, while the filters still buffer it. */
  private provisionalRoute: Route | null = null;
  private routeEnd: Coordinate | null = null;
  private lastFix: LocationFix | null = null;
  private lastSample: LocationFix | undefined;
  private sampleCount = 0;

  /** `fix` must be normalized. A late fix is ignored here, and counts when the ride stops. */
  addFix(fix: LocationFix): void {
    if (this.lastSample && this.lastFix && fix.timestampMs <= this.lastFix.timestampMs) return;
    if (this.lastFix && isBoundaryFix(this.lastFix, fix)) this.sampleLastFix();
    this.lastFix = fix;
    if (isSampleDue(this.lastSample, fix)) this.addSample(fix);
  }

  endSegment(): void {
    this.sampleLastFix();
    this.statistics.endSegment();
    // A ride that has not moved yet keeps its position on the map.
    if (this.route.length === 0) this.route = this.getRoute();
    this.lastSample = undefined;
    this.routeEnd = null;
  }

  getTotals(): RideTotals {
    return this.statistics.getTotals();
  }

  getSampleCount(): number {
    return this.sampleCount;
  }

  /** Returns at most 1,000 points, up to the latest sample. It changes only with a sample. */
  getRoute(): Route {
    if (!this.lastSample || this.lastSample === this.routeEnd) return this.route;
    this.provisionalRoute ??= this.getExtendedRoute(this.lastSample);
    return this.provisionalRoute;
  }

  private sampleLastFix(): void {
    if (this.lastSample && this.lastFix && this.lastFix !== this.lastSample) {
      this.addSample(this.lastFix);
    }
  }

  private addSample(sample: LocationFix): void {
    this.lastSample = sample;
    this.sampleCount++;
    this.provisionalRoute = null;
    this.statistics.addSample(sample);
  }

  private extendRoute({ from, to }: Step): void {
    if (from !== this.routeEnd) this.route = this.getExtendedRoute(from);
    this.route = appendToLastLine(this.route, to);
    this.routeEnd = to;
    // Halving leaves room for hundreds of samples, over which its cost is spread.
    if (countRoutePoints(this.route) >= MAX_MAP_POINT_COUNT) {
      this.route = simplifyRoute(this.route, MAX_MAP_POINT_COUNT / 2);
    }
  }

  private getExtendedRoute(coordinate: Coordinate): Route {
    return this.routeEnd && isJoinable(this.routeEnd, coordinate)
      ? appendToLastLine(this.route, coordinate)
      : [...this.route, [toCoordinate(coordinate)]];
  }
}

function appendToLastLine(route: Route, coordinate: Coordinate): Route {
  return [...route.slice(0, -1), (route.at(-1) ?? []).concat(toCoordinate(coordinate))];
}

function toCoordinate({ latitude, longitude }: Coordinate): Coordinate {
  return { latitude, longitude };
}
