import { useMemberServices } from '@/context/services-context';
import { getBonusYear } from '@/domain/rides/bonus-year';
import { getPendingMovingSeconds } from '@/domain/rides/history';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { useNow } from '@/hooks/use-now';
import { getMovingSecondsResource } from '@/services/rides/ride-resources';

import { useLocalRideData } from './use-local-ride-data';

/** Returns this year's moving time in seconds, local rides included. It loads no ride. */
export function useYearRideTime(): CachedQuery<number> {
  const year = getBonusYear(useNow());
  const query = useCachedQuery(getMovingSecondsResource(useMemberServices(), year));
  const { localRides, edits } = useLocalRideData();
  if (query.data === undefined) return query;
  const seconds = query.data + getPendingMovingSeconds(year, localRides, edits);
  return { ...query, data: Math.max(0, seconds) };
}
