import { useState } from 'react';

import { useDataScope } from '@/context/data-scope-context';
import {
  filterTournaments,
  isNarrowingFilter,
  type CalendarFilter,
} from '@/domain/calendar-filter';
import { getIsoMonth, getLocalDate } from '@/domain/dates';
import type { Tournament } from '@/domain/tournament';
import { mergeQueryStatus, useCachedQueries, type QueryStatus } from '@/hooks/use-cached-query';
import { getMonthResource, getUpcomingResources } from '@/services/tournaments/calendar-resources';

import { useFollowedTournamentIds } from './use-followed-tournament-ids';

const FIRST_PERIOD_COUNT = 2;
/** With fewer tournaments the list may not scroll, and so would never ask for more. */
const MIN_FIRST_TOURNAMENT_COUNT = 8;

export interface CalendarQuery extends QueryStatus {
  /** What passes the filter in the periods that are loaded so far, in calendar order. */
  tournaments: Tournament[];
  /** A period is still loading, or has failed to load. */
  isIncomplete: boolean;
  loadLaterMonths(): void;
}

/** Loads the month of `filter`, or else the next two months and the later ones on demand. */
export function useCalendar(filter: CalendarFilter, nowMs: number): CalendarQuery {
  const scope = useDataScope();
  const followedIds = useFollowedTournamentIds();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const today = getLocalDate(nowMs);
  const isShown = ({ endDate }: Tournament): boolean => filter.month !== null || endDate >= today;

  const resources =
    filter.month === null
      ? getUpcomingResources(scope, getIsoMonth(today))
      : [getMonthResource(scope, filter.month)];
  const firstPeriods = useCachedQueries(resources.slice(0, FIRST_PERIOD_COUNT));
  const isSparse =
    firstPeriods.every(({ data }) => data !== undefined) &&
    firstPeriods.flatMap(({ data = [] }) => data.filter(isShown)).length <
      MIN_FIRST_TOURNAMENT_COUNT;
  const needsLaterPeriods = hasReachedEnd || isSparse || isNarrowingFilter(filter);
  const laterPeriods = useCachedQueries(
    needsLaterPeriods ? resources.slice(FIRST_PERIOD_COUNT) : [],
  );

  const periods = [...firstPeriods, ...laterPeriods];
  const missingIndex = periods.findIndex(({ data }) => data === undefined);
  const loadedPeriods = missingIndex === -1 ? periods : periods.slice(0, missingIndex);
  const listings = loadedPeriods.flatMap(({ data = [] }) => data.filter(isShown));
  // A tournament that spans a month's end is in both periods.
  const tournaments = [...new Map(listings.map((listing) => [listing.id, listing])).values()];

  return {
    ...mergeQueryStatus(periods),
    tournaments: filterTournaments(tournaments, filter, followedIds, nowMs),
    isIncomplete: missingIndex !== -1,
    loadLaterMonths: () => {
      if (filter.month === null && missingIndex === -1) setHasReachedEnd(true);
    },
  };
}
