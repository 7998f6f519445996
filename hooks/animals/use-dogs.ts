import { useMemberServices } from '@/context/services-context';
import type { Dog } from '@/domain/animals';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { getDogsResource } from '@/services/animals/dogs-resource';

export function useDogs(): CachedQuery<Dog[]> {
  return useCachedQuery(getDogsResource(useMemberServices()));
}

/** The data is `null` if the dog is not the member's. */
export function useDog(dogId: string): CachedQuery<Dog | null> {
  const query = useDogs();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === dogId) ?? null) };
}
