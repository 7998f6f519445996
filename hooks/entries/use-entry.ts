import type { TournamentEntry } from '@/domain/entry-list';
import type { CachedQuery } from '@/hooks/use-cached-query';

import { useAllEntries } from './use-entries';

/** Loads the history only for an entry that is not a recent one. `null` means that there is none. */
export function useEntry(id: string): CachedQuery<TournamentEntry | null> {
  const recent = useAllEntries({ includesHistory: false });
  const isRecent = recent.data?.some((entry) => entry.id === id);
  const query = useAllEntries({ includesHistory: isRecent === false || recent.error !== null });
  const entry = query.data?.find((candidate) => candidate.id === id);
  const isMissing = query.data !== undefined && !query.isIncomplete;
  return { ...query, data: entry ?? (isMissing ? null : undefined) };
}
