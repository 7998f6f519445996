import { compareTournaments, getMonthRange, getMonthWeeks } from '@/domain/calendar';
import {
  EMPTY_CALENDAR_FILTER,
  filterTournaments,
  getCalendarRows,
  type CalendarFilter,
} from '@/domain/calendar-filter';
import type { Tournament } from '@/domain/tournament';

import { buildTournament, NOW_MS } from './tournament-builders';

describe('month grid', () => {
  it('starts its weeks on Monday', () => {
    expect(getMonthWeeks('2027-08')[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  });

  it.each([
    ['2027-02', 4],
    ['2027-04', 5],
    ['2027-08', 6],
  ])('gives %s %i weeks', (month, weekCount) => {
    expect(getMonthWeeks(month)).toHaveLength(weekCount);
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('compareTournaments', () => {
  it('orders by start date and then by name', () => {
    const tournaments = [
      buildTournament('third', { name: 'Zug Cup' }),
      buildTournament('second', { name: 'Alb Cup' }),
      buildTournament('first', { startDate: '2027-04-23' }),
    ].sort(compareTournaments);

    expect(tournaments.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
  });
});

describe('filterTournaments', () => {
  const tournaments = [
    buildTournament('masters', { name: 'Münsterland Masters', regionId: 'westfalen' }),
    buildTournament('north', { venueCity: 'Bad Segeberg', entryDeadline: NOW_MS }),
    buildTournament('hessen', { venueCity: 'Gießen', status: 'cancelled' }),
  ];

  function getMatchingIds(filter: Partial<CalendarFilter>): string[] {
    const fullFilter = { ...EMPTY_CALENDAR_FILTER, ...filter };
    return filterTournaments(tournaments, fullFilter, ['north'], NOW_MS).map(({ id }) => id);
  }

  it('keeps only the chosen region', () => {
    expect(getMatchingIds({ regionId: 'westfalen' })).toEqual(['masters']);
  });

  it('does not count a passed deadline or a cancellation as open', () => {
    expect(getMatchingIds({ isOpenOnly: true })).toEqual(['masters']);
  });

  it('keeps only followed tournaments', () => {
    expect(getMatchingIds({ isFollowedOnly: true })).toEqual(['north']);
  });

  it('requires every filter to match', () => {
    expect(getMatchingIds({ isFollowedOnly: true, regionId: 'westfalen' })).toEqual([]);
  });

  it.each([
    ['MUNSTERLAND', ['masters']],
    ['  badsegeberg ', ['north']],
    ['giessen', ['hessen']],
    ['bitz masters', ['masters']],
    ['.*', []],
    ['  ', ['masters', 'north', 'hessen']],
  ])('searches names and cities for "%s"', (searchText, expectedIds) => {
    expect(getMatchingIds({ searchText })).toEqual(expectedIds);
  });
});

describe('getCalendarRows', () => {
  const trophy = buildTournament('trophy', { startDate: '2027-04-30', endDate: '2027-05-02' });
  const noSelection = { month: null, date: null };

  function getRowLabels(
    tournament: Tournament,
    selection: Parameters<typeof getCalendarRows>[1],
    today = '2027-04-01',
  ): string[] {
    const rows = getCalendarRows([tournament], selection, today);
    return rows.map((row) => row.tournament?.id ?? row.period);
  }

  it('lists a tournament under each month that it touches', () => {
    expect(getRowLabels(trophy, noSelection)).toEqual(['2027-04', 'trophy', '2027-05', 'trophy']);
  });

  it('lists a running tournament under no past month', () => {
    expect(getRowLabels(trophy, noSelection, '2027-05-01')).toEqual(['2027-05', 'trophy']);
  });

  it('shows only the selected month', () => {
    expect(getRowLabels(trophy, { month: '2027-04', date: null })).toEqual(['2027-04', 'trophy']);
  });

  it.each(['2027-04-30', '2027-05-01', '2027-05-02'])('lists it on its day %s', (date) => {
    expect(getRowLabels(trophy, { month: null, date })).toEqual([date, 'trophy']);
  });

  it('has no rows for the day after its end', () => {
    expect(getRowLabels(trophy, { month: null, date: '2027-05-03' })).toEqual([]);
  });

  it('lists a mistyped end year under twelve months at most', () => {
    expect(getRowLabels({ ...trophy, endDate: '2207-05-02' }, noSelection)).toHaveLength(24);
  });
});
