import { z } from 'zod';

import { addMonths, HOUR_MS, type IsoMonth } from '@/domain/dates';

import { getBonusMonth, getBonusYear } from './bonus-year';
import { rideRefusalSchema, rideSchema, type Ride } from './ride';
import type { RideEdit } from './ride-edits';

/** `other` is a refusal that names no reason of its own, such as a missing membership link. */
const uploadRefusalSchema = z.enum([...rideRefusalSchema.shape.reason.options, 'other']);
export type UploadRefusal = z.infer<typeof uploadRefusalSchema>;

/** A saved ride that the server does not have. */
export const localRideSchema = rideSchema.extend({ refusal: uploadRefusalSchema.nullable() });
export type LocalRide = z.infer<typeof localRideSchema>;

/** A ride as the member sees it, with the pending edits applied. */
export interface HistoryRide extends LocalRide {
  hasPendingNotes: boolean;
}

/** Returns the months of `year` up to `currentMonth`, newest first. */
export function getElapsedMonths(year: number, currentMonth: IsoMonth): IsoMonth[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-12`, -index)).filter(
    (month) => month <= currentMonth,
  );
}

/** Returns the first instant of `month` in Europe/Berlin. */
export function getBonusMonthStart(month: IsoMonth): number {
  const summerTimeStart = Date.parse(`${month}-01`) - 2 * HOUR_MS;
  return getBonusMonth(summerTimeStart) === month ? summerTimeStart : summerTimeStart + HOUR_MS;
}

/** Returns every year from that of the earliest of `startTimesMs` to `currentYear`, newest first. */
export function getHistoryYears(startTimesMs: readonly number[], currentYear: number): number[] {
  const firstYear = Math.min(currentYear, ...startTimesMs.map(getBonusYear));
  return Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index);
}

/** Returns each ride once, newest first. During an upload a ride is in both lists. */
export function mergeHistory(
  syncedRides: readonly Ride[],
  localRides: readonly LocalRide[],
  edits: readonly RideEdit[],
): HistoryRide[] {
  const rides = new Map<string, HistoryRide>();
  for (const ride of [...localRides, ...syncedRides]) {
    rides.set(ride.id, { refusal: null, ...ride, hasPendingNotes: false });
  }
  for (const edit of edits) {
    const ride = rides.get(edit.rideId);
    if (edit.kind === 'rideDeletion') rides.delete(edit.rideId);
    if (ride && edit.kind === 'rideNotes') {
      rides.set(ride.id, { ...ride, notes: edit.after, hasPendingNotes: true });
    }
  }
  return [...rides.values()].sort((first, second) => second.startedAt - first.startedAt);
}

/** Returns what the unsynced rides and deletions of `year` will add to the server's moving time. */
export function getPendingMovingSeconds(
  year: number,
  localRides: readonly LocalRide[],
  edits: readonly RideEdit[],
): number {
  const sumSeconds = (items: readonly Pick<Ride, 'startedAt' | 'movingSeconds'>[]): number =>
    items
      .filter((item) => getBonusYear(item.startedAt) === year)
      .reduce((seconds, item) => seconds + item.movingSeconds, 0);
  return sumSeconds(localRides) - sumSeconds(edits.filter((edit) => edit.kind === 'rideDeletion'));
}
