import { getOffset, type Offset } from './geometry';
import type { Route } from './route';

/** The part of a drawing's plane, in points from its top left corner, that the camera centres. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** North is up. `center` is in metres from the route's start. */
export interface RouteCamera {
  center: Offset;
  metresPerPoint: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Keeps GPS noise from filling the view while a route has almost no extent. */
const MIN_METRES_PER_POINT = 0.6;
const MAX_METRES_PER_POINT = 2_000;

/** Returns `route` in metres from its start. */
export function getRouteOffsets(route: Route): Offset[][] {
  const origin = route[0]?.[0];
  return origin ? route.map((line) => line.map((position) => getOffset(origin, position))) : [];
}

/** Returns the camera that shows all of `lines` inside `frame`. */
export function fitCamera(lines: readonly Offset[][], frame: Frame): RouteCamera {
  // The start is the origin, so 0 is always inside the bounds.
  const xs = [0, ...lines.flat().map(({ x }) => x)];
  const ys = [0, ...lines.flat().map(({ y }) => y)];
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [south, north] = [Math.min(...ys), Math.max(...ys)];
  return {
    center: { x: (west + east) / 2, y: (south + north) / 2 },
    metresPerPoint: Math.max(
      MIN_METRES_PER_POINT,
      (east - west) / Math.max(1, frame.width),
      (north - south) / Math.max(1, frame.height),
    ),
  };
}

/** Returns the camera after the drawing has been dragged by `translation`. */
export function panCamera(
  { center, metresPerPoint }: RouteCamera,
  translation: Point,
): RouteCamera {
  return {
    metresPerPoint,
    center: {
      x: center.x - translation.x * metresPerPoint,
      y: center.y + translation.y * metresPerPoint,
    },
  };
}

export function zoomCamera(camera: RouteCamera, factor: number): RouteCamera {
  const metresPerPoint = Math.max(MIN_METRES_PER_POINT, camera.metresPerPoint / factor);
  return { ...camera, metresPerPoint: Math.min(MAX_METRES_PER_POINT, metresPerPoint) };
}

export function projectOffset(offset: Offset, camera: RouteCamera, frame: Frame): Point {
  return {
    x: frame.left + frame.width / 2 + (offset.x - camera.center.x) / camera.metresPerPoint,
    y: frame.top + frame.height / 2 - (offset.y - camera.center.y) / camera.metresPerPoint,
  };
}

export function projectLines(
  lines: readonly Offset[][],
  camera: RouteCamera,
  frame: Frame,
): Point[][] {
  return lines.map((line) => line.map((offset) => projectOffset(offset, camera, frame)));
}

/** Returns the smallest of 1, 2, 5, 10, 20, 50 … that is at least the positive `value`. */
export function roundUpToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([1, 2, 5].find((step) => step * magnitude >= value) ?? 10);
}
