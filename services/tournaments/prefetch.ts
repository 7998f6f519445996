import { CancelledError } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { DAY_MS, getIsoMonth, getLocalDate } from '@/domain/dates';
import { getEntryWindowState } from '@/domain/entry-rules';
import { tournamentSchema } from '@/domain/tournament';
import type { DataScope } from '@/services/data-scope';
import { removeAnsweredDrafts } from '@/services/entries/answered-drafts';
import {
  getAllEntriesResource,
  getRecentEntriesResource,
} from '@/services/entries/entry-resources';
import type { MemberServices } from '@/services/member-services';
import type { QueryCache, Resource } from '@/services/query-cache';
import { RemoteError } from '@/services/remote-error';
import { logWarning } from '@/utils/logger';

import { getRegionsResource, getUpcomingResources } from './calendar-resources';
import { getClassListResource, getTournamentResource, isValidId } from './tournament-resources';

const MAX_PARALLEL_REQUESTS = 3;

/** Rejects at the first failure and drops the rest, so that a dead network gets few requests. */
async function fetchStaleResources<Data>(
  cache: QueryCache,
  resources: readonly Resource<Data>[],
): Promise<Data[]> {
  const limit = pLimit(MAX_PARALLEL_REQUESTS);
  try {
    return await Promise.all(
      resources.map((resource) =>
        limit(() => cache.getFreshData({ ...resource, freshMs: DAY_MS })),
      ),
    );
  } finally {
    limit.clearQueue();
  }
}

async function fetchOfflineData(services: MemberServices, nowMs: number): Promise<void> {
  const { cache } = services;
  const today = getLocalDate(nowMs);
  const { entries } = await cache.getFreshData(getRecentEntriesResource(services, today));
  await fetchStaleResources(cache, [getRegionsResource(services)]);
  const periods = await fetchStaleResources(
    cache,
    getUpcomingResources(services, getIsoMonth(today)),
  );
  const history = await fetchStaleResources(cache, [getAllEntriesResource(services)]);
  await removeAnsweredDrafts(services, [...entries, ...history.flat()]);

  const openIds = periods
    .flat()
    .filter((tournament) => getEntryWindowState(tournament, nowMs) === 'open')
    .map(({ id }) => id);
  const classListIds = new Set([...entries.map(({ tournamentId }) => tournamentId), ...openIds]);
  await fetchStaleResources(
    cache,
    [...classListIds].map((id) => getClassListResource(services, id)),
  );
}

/** Stores what the Tournaments tab needs offline. Never rejects: the next trigger continues. */
export async function prefetchTournamentData(
  services: MemberServices,
  nowMs: number,
): Promise<void> {
  await fetchOfflineData(services, nowMs).catch(logUnexpectedFailure);
}

/** A long career has hundreds of tournaments, so they are read in batches, not one by one. */
async function fetchUnstoredTournaments(scope: DataScope, ids: readonly string[]): Promise<void> {
  const { backend, cache } = scope;
  const resources = await cache.selectUnstored(
    [...new Set(ids)].filter(isValidId).map((id) => ({ ...getTournamentResource(scope, id), id })),
  );
  const unstoredIds = resources.map(({ id }) => id);
  const tournaments = await backend.getRecordsByIds('tournaments', tournamentSchema, unstoredIds);
  for (const resource of resources) {
    const tournament = tournaments.find(({ id }) => id === resource.id) ?? null;
    await cache.storeData(resource, tournament);
  }
}

/** Stores the tournaments of `ids` that have no cache entry yet. Never rejects. */
export async function prefetchTournamentsByIds(
  scope: DataScope,
  ids: readonly string[],
): Promise<void> {
  await fetchUnstoredTournaments(scope, ids).catch(logUnexpectedFailure);
}

/** A failed or cancelled read is expected, and shows in its query's state. */
function logUnexpectedFailure(error: unknown): void {
  if (error instanceof RemoteError || error instanceof CancelledError) return;
  logWarning('Could not prefetch the tournament data.', error);
}
