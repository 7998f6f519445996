import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDataScope } from '@/context/data-scope-context';
import type { QueryCache, Resource } from '@/services/query-cache';

export interface QueryStatus {
  /** When the data was read from the server; `null` if there is no data. */
  updatedAtMs: number | null;
  /** The failure of the latest read. Cached data stays available beside it. */
  error: Error | null;
  /** Reads from the server, whatever the data's age. Never rejects. */
  refetch(): Promise<unknown>;
}

export interface CachedQuery<Data> extends QueryStatus {
  data: Data | undefined;
}

function getRestorationOptions<Data>(
  cache: QueryCache,
  resource: Resource<Data>,
): { queryKey: string[]; queryFn: () => Promise<true>; staleTime: 'static' } {
  return {
    queryKey: ['restoration', ...resource.key],
    queryFn: () => cache.restoreEntry(resource),
    staleTime: 'static',
  };
}

function toCachedQuery<Data>(result: UseQueryResult<Data>): CachedQuery<Data> {
  const { data, error, dataUpdatedAt, refetch } = result;
  return { data, error, refetch, updatedAtMs: data === undefined ? null : dataUpdatedAt };
}

function toCachedQueries<Data>(results: UseQueryResult<Data>[]): CachedQuery<Data>[] {
  return results.map(toCachedQuery);
}

/** Returns the stored copy of `resource` at once, and refetches it when it is stale. */
export function useCachedQuery<Data>(resource: Resource<Data>): CachedQuery<Data> {
  const { cache } = useDataScope();
  const restoration = useQuery(getRestorationOptions(cache, resource));
  return toCachedQuery(
    useQuery({ ...cache.getQueryOptions(resource), enabled: restoration.isSuccess }),
  );
}

export function useCachedQueries<Data>(resources: Resource<Data>[]): CachedQuery<Data>[] {
  const { cache } = useDataScope();
  const restorations = useQueries({
    queries: resources.map((resource) => getRestorationOptions(cache, resource)),
  });
  return useQueries({
    queries: resources.map((resource, index) => ({
      ...cache.getQueryOptions(resource),
      enabled: restorations[index]?.isSuccess === true,
    })),
    combine: toCachedQueries<Data>,
  });
}

/** Returns the status of a screen that shows all of `queries`: the oldest time, the first error. */
export function mergeQueryStatus(queries: QueryStatus[]): QueryStatus {
  const updateTimesMs = queries.flatMap((query) => query.updatedAtMs ?? []);
  return {
    updatedAtMs: updateTimesMs.length > 0 ? Math.min(...updateTimesMs) : null,
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
