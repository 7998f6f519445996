import { useMemberServices } from '@/context/services-context';
import { mergeHorseEdit } from '@/domain/edit-merging';
import type { HorseProfile } from '@/domain/horse-profile';
import { useMergedQuery } from '@/hooks/sync/use-pending-edits';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { getHorsesResource } from '@/services/animals/horses-resource';

/** Returns the member's horses with their vaccinations and medals, pending edits included. */
export function useHorses(): CachedQuery<HorseProfile[]> {
  return useMergedQuery(useCachedQuery(getHorsesResource(useMemberServices())), mergeHorseEdit);
}
