import { useEffect, useEffectEvent } from 'react';

import { useDataScope } from '@/context/data-scope-context';
import type { Resource } from '@/services/query-cache';

/** Refetches `resource` when the screen opens, whatever the cached copy's age. */
export function useRefetchOnMount<Data>(resource: Resource<Data>): void {
  const { cache } = useDataScope();
  const refetch = useEffectEvent(() => void cache.refreshData(resource));
  const resourceKey = resource.key.join('/');
  useEffect(() => refetch(), [resourceKey]);
}
