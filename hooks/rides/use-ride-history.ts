import { useMemberServices } from '@/context/services-context';
import { getYear, type IsoMonth } from '@/domain/dates';
import { getBonusMonth, getBonusYear } from '@/domain/rides/bonus-year';
import {
  getElapsedMonths,
  getHistoryYears,
  mergeHistory,
  type HistoryRide,
} from '@/domain/rides/history';
import {
  mergeQueryStatus,
  useCachedQueries,
  useCachedQuery,
  type CachedQuery,
} from '@/hooks/use-cached-query';
import { useNow } from '@/hooks/use-now';
import { getFirstRideStartResource, getMonthRidesResource } from '@/services/rides/ride-resources';

import { useLocalRideData } from './use-local-ride-data';

export interface RideHistory extends CachedQuery<HistoryRide[]> {
  /** False while a month of the year is not on the phone. */
  isComplete: boolean;
  /** The years that the member can choose, newest first. */
  years: number[];
}

export function useCurrentBonusMonth(): IsoMonth {
  return getBonusMonth(useNow());
}

/** Returns the rides of `year`, newest first, once at least one of them is known. */
export function useRideHistory(year: number, currentMonth: IsoMonth): RideHistory {
  const services = useMemberServices();
  const { localRides, edits } = useLocalRideData();
  const firstStart = useCachedQuery(getFirstRideStartResource(services));
  const months = useCachedQueries(
    getElapsedMonths(year, currentMonth).map((month) => getMonthRidesResource(services, month)),
  );
  const rides = mergeHistory(
    months.flatMap((month) => month.data ?? []),
    localRides.filter((ride) => getBonusYear(ride.startedAt) === year),
    edits,
  );
  const isComplete = months.every((month) => month.data !== undefined);
  const startTimesMs = [firstStart.data ?? [], localRides.map((ride) => ride.startedAt)].flat();

  return {
    ...mergeQueryStatus([...months, firstStart]),
    data: isComplete || rides.length > 0 ? rides : undefined,
    isComplete,
    years: getHistoryYears(startTimesMs, getYear(currentMonth)),
  };
}

/** `data` is `null` if `month` has no ride with `rideId`. */
export function useHistoryRide(rideId: string, month: IsoMonth): CachedQuery<HistoryRide | null> {
  const { isLoaded, localRides, edits } = useLocalRideData();
  const query = useCachedQuery(getMonthRidesResource(useMemberServices(), month));
  const ride = mergeHistory(query.data ?? [], localRides, edits).find(({ id }) => id === rideId);
  return { ...query, data: ride ?? (isLoaded && query.data ? null : undefined) };
}
