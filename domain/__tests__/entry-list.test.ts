import type { Achievement } from '@/domain/awards';
import {
  getEnteredClassIds,
  getEnteredTournamentIds,
  getEntryPlacings,
  getEntryRows,
  mergeEntries,
} from '@/domain/entry-list';

import { buildEntry, buildTournament } from './tournament-builders';

describe('getEntryRows', () => {
  function getRowLabels(dates: string[]): string[] {
    const entries = dates.map((date) =>
      buildEntry(date, { tournament: buildTournament(date, { startDate: date, endDate: date }) }),
    );
    return getEntryRows(entries, '2027-04-01').map(
      ({ entry, group, year }) => entry?.id ?? `${group} ${year}`,
    );
  }

  it('lists upcoming entries soonest first, from the last day of their tournament', () => {
    expect(getRowLabels(['2028-01-08', '2027-04-01'])).toEqual([
      'upcoming null',
      '2027-04-01',
      '2028-01-08',
    ]);
  });

  it('lists past entries latest first, by year', () => {
    expect(getRowLabels(['2026-09-05', '2027-03-31', '2027-01-09'])).toEqual([
      'past 2027',
      '2027-03-31',
      '2027-01-09',
      'past 2026',
      '2026-09-05',
    ]);
  });
});

describe('entered marks', () => {
  it.each(['withdrawn', 'rejected'] as const)('ignores a %s entry', (status) => {
    expect(getEnteredTournamentIds([buildEntry('entry', { status })]).size).toBe(0);
  });

  it('marks only the classes of the same horse', () => {
    const entries = [
      buildEntry('own'),
      buildEntry('other', { horseId: 'sage', classIds: ['reining'] }),
    ];

    expect(getEnteredClassIds(entries, 'spring', 'whiskey')).toEqual(['trail']);
  });
});

describe('mergeEntries', () => {
  it('replaces an entry that has the same id', () => {
    const withdrawn = buildEntry('entry', { status: 'withdrawn' });

    expect(mergeEntries([buildEntry('entry')], [withdrawn])).toEqual([withdrawn]);
  });
});

describe('getEntryPlacings', () => {
  const placing: Achievement = {
    id: 'placing',
    horseId: 'whiskey',
    tournamentId: 'spring',
    className: 'LK 3 A RN Reining',
    placing: 2,
    points: 6,
    date: '2027-04-24',
  };
  const trailEntry = buildEntry('trail');
  const reiningEntry = buildEntry('reining', {
    classes: [{ id: 'reining', code: 'RN', name: 'Reining', feeCents: 3000 }],
  });

  it('gives a placing to the one entry that has its class', () => {
    const entries = [trailEntry, reiningEntry];

    expect(entries.map((entry) => getEntryPlacings(entry, entries, [placing]))).toEqual([
      [],
      [placing],
    ]);
  });

  it('falls back to the horse when the office has named the class differently', () => {
    expect(getEntryPlacings(trailEntry, [trailEntry], [placing])).toEqual([placing]);
  });

  it('ignores the placings of another horse', () => {
    const otherPlacing = { ...placing, horseId: 'sage' };

    expect(getEntryPlacings(reiningEntry, [reiningEntry], [otherPlacing])).toEqual([]);
  });
});
