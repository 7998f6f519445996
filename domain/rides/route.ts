import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

import type { Coordinate, LocationFix } from '@/domain/location-fix';

import { addOffset, getDistanceM, getOffset } from './geometry';
import type { TrackAnalysis } from './statistics';
import type { Step } from './step';
import type { Track } from './track';

export const MAX_MAP_POINT_COUNT = 1_000;
const MAX_PREVIEW_POINT_COUNT = 48;

/** Douglas-Peucker is quadratic in the worst case, so its input is bounded by this factor. */
const MAX_INPUT_POINTS_PER_POINT = 4;

/** The line continues across a halt, but not across a drive or a long signal gap. */
const MAX_JOIN_DISTANCE_M = 100;

/** Lines to draw, one for each uninterrupted part of a ride. */
export type Route = Coordinate[][];

export function countRoutePoints(route: readonly unknown[][]): number {
  return route.reduce((pointCount, line) => pointCount + line.length, 0);
}

export function isJoinable(lineEnd: Coordinate, coordinate: Coordinate): boolean {
  return lineEnd === coordinate || getDistanceM(lineEnd, coordinate) <= MAX_JOIN_DISTANCE_M;
}

/** Returns the samples that count as riding. A ride with no movement has its last sample only. */
export function getRiddenLines(track: Track, analysis: TrackAnalysis): LocationFix[][] {
  const lines = analysis.stepsBySegment.flatMap(joinSteps);
  const lastSample = track.segments.at(-1)?.at(-1);
  return lines.length === 0 && lastSample ? [[lastSample]] : lines;
}

/** Returns a finished ride's route, with at most 1,000 points. */
export function getMapRoute(track: Track, analysis: TrackAnalysis): Route {
  return simplifyRoute(getRiddenLines(track, analysis), MAX_MAP_POINT_COUNT);
}

/** Returns `Ride.points`: one short polyline, for thumbnails. */
export function encodePreviewRoute(track: Track, analysis: TrackAnalysis): string {
  const line = getRiddenLines(track, analysis).flat();
  const coordinates = simplifyRoute([line], MAX_PREVIEW_POINT_COUNT).flat();
  return polyline.encode(coordinates.map(({ latitude, longitude }) => [latitude, longitude]));
}

export function decodePreviewRoute(points: string): Route {
  const line = polyline.decode(points).map(([latitude, longitude]) => ({ latitude, longitude }));
  return line.length > 0 ? [line] : [];
}

/** Reduces `route` to `maxPointCount` points or fewer, and keeps the ends of its lines. */
export function simplifyRoute(route: Route, maxPointCount: number): Route {
  const origin = route[0]?.[0];
  if (!origin) return [];
  // Every line keeps two points, so very many lines have to become one.
  const inputLines = route.length > maxPointCount / 4 ? [route.flat()] : route;
  const stride = Math.ceil(countRoutePoints(route) / (maxPointCount * MAX_INPUT_POINTS_PER_POINT));
  let lines = inputLines.map((line) =>
    line
      .filter((_, index) => index % stride === 0 || index === line.length - 1)
      .map((coordinate) => getOffset(origin, coordinate)),
  );
  for (let toleranceM = 1; countRoutePoints(lines) > maxPointCount; toleranceM *= 2) {
    lines = lines.map((line) => simplify(line, toleranceM, true));
  }
  return lines.map((line) => line.map((offset) => addOffset(origin, offset)));
}

function joinSteps(steps: readonly Step[]): LocationFix[][] {
  const lines: LocationFix[][] = [];
  for (const { from, to } of steps) {
    const line = lines.at(-1);
    const lineEnd = line?.at(-1);
    if (!line || !lineEnd || !isJoinable(lineEnd, from)) lines.push([from, to]);
    else if (lineEnd === from) line.push(to);
    else line.push(from, to);
  }
  return lines;
}
