import { includesDate } from './calendar';
import { addMonths, getIsoMonth, type IsoDate, type IsoMonth } from './dates';
import { foldText } from './documents/text-folding';
import { getEntryWindowState } from './entry-rules';
import type { Tournament } from './tournament';

/** Bounds the groups of a tournament whose end date has a mistyped year. */
const MAX_MONTHS_PER_TOURNAMENT = 12;

export interface CalendarFilter {
  regionId: string | null;
  /** `null` selects everything upcoming. */
  month: IsoMonth | null;
  isOpenOnly: boolean;
  isFollowedOnly: boolean;
  searchText: string;
}

export const EMPTY_CALENDAR_FILTER: CalendarFilter = {
  regionId: null,
  month: null,
  isOpenOnly: false,
  isFollowedOnly: false,
  searchText: '',
};

/** Returns whether `filter` hides tournaments within the months that it selects. */
export function isNarrowingFilter(filter: CalendarFilter): boolean {
  const { regionId, isOpenOnly, isFollowedOnly, searchText } = filter;
  return regionId !== null || isOpenOnly || isFollowedOnly || searchText.trim() !== '';
}

/** Folding is too slow to repeat for every tournament on each keystroke. */
const searchableTexts = new WeakMap<Tournament, string>();

function getSearchableText(tournament: Tournament): string {
  const text =
    searchableTexts.get(tournament) ??
    `${foldText(tournament.name)} ${foldText(tournament.venueCity)}`;
  searchableTexts.set(tournament, text);
  return text;
}

/** Applies every part of `filter` but `month`. Each search word must be in the name or the city. */
export function filterTournaments(
  tournaments: readonly Tournament[],
  { regionId, isOpenOnly, isFollowedOnly, searchText }: CalendarFilter,
  followedIds: readonly string[],
  nowMs: number,
): Tournament[] {
  const words = searchText.split(/\s+/).map(foldText).filter(Boolean);
  return tournaments.filter(
    (tournament) =>
      (regionId === null || tournament.regionId === regionId) &&
      (!isOpenOnly || getEntryWindowState(tournament, nowMs) === 'open') &&
      (!isFollowedOnly || followedIds.includes(tournament.id)) &&
      words.every((word) => getSearchableText(tournament).includes(word)),
  );
}

function listTouchedMonths({ startDate, endDate }: Tournament, firstMonth: IsoMonth): IsoMonth[] {
  const startMonth = getIsoMonth(startDate);
  let month = startMonth > firstMonth ? startMonth : firstMonth;
  const months = [month];
  while (month < getIsoMonth(endDate) && months.length < MAX_MONTHS_PER_TOURNAMENT) {
    month = addMonths(month, 1);
    months.push(month);
  }
  return months;
}

/** A tournament under the month or day `period`, or, without one, that period's heading. */
export interface CalendarRow {
  period: IsoMonth | IsoDate;
  tournament: Tournament | null;
}

function createGroup(period: string, tournaments: readonly Tournament[]): CalendarRow[] {
  if (tournaments.length === 0) return [];
  return [null, ...tournaments].map((tournament) => ({ period, tournament }));
}

/**
 * Takes ordered `tournaments` and returns the rows of the selected day or month. With no selection,
 * each tournament is listed under every month that it touches, from the month of `today`.
 */
export function getCalendarRows(
  tournaments: readonly Tournament[],
  selection: { month: IsoMonth | null; date: IsoDate | null },
  today: IsoDate,
): CalendarRow[] {
  const { month, date } = selection;
  if (date !== null) {
    return createGroup(
      date,
      tournaments.filter((tournament) => includesDate(tournament, date)),
    );
  }
  if (month !== null) return createGroup(month, tournaments);

  const groups = new Map<IsoMonth, Tournament[]>();
  for (const tournament of tournaments) {
    for (const touchedMonth of listTouchedMonths(tournament, getIsoMonth(today))) {
      const group = groups.get(touchedMonth) ?? [];
      group.push(tournament);
      groups.set(touchedMonth, group);
    }
  }
  return [...groups].flatMap(([period, group]) => createGroup(period, group));
}
