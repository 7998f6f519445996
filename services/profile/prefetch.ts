import { getDogsResource } from '@/services/animals/dogs-resource';
import { getHorsesResource } from '@/services/animals/horses-resource';
import type { MemberServices } from '@/services/member-services';
import { prefetchTournamentsByIds } from '@/services/tournaments/prefetch';

import { getAchievementsResource, getBadgesResource } from './award-resources';

/** An achievement has only its tournament's id, and its row shows the tournament's name. */
async function prefetchAchievements(services: MemberServices): Promise<void> {
  const resource = getAchievementsResource(services);
  await services.cache.prefetchData(resource);
  const achievements = (await services.cache.getCachedData(resource)) ?? [];
  const tournamentIds = achievements.map(({ tournamentId }) => tournamentId);
  await prefetchTournamentsByIds(services, tournamentIds);
}

/** Caches the member's records that are stale or missing, so they open offline. Never rejects. */
export async function prefetchMemberData(services: MemberServices): Promise<void> {
  const { cache } = services;
  await Promise.all([
    cache.prefetchData(getHorsesResource(services)),
    cache.prefetchData(getDogsResource(services)),
    cache.prefetchData(getBadgesResource(services)),
    prefetchAchievements(services),
  ]);
}
