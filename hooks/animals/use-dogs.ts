import { useMemberServices } from '@/context/services-context';
import type { Dog } from '@/domain/animals';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { getDogsResource } from '@/services/animals/dogs-resource';

export function useDogs(): CachedQuery<Dog[]> {
  return useCachedQuery(getDogsResource(useMemberServices()));
}
