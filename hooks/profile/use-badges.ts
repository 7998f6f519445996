import { useMemberServices } from '@/context/services-context';
import type { Badge } from '@/domain/awards';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { getBadgesResource } from '@/services/profile/award-resources';

export function useBadges(): CachedQuery<Badge[]> {
  return useCachedQuery(getBadgesResource(useMemberServices()));
}
