import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { formatIsoDate, type IsoDate } from '@/domain/dates';

// The seed runs in Node only. The timezone plugin gives wrong results on Hermes.
dayjs.extend(utc);
dayjs.extend(timezone);

const SATURDAY = 6;

/** Returns the instant of `time` (`HH:mm`) on `date` in Germany, in epoch milliseconds. */
export function getGermanInstant(date: IsoDate, time: string): number {
  return dayjs.tz(`${date} ${time}`, 'Europe/Berlin').valueOf();
}

/** Returns the first Saturday on or after `date`. */
export function getNextSaturday(date: IsoDate): IsoDate {
  return formatIsoDate(dayjs(date).day(SATURDAY));
}

export function subtractMonths(date: IsoDate, monthCount: number): IsoDate {
  return formatIsoDate(dayjs(date).subtract(monthCount, 'month'));
}
