import { getIsoMonth, type IsoDate } from '@/domain/dates';
import type { Tournament } from '@/domain/tournament';
import type { AccountScope } from '@/services/data-scope';
import {
  getAllEntriesResource,
  getRecentEntriesResource,
} from '@/services/entries/entry-resources';
import type { QueryCache, Resource } from '@/services/query-cache';

import { CALENDAR_KEY, getUpcomingResources } from './calendar-resources';
import { getTournamentResource } from './tournament-resources';

interface CachedList {
  tournaments: Tournament[];
  updatedAtMs: number;
}

function readLoadedLists<Data>(
  cache: QueryCache,
  { key }: Pick<Resource<Data>, 'key'> & Partial<Resource<Data>>,
  getTournaments: (data: Data) => Tournament[],
): CachedList[] {
  return cache.client.getQueriesData<Data>({ queryKey: key }).map(([queryKey, data]) => ({
    tournaments: data === undefined ? [] : getTournaments(data),
    updatedAtMs: cache.client.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
  }));
}

/** Returns whether the tournament has a cache entry in memory afterwards. */
function copyNewestListing(scope: AccountScope, id: string, today: IsoDate): boolean {
  const { cache } = scope;
  const { key } = getTournamentResource(scope, id);
  const lists = [
    ...readLoadedLists<Tournament[]>(cache, { key: [CALENDAR_KEY] }, (tournaments) => tournaments),
    ...readLoadedLists(cache, getRecentEntriesResource(scope, today), ({ entries }) =>
      entries.map(({ tournament }) => tournament),
    ),
    ...readLoadedLists(cache, getAllEntriesResource(scope), (entries) =>
      entries.map(({ tournament }) => tournament),
    ),
  ];
  for (const { tournaments, updatedAtMs } of lists) {
    const listing = tournaments.find((tournament) => tournament.id === id);
    if (listing && updatedAtMs > (cache.client.getQueryState(key)?.dataUpdatedAt ?? 0)) {
      cache.client.setQueryData(key, listing, { updatedAt: updatedAtMs });
    }
  }
  return cache.client.getQueryData(key) !== undefined;
}

/**
 * Fills the tournament's cache entry from the calendar or the entries if they have a newer copy,
 * so that its detail opens at once, and offline, without ever having been read on its own.
 */
export async function restoreListedTournament(
  scope: AccountScope,
  id: string,
  today: IsoDate,
): Promise<void> {
  const { cache } = scope;
  await cache.restoreEntry(getTournamentResource(scope, id));
  if (copyNewestListing(scope, id, today)) return;
  await Promise.all([
    ...getUpcomingResources(scope, getIsoMonth(today)).map((period) => cache.restoreEntry(period)),
    cache.restoreEntry(getRecentEntriesResource(scope, today)),
    cache.restoreEntry(getAllEntriesResource(scope)),
  ]);
  copyNewestListing(scope, id, today);
}
