import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/context/services-context';
import { MINUTE_MS } from '@/domain/dates';
import type { SearchIndex } from '@/domain/documents/search';
import type { StoredDocument } from '@/domain/documents/stored-document';

function selectIndexes(results: UseQueryResult<SearchIndex>[]): (SearchIndex | undefined)[] {
  return results.map(({ data }) => data);
}

/** Returns each document's index, or `undefined` while it is being read or if there is none. */
export function useSearchIndexes(storedDocuments: StoredDocument[]): (SearchIndex | undefined)[] {
  const { searchIndexes } = useAppServices().documents;
  return useQueries({
    queries: storedDocuments.map((stored) => ({
      queryKey: ['search-index', stored.fileStem],
      queryFn: () => searchIndexes.readIndex(stored),
      enabled: stored.textStatus === 'ready',
      staleTime: Infinity,
      // An index holds megabytes, so it does not stay in memory like other data.
      gcTime: MINUTE_MS,
    })),
    combine: selectIndexes,
  });
}
