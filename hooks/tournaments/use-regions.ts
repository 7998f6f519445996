import { useDataScope } from '@/context/data-scope-context';
import type { Region } from '@/domain/tournament';
import { useCachedQuery } from '@/hooks/use-cached-query';
import { getRegionsResource } from '@/services/tournaments/calendar-resources';

/** Returns the regions by name. A screen shows its tournaments without waiting for them. */
export function useRegions(): Region[] {
  return useCachedQuery(getRegionsResource(useDataScope())).data ?? [];
}

export function getRegionName(regions: readonly Region[], id: string | null): string | undefined {
  return regions.find((region) => region.id === id)?.name;
}
