import { useMemberServices } from '@/context/services-context';
import { getUpcomingEntries, mergeEntries, type TournamentEntry } from '@/domain/entry-list';
import {
  mergeQueryStatus,
  useCachedQueries,
  useCachedQuery,
  type CachedQuery,
} from '@/hooks/use-cached-query';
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

interface AllEntriesQuery extends CachedQuery<TournamentEntry[]> {
  /** The history was asked for, and is still loading or has failed to load. */
  isIncomplete: boolean;
}

/**
 * Returns the member's entries, unordered. The history is too large for the first screen; without
 * it, the entries for tournaments that ended more than two weeks ago are missing.
 */
export function useAllEntries({ includesHistory = true } = {}): AllEntriesQuery {
  const services = useMemberServices();
  const recent = useCachedQuery(getRecentEntriesResource(services, useToday()));
  const [history] = useCachedQueries(includesHistory ? [getAllEntriesResource(services)] : []);
  const recentEntries = recent.data?.entries;
  if (!history) return { ...recent, data: recentEntries, isIncomplete: false };

  const status = { ...mergeQueryStatus([recent, history]), isIncomplete: !history.data };
  if (!history.data) return { ...status, data: recentEntries };
  const isRecentNewer = (recent.updatedAtMs ?? 0) >= (history.updatedAtMs ?? 0);
  const overrides = isRecentNewer ? (recentEntries ?? []) : [];
  return { ...status, data: mergeEntries(history.data, overrides) };
}
