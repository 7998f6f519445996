import { where } from 'firebase/firestore/lite';
import { z } from 'zod';

import { addDays, type IsoDate } from '@/domain/dates';
import { entrySchema, type Entry } from '@/domain/entry';
import { tournamentEntrySchema, type TournamentEntry } from '@/domain/entry-list';
import { tournamentSchema } from '@/domain/tournament';
import type { AccountScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

/** For this long after a tournament's end, the office may still move it to a later date. */
const ARCHIVE_AFTER_DAYS = 14;

const recentEntriesSchema = z.object({
  entries: z.array(tournamentEntrySchema),
  /** Entered tournaments that ended long ago. A refetch does not read them again. */
  archivedTournamentIds: z.array(z.string()),
});
export type RecentEntries = z.infer<typeof recentEntriesSchema>;

function fetchEntries({ backend, account }: AccountScope): Promise<Entry[]> {
  return backend.getRecords('entries', entrySchema, where('memberId', '==', account.memberId));
}

/** Skips an entry whose tournament is missing or malformed. */
async function joinTournaments(
  { backend }: AccountScope,
  entries: readonly Entry[],
): Promise<TournamentEntry[]> {
  const ids = entries.map(({ tournamentId }) => tournamentId);
  const tournaments = await backend.getRecordsByIds('tournaments', tournamentSchema, ids);
  const tournamentsById = new Map(tournaments.map((tournament) => [tournament.id, tournament]));
  return entries.flatMap((entry) => {
    const tournament = tournamentsById.get(entry.tournamentId);
    return tournament ? { ...entry, tournament } : [];
  });
}

/** The entries for upcoming and recently ended tournaments. Its size does not grow with the years. */
export function getRecentEntriesResource(
  scope: AccountScope,
  today: IsoDate,
): Resource<RecentEntries> {
  const key = ['entries', 'recent'];
  return {
    key,
    schema: recentEntriesSchema,
    fetchData: async () => {
      const cached = scope.cache.client.getQueryData<RecentEntries>(key);
      const archivedIds = new Set(cached?.archivedTournamentIds);
      const candidates = (await fetchEntries(scope)).filter(
        ({ tournamentId }) => !archivedIds.has(tournamentId),
      );
      const entries = await joinTournaments(scope, candidates);
      const archiveDate = addDays(today, -ARCHIVE_AFTER_DAYS);
      for (const { tournament } of entries) {
        if (tournament.endDate < archiveDate) archivedIds.add(tournament.id);
      }
      return {
        entries: entries.filter(({ tournamentId }) => !archivedIds.has(tournamentId)),
        archivedTournamentIds: [...archivedIds],
      };
    },
  };
}

export function getAllEntriesResource(scope: AccountScope): Resource<TournamentEntry[]> {
  return {
    key: ['entries', 'all'],
    schema: z.array(tournamentEntrySchema),
    fetchData: async () => joinTournaments(scope, await fetchEntries(scope)),
  };
}
