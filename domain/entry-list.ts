import type { z } from 'zod';

import type { Achievement } from './awards';
import { compareTournaments } from './calendar';
import { getYear, type IsoDate } from './dates';
import { entrySchema } from './entry';
import { isActiveEntry } from './entry-rules';
import { tournamentSchema } from './tournament';

export const tournamentEntrySchema = entrySchema.extend({ tournament: tournamentSchema });
/** An entry with its tournament. */
export type TournamentEntry = z.infer<typeof tournamentEntrySchema>;

/** Orders by tournament, and within one tournament by submission. */
function compareEntries(left: TournamentEntry, right: TournamentEntry): number {
  return (
    compareTournaments(left.tournament, right.tournament) ||
    (left.submittedAt ?? 0) - (right.submittedAt ?? 0)
  );
}

/** Returns the entries whose tournament ends on `today` or later, soonest first. */
export function getUpcomingEntries(
  entries: readonly TournamentEntry[],
  today: IsoDate,
): TournamentEntry[] {
  return entries.filter(({ tournament }) => tournament.endDate >= today).sort(compareEntries);
}

/** Returns the entries whose tournament ended before `today`, latest first. */
function getPastEntries(entries: readonly TournamentEntry[], today: IsoDate): TournamentEntry[] {
  return entries
    .filter(({ tournament }) => tournament.endDate < today)
    .sort((left, right) => compareEntries(right, left));
}

/** Returns each entry once. For an id in both lists, the one in `overrides` wins. */
export function mergeEntries(
  entries: readonly TournamentEntry[],
  overrides: readonly TournamentEntry[],
): TournamentEntry[] {
  return [...new Map([...entries, ...overrides].map((entry) => [entry.id, entry])).values()];
}

export function getEnteredTournamentIds(entries: readonly TournamentEntry[]): Set<string> {
  return new Set(entries.filter(isActiveEntry).map(({ tournamentId }) => tournamentId));
}

export function getEnteredClassIds(
  entries: readonly TournamentEntry[],
  tournamentId: string,
  horseId: string | null,
): string[] {
  return entries
    .filter((entry) => entry.tournamentId === tournamentId && entry.horseId === horseId)
    .filter(isActiveEntry)
    .flatMap(({ classIds }) => classIds);
}

/**
 * Returns the placings that belong to `entry`, best first. An achievement has no entry id, so the
 * class name decides between several entries of one horse.
 */
export function getEntryPlacings(
  entry: TournamentEntry,
  entries: readonly TournamentEntry[],
  achievements: readonly Achievement[],
): Achievement[] {
  const siblings = entries.filter(
    (other) => other.tournamentId === entry.tournamentId && isActiveEntry(other),
  );
  return achievements
    .filter(({ tournamentId }) => tournamentId === entry.tournamentId)
    .filter((achievement) => findPlacedEntry(achievement, siblings)?.id === entry.id)
    .sort((left, right) => left.placing - right.placing);
}

function findPlacedEntry(
  { horseId, className }: Achievement,
  entries: readonly TournamentEntry[],
): TournamentEntry | undefined {
  const candidates = entries.filter((entry) => horseId === null || entry.horseId === horseId);
  const hasClass = ({ classes }: TournamentEntry): boolean =>
    (classes ?? []).some(({ name }) => className.includes(name));
  return candidates.find(hasClass) ?? candidates[0];
}

/** An entry in its group, or, without one, that group's heading. */
export interface EntryListRow {
  group: 'upcoming' | 'past';
  /** Past entries are grouped by the year in which their tournament started. */
  year: number | null;
  entry: TournamentEntry | null;
}

export function getEntryRows(entries: readonly TournamentEntry[], today: IsoDate): EntryListRow[] {
  const entryRows = [
    ...getUpcomingEntries(entries, today).map((entry): EntryListRow => ({
      group: 'upcoming',
      year: null,
      entry,
    })),
    ...getPastEntries(entries, today).map((entry): EntryListRow => ({
      group: 'past',
      year: getYear(entry.tournament.startDate),
      entry,
    })),
  ];
  return entryRows.flatMap((row, index) =>
    entryRows[index - 1]?.year === row.year ? [row] : [{ ...row, entry: null }, row],
  );
}
