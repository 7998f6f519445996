import { useMemberServices } from '@/context/services-context';
import type { Achievement } from '@/domain/awards';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { getAchievementsResource } from '@/services/profile/award-resources';

/** Returns the member's achievements, newest first: all of them, or those with `horseId`. */
export function useAchievements(horseId?: string): CachedQuery<Achievement[]> {
  const query = useCachedQuery(getAchievementsResource(useMemberServices()));
  if (horseId === undefined) return query;
  return { ...query, data: query.data?.filter((achievement) => achievement.horseId === horseId) };
}
