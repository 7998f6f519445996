import { useMemberServices } from '@/context/services-context';
import type { Achievement } from '@/domain/awards';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { getAchievementsResource } from '@/services/profile/award-resources';

export function useAchievements(): CachedQuery<Achievement[]> {
  return useCachedQuery(getAchievementsResource(useMemberServices()));
}
