import dayjs, { type Dayjs } from 'dayjs';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type IsoDate = string;

/** A calendar month as `YYYY-MM`. */
export type IsoMonth = string;

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatIsoDate(date: Dayjs): IsoDate {
  return date.format('YYYY-MM-DD');
}

/** Returns the calendar date of `instantMs` in the device's time zone. */
export function getLocalDate(instantMs: number): IsoDate {
  return formatIsoDate(dayjs(instantMs));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(dayjs(date).add(dayCount, 'day'));
}

/** Returns the number of calendar days from `startDate` to `endDate`; negative if it is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  // Date-only strings parse as UTC, so daylight saving time does not affect the difference.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Avoids dayjs, because the calendar calls this for hundreds of rows on each keystroke. */
export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = getYear(month) * 12 + Number(month.slice(5, 7)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}
