import type { TournamentEntry } from '@/domain/entry-list';
import type { Tournament } from '@/domain/tournament';

export const NOW_MS = Date.parse('2027-04-01T10:00:00Z');

/** Returns a tournament that is open for entry at `NOW_MS`. */
export function buildTournament(id: string, overrides: Partial<Tournament> = {}): Tournament {
  return {
    id,
    name: 'Spring Classic',
    regionId: 'rheinland',
    venueCity: 'Bitz',
    startDate: '2027-04-24',
    endDate: '2027-04-25',
    entryOpensAt: Date.parse('2027-03-01T00:00:00Z'),
    entryDeadline: Date.parse('2027-04-10T22:00:00Z'),
    status: 'open',
    ...overrides,
  };
}

export function buildEntry(id: string, overrides: Partial<TournamentEntry> = {}): TournamentEntry {
  const tournament = overrides.tournament ?? buildTournament('spring');
  return {
    id,
    memberId: 'member',
    horseId: 'whiskey',
    tournament,
    tournamentId: tournament.id,
    classIds: ['trail'],
    classes: [{ id: 'trail', code: 'TH', name: 'Trail', feeCents: 2500 }],
    totalCents: 2500,
    status: 'confirmed',
    submittedAt: NOW_MS,
    reason: null,
    reasonClassId: null,
    ...overrides,
  };
}
