import dayjs from 'dayjs';
import 'dayjs/locale/de';

import type { IsoDate } from '@/domain/dates';
import type { AppLanguage } from '@/types/messages';

const ENGLISH_PATTERNS = {
  day: 'D',
  dayMonth: 'D MMM',
  date: 'D MMM YYYY',
  weekdayDayMonth: 'ddd D MMM',
  longWeekdayDayMonth: 'dddd, D MMMM',
  longDate: 'D MMMM YYYY',
  shortMonth: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM YYYY',
  shortWeekday: 'dd',
  time: 'HH:mm',
  dayMonthTime: 'D MMM, HH:mm',
  dateTime: 'D MMM YYYY, HH:mm',
};
export type DateStyle = keyof typeof ENGLISH_PATTERNS;

const DATE_PATTERNS: Record<AppLanguage, Record<DateStyle, string>> = {
  en: ENGLISH_PATTERNS,
  de: {
    ...ENGLISH_PATTERNS,
    day: 'D.',
    dayMonth: 'D. MMM',
    date: 'D. MMM YYYY',
    weekdayDayMonth: 'dd, D. MMM',
    longWeekdayDayMonth: 'dddd, D. MMMM',
    longDate: 'D. MMMM YYYY',
    dayMonthTime: 'D. MMM, HH:mm',
    dateTime: 'D. MMM YYYY, HH:mm',
  },
};

export interface Formatters {
  language: AppLanguage;
  /** Formats a calendar date or month as it is, and epoch milliseconds in the phone's time zone. */
  formatDate(value: IsoDate | number, style?: DateStyle): string;
  /** Returns `17–18 Apr`, or `30 Apr – 2 May` across a month's end. */
  formatDateRange(startDate: IsoDate, endDate: IsoDate, style?: 'dayMonth' | 'date'): string;
  /** Omits the cents of a whole amount. */
  formatEuros(cents: number): string;
  /** Shows up to two decimals, or exactly `fractionDigits`. */
  formatNumber(value: number, fractionDigits?: 0 | 1): string;
}

function createFormatters(language: AppLanguage): Formatters {
  const createNumberFormat = (minimum: number, maximum: number, euros = false): Intl.NumberFormat =>
    new Intl.NumberFormat(language, {
      minimumFractionDigits: minimum,
      maximumFractionDigits: maximum,
      ...(euros && { style: 'currency', currency: 'EUR' }),
    });
  const wholeEuros = createNumberFormat(0, 0, true);
  const exactEuros = createNumberFormat(2, 2, true);
  const anyNumber = createNumberFormat(0, 2);
  const fixedNumbers = [createNumberFormat(0, 0), createNumberFormat(1, 1)] as const;

  const formatDate: Formatters['formatDate'] = (value, style = 'date') =>
    dayjs(value).locale(language).format(DATE_PATTERNS[language][style]);

  return {
    language,
    formatDate,
    formatDateRange(startDate, endDate, style = 'dayMonth') {
      const end = formatDate(endDate, style);
      if (startDate === endDate) return end;
      if (dayjs(startDate).isSame(endDate, 'month'))
        return `${formatDate(startDate, 'day')}–${end}`;
      const isSameYear = dayjs(startDate).isSame(endDate, 'year');
      return `${formatDate(startDate, isSameYear ? 'dayMonth' : style)} – ${end}`;
    },
    formatEuros: (cents) => (cents % 100 === 0 ? wholeEuros : exactEuros).format(cents / 100),
    formatNumber: (value, fractionDigits) =>
      (fractionDigits === undefined ? anyNumber : fixedNumbers[fractionDigits]).format(value),
  };
}

const formattersByLanguage: Partial<Record<AppLanguage, Formatters>> = {};

/** Memoized, because creating an `Intl.NumberFormat` is slow on a phone. */
export function getFormatters(language: AppLanguage): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}
