import dayjs from 'dayjs';

import { addDays, addMonths, type IsoDate, type IsoMonth } from './dates';
import type { Tournament } from './tournament';

export const DAYS_PER_WEEK = 7;

type DateRange = Pick<Tournament, 'startDate' | 'endDate'>;

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function listMonths(firstMonth: IsoMonth, monthCount: number): IsoMonth[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(firstMonth, index));
}

/** Returns the month's weeks from Monday to Sunday, with `null` for the days of other months. */
export function getMonthWeeks(month: IsoMonth): (IsoDate | null)[][] {
  const firstDay = dayjs(`${month}-01`);
  const leadingDayCount = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const dayCount = firstDay.daysInMonth();
  const weekCount = Math.ceil((leadingDayCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}

export function includesDate({ startDate, endDate }: DateRange, date: IsoDate): boolean {
  return startDate <= date && date <= endDate;
}

/** Orders by start date, then by name. Compares code units: `localeCompare` is slow on Hermes. */
export function compareTournaments(left: Tournament, right: Tournament): number {
  const field = (['startDate', 'name', 'id'] as const).find((key) => left[key] !== right[key]);
  if (!field) return 0;
  return left[field] < right[field] ? -1 : 1;
}
