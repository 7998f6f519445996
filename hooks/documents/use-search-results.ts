import { useMemo } from 'react';

import type { AssociationDocument } from '@/domain/documents/document';
import { findMatchingPages, type PageMatch } from '@/domain/documents/search';
import type { DocumentListItem } from '@/domain/documents/stored-document';

import { useSearchIndexes } from './use-search-indexes';

export interface SearchResult extends PageMatch {
  document: AssociationDocument;
  query: string;
}

/** Searches those of `items` that are stored with their text. */
export function useSearchResults(
  items: DocumentListItem[],
  query: string,
): { results: SearchResult[]; isLoading: boolean } {
  const searchable = useMemo(
    () => items.flatMap(({ stored }) => (stored?.textStatus === 'ready' ? [stored] : [])),
    [items],
  );
  const indexes = useSearchIndexes(searchable);
  const results = useMemo(
    () =>
      searchable.flatMap(({ document }, documentIndex) =>
        findMatchingPages(indexes[documentIndex] ?? [], query).map((match) => ({
          ...match,
          document,
          query,
        })),
      ),
    [searchable, indexes, query],
  );
  return { results, isLoading: indexes.includes(undefined) };
}
