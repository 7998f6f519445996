import { HOUR_MS, type IsoMonth } from '@/domain/dates';

import type { Ride } from './ride';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

export interface RidesSummary {
  rideCount: number;
  distanceM: number;
  movingSeconds: number;
  bonusMinutes: number;
}

export interface YearSummary extends RidesSummary {
  /** Twelve values, January first. */
  bonusMinutesByMonth: number[];
  /** Most bonus minutes first. `horseId` is `null` for rides without a horse. */
  horses: (RidesSummary & { horseId: string | null })[];
}

/** Returns the year of `instantMs` in Europe/Berlin. A ride belongs to the year of its start. */
export function getBonusYear(instantMs: number): number {
  return toBerlinTime(instantMs).getUTCFullYear();
}

/** Returns the month of `instantMs` in Europe/Berlin. */
export function getBonusMonth(instantMs: number): IsoMonth {
  return toBerlinTime(instantMs).toISOString().slice(0, 7);
}

/** Returns the first instant of `year` in Europe/Berlin. */
export function getBonusYearStart(year: number): number {
  return Date.UTC(year, 0) - HOUR_MS;
}

/** Sums up those of `rides` that belong to `year`. */
export function summarizeYear(rides: readonly Ride[], year: number): YearSummary {
  const startMs = getBonusYearStart(year);
  const endMs = getBonusYearStart(year + 1);
  const yearRides = rides.filter(({ startedAt }) => startedAt >= startMs && startedAt < endMs);
  const bonusMinutesByMonth = new Array<number>(12).fill(0);
  const ridesByHorseId = new Map<string | null, Ride[]>();
  for (const ride of yearRides) {
    const monthIndex = toBerlinTime(ride.startedAt).getUTCMonth();
    bonusMinutesByMonth[monthIndex] = (bonusMinutesByMonth[monthIndex] ?? 0) + ride.bonusMinutes;
    const horseRides = ridesByHorseId.get(ride.horseId) ?? [];
    horseRides.push(ride);
    ridesByHorseId.set(ride.horseId, horseRides);
  }
  const horses = [...ridesByHorseId]
    .map(([horseId, horseRides]) => ({ horseId, ...summarizeRides(horseRides) }))
    .sort((first, second) => second.bonusMinutes - first.bonusMinutes);
  return { ...summarizeRides(yearRides), bonusMinutesByMonth, horses };
}

function summarizeRides(rides: readonly Ride[]): RidesSummary {
  const summary = { rideCount: rides.length, distanceM: 0, movingSeconds: 0, bonusMinutes: 0 };
  for (const ride of rides) {
    summary.distanceM += ride.distanceM;
    summary.movingSeconds += ride.movingSeconds;
    summary.bonusMinutes += ride.bonusMinutes;
  }
  return summary;
}

/** Returns a date whose UTC fields show Berlin's clock. Hermes has no reliable time zone data. */
function toBerlinTime(instantMs: number): Date {
  const year = new Date(instantMs).getUTCFullYear();
  const isSummerTime =
    instantMs >= getClockChangeMs(year, MARCH_INDEX) &&
    instantMs < getClockChangeMs(year, OCTOBER_INDEX);
  return new Date(instantMs + (isSummerTime ? 2 : 1) * HOUR_MS);
}

/** The EU changes its clocks at 01:00 UTC on the last Sunday of a month with 31 days. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastWeekday = new Date(Date.UTC(year, monthIndex, 31)).getUTCDay();
  return Date.UTC(year, monthIndex, 31 - lastWeekday, 1);
}
