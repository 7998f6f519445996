import { useQuery } from '@tanstack/react-query';

import { useDataScope } from '@/context/data-scope-context';
import { useAppServices } from '@/context/services-context';
import { MINUTE_MS, SECOND_MS } from '@/domain/dates';
import type { DocumentListItem } from '@/domain/documents/stored-document';
import { useIsOnline } from '@/hooks/use-is-online';

const MAX_POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Asks for missing page text on foreground and reconnect, and with backoff while it is pending. */
export function usePageTextSync(items: DocumentListItem[]): void {
  const { searchIndexes } = useAppServices().documents;
  const { backend } = useDataScope();
  const isOnline = useIsOnline();
  // The server keeps only the text of the current version.
  const incomplete = items
    .flatMap(({ stored, hasUpdate }) => (stored && !hasUpdate ? [stored] : []))
    .filter(({ textStatus }) => textStatus === 'pending' || textStatus === 'failed');
  const isPending = incomplete.some(({ textStatus }) => textStatus === 'pending');

  useQuery({
    queryKey: ['page-text-sync', ...incomplete.map(({ fileStem }) => fileStem)],
    queryFn: () =>
      Promise.all(incomplete.map((stored) => searchIndexes.fetchIndex(stored, backend))),
    enabled: isOnline && incomplete.length > 0,
    refetchInterval: ({ state }) =>
      isPending && Math.min(SECOND_MS * 2 ** state.dataUpdateCount, MAX_POLL_INTERVAL_MS),
  });
}
