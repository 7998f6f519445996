import { useHorses } from '@/hooks/animals/use-horses';
import { useEntries } from '@/hooks/entries/use-entries';
import { useYearRideTime } from '@/hooks/rides/use-year-ride-time';
import { mergeQueryStatus, type QueryStatus } from '@/hooks/use-cached-query';
import { useMember } from '@/hooks/use-member';

import { useAchievements } from './use-achievements';
import { useBadges } from './use-badges';

/** Returns the freshness of the profile's records. Its `refetch` also covers the banners' data. */
export function useProfileStatus(): QueryStatus {
  const records = mergeQueryStatus([useMember(), useAchievements(), useBadges()]);
  const { refetch } = mergeQueryStatus([records, useHorses(), useEntries(), useYearRideTime()]);
  return { ...records, refetch };
}
