/** One position from the GPS receiver. Accuracy and speed are `null` where they are unknown. */
export interface LocationFix {
  timestampMs: number;
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export type Coordinate = Pick<LocationFix, 'latitude' | 'longitude'>;
