import { useMemberServices } from '@/context/services-context';
import { getUpcomingEntries, mergeEntries, type TournamentEntry } from '@/domain/entry-list';
import { mergeQueryStatus, useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { useToday } from '@/hooks/use-now';
import {
  getAllEntriesResource,
  getRecentEntriesResource,
} from '@/services/entries/entry-resources';

/** Returns the entries of any status whose tournament has not ended, soonest first. */
export function useEntries(): CachedQuery<TournamentEntry[]> {
  const today = useToday();
  const query = useCachedQuery(getRecentEntriesResource(useMemberServices(), today));
  return { ...query, data: query.data && getUpcomingEntries(query.data.entries, today) };
}

/** Also loads the member's whole history, unordered. It is too large for the first screen. */
export function useAllEntries(): CachedQuery<TournamentEntry[]> {
  const services = useMemberServices();
  const recent = useCachedQuery(getRecentEntriesResource(services, useToday()));
  const all = useCachedQuery(getAllEntriesResource(services));
  const recentEntries = recent.data?.entries ?? [];
  const isRecentNewer = (recent.updatedAtMs ?? 0) >= (all.updatedAtMs ?? 0);
  const data = isRecentNewer
    ? recent.data && mergeEntries(all.data ?? [], recentEntries)
    : all.data;
  // Recent entries alone cannot show that the member has none.
  const isComplete = all.data !== undefined || recentEntries.length > 0;
  return { ...mergeQueryStatus([recent, all]), data: isComplete ? data : undefined };
}
