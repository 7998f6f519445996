import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/dates';
import type { TimeRange } from '@/domain/rides/track';
import { useFormatters } from '@/hooks/use-formatters';

export const METRES_PER_KM = 1_000;
export const KMH_PER_MPS = 3.6;

export interface Measurement {
  value: string;
  unit: string;
}

export interface RideFormatters {
  measureDistance(distanceM: number): Measurement;
  measureSpeed(speedMps: number): Measurement;
  /** Returns `48 min` or `1:24 h`, which fit into a figure. */
  measureDuration(seconds: number): Measurement;
  formatDistance(distanceM: number): string;
  /** Returns `48 min` or `1 h 24 min`. */
  formatDuration(seconds: number): string;
  /** Returns `12:36` or `1:12:36`. */
  formatStopwatch(seconds: number): string;
  /** Names the day of an end that is not on the day of the start. */
  formatTimeRange(range: TimeRange): string;
}

export function splitDuration(seconds: number): { hours: number; minutes: number } {
  return { hours: Math.floor(seconds / 3_600), minutes: Math.floor(seconds / 60) % 60 };
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function useRideFormatters(): RideFormatters {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatters();
  const hoursUnit = t('rides.units.hours');
  const minutesUnit = t('rides.units.minutes');
  const measureDistance = (distanceM: number): Measurement => ({
    value: formatNumber(distanceM / METRES_PER_KM, 1),
    unit: t('rides.units.kilometres'),
  });

  return {
    measureDistance,
    measureSpeed: (speedMps) => ({
      value: formatNumber(speedMps * KMH_PER_MPS, 1),
      unit: t('rides.units.speed'),
    }),
    measureDuration(seconds) {
      const { hours, minutes } = splitDuration(seconds);
      if (hours === 0) return { value: String(minutes), unit: minutesUnit };
      return { value: `${hours}:${padDigits(minutes)}`, unit: hoursUnit };
    },
    formatDistance(distanceM) {
      const { value, unit } = measureDistance(distanceM);
      return `${value} ${unit}`;
    },
    formatDuration(seconds) {
      const { hours, minutes } = splitDuration(seconds);
      if (hours === 0) return `${minutes} ${minutesUnit}`;
      return `${hours} ${hoursUnit} ${padDigits(minutes)} ${minutesUnit}`;
    },
    formatStopwatch(seconds) {
      const { hours, minutes } = splitDuration(seconds);
      const minutesAndSeconds = `${padDigits(minutes)}:${padDigits(Math.floor(seconds) % 60)}`;
      return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
    },
    formatTimeRange({ startedAt, endedAt }) {
      const start = formatDate(startedAt, 'time');
      return getLocalDate(startedAt) === getLocalDate(endedAt)
        ? `${start}–${formatDate(endedAt, 'time')}`
        : `${start} – ${formatDate(endedAt, 'dayMonthTime')}`;
    },
  };
}
