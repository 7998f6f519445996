import { useEffect } from 'react';

import { useMemberServices } from '@/context/services-context';
import type { HorseProfile } from '@/domain/horse-profile';
import type { CachedQuery } from '@/hooks/use-cached-query';
import { refreshHorse } from '@/services/animals/horses-resource';

import { useHorses } from './use-horses';

/** The data is `null` if the member neither owns nor rides the horse. */
export function useHorse(horseId: string | null): CachedQuery<HorseProfile | null> {
  const query = useHorses();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === horseId) ?? null) };
}

/** Refetches the horse when an edit form opens, so that the edit starts from the server's copy. */
export function useRefetchHorseOnMount(horseId: string): void {
  const services = useMemberServices();
  useEffect(() => void refreshHorse(services, horseId), [services, horseId]);
}
