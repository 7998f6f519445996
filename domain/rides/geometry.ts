import type { Coordinate } from '@/domain/location-fix';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Metres east (`x`) and north (`y`). */
export interface Offset {
  x: number;
  y: number;
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latitudeSine ** 2 + getLongitudeScale(from) * getLongitudeScale(to) * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Projects `coordinate` onto the plane that touches the earth at `origin`. */
export function getOffset(origin: Coordinate, coordinate: Coordinate): Offset {
  return {
    x: (coordinate.longitude - origin.longitude) * METRES_PER_DEGREE * getLongitudeScale(origin),
    y: (coordinate.latitude - origin.latitude) * METRES_PER_DEGREE,
  };
}

/** The inverse of `getOffset`. */
export function addOffset(origin: Coordinate, { x, y }: Offset): Coordinate {
  return {
    latitude: origin.latitude + y / METRES_PER_DEGREE,
    longitude: origin.longitude + x / (METRES_PER_DEGREE * getLongitudeScale(origin)),
  };
}

/** Returns the angle between two directions, from 0 to 180. */
export function getAngleDegrees(first: Offset, second: Offset): number {
  const crossProduct = first.x * second.y - first.y * second.x;
  const dotProduct = first.x * second.x + first.y * second.y;
  return Math.abs(Math.atan2(crossProduct, dotProduct)) / RADIANS_PER_DEGREE;
}

function getLongitudeScale({ latitude }: Coordinate): number {
  return Math.cos(latitude * RADIANS_PER_DEGREE);
}
