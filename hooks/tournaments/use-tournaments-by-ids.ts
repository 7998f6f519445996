import { useDataScope } from '@/context/data-scope-context';
import { DAY_MS } from '@/domain/dates';
import type { Tournament } from '@/domain/tournament';
import { useCachedQueries } from '@/hooks/use-cached-query';
import { getTournamentResource } from '@/services/tournaments/tournament-resources';

/**
 * Returns the tournaments of `ids` that are known so far. Each id is one cache entry and one read
 * a day, so callers pass only the ids that they show.
 */
export function useTournamentsByIds(ids: readonly string[]): ReadonlyMap<string, Tournament> {
  const scope = useDataScope();
  const queries = useCachedQueries(
    [...new Set(ids)].map((id) => ({ ...getTournamentResource(scope, id), freshMs: DAY_MS })),
  );
  return new Map(queries.flatMap(({ data }) => (data ? [[data.id, data] as const] : [])));
}
