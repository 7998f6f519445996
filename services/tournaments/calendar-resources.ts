import { where, type QueryConstraint } from 'firebase/firestore/lite';
import { z } from 'zod';

import { compareTournaments, getMonthRange, listMonths } from '@/domain/calendar';
import { addMonths, type IsoMonth } from '@/domain/dates';
import { regionSchema, tournamentSchema, type Region, type Tournament } from '@/domain/tournament';
import type { DataScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

export const CALENDAR_KEY = 'calendar';
const UPCOMING_MONTH_COUNT = 12;

const tournamentsSchema = z.array(tournamentSchema);

async function fetchTournaments(
  { backend }: DataScope,
  ...constraints: QueryConstraint[]
): Promise<Tournament[]> {
  const tournaments = await backend.getRecords('tournaments', tournamentSchema, ...constraints);
  return tournaments.sort(compareTournaments);
}

/** The tournaments that have a day in `month`, in calendar order. */
export function getMonthResource(scope: DataScope, month: IsoMonth): Resource<Tournament[]> {
  return {
    key: [CALENDAR_KEY, month],
    schema: tournamentsSchema,
    fetchData: () => {
      const { startDate, endDate } = getMonthRange(month);
      return fetchTournaments(
        scope,
        where('endDate', '>=', startDate),
        where('startDate', '<=', endDate),
      );
    },
  };
}

/** One resource for each of twelve months from `firstMonth`, and one for everything after them. */
export function getUpcomingResources(
  scope: DataScope,
  firstMonth: IsoMonth,
): Resource<Tournament[]>[] {
  const laterMonth = addMonths(firstMonth, UPCOMING_MONTH_COUNT);
  return [
    ...listMonths(firstMonth, UPCOMING_MONTH_COUNT).map((month) => getMonthResource(scope, month)),
    {
      key: [CALENDAR_KEY, `from-${laterMonth}`],
      schema: tournamentsSchema,
      fetchData: () => fetchTournaments(scope, where('endDate', '>=', `${laterMonth}-01`)),
    },
  ];
}

export function getRegionsResource({ backend }: DataScope): Resource<Region[]> {
  return {
    key: ['regions'],
    schema: z.array(regionSchema),
    fetchData: async () => {
      const regions = await backend.getRecords('regions', regionSchema);
      return regions.sort((left, right) => left.name.localeCompare(right.name));
    },
  };
}
