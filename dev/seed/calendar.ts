import {
  addDays,
  addMonths,
  getIsoMonth,
  getLocalDate,
  getYear,
  type IsoDate,
} from '@/domain/dates';

import { getNextSaturday } from './dates';
import { createTournament, createTournamentSeries, type SeedTournament } from './tournaments';

const TOURNAMENTS_PER_SCALE = 250;
const ATTENDED_TOURNAMENTS_PER_SCALE = 23;

type FeaturedName =
  | 'rheinlandOpen'
  | 'deadlinePassed'
  | 'closingSoon'
  | 'heideRanchDays'
  | 'monthEnd'
  | 'planned'
  | 'cancelled'
  | 'longName';

export interface SeedCalendar {
  /** One tournament for each state that the screens show. */
  featured: Record<FeaturedName, SeedTournament>;
  /** The finished tournaments that Lena entered, oldest first. */
  attended: SeedTournament[];
  all: SeedTournament[];
}

function createFeaturedTournaments(nowMs: number): SeedCalendar['featured'] {
  const today = getLocalDate(nowMs);
  const getSaturdayAfter = (dayCount: number): IsoDate => getNextSaturday(addDays(today, dayCount));
  const lastDayOfNextMonth = addDays(`${addMonths(getIsoMonth(today), 2)}-01`, -1);
  return {
    rheinlandOpen: createTournament(
      {
        id: 'tournament-rheinland-open',
        name: 'Rheinland Open',
        regionId: 'rheinland',
        venueCity: 'Wermelskirchen',
        startDate: getSaturdayAfter(21),
      },
      nowMs,
    ),
    deadlinePassed: createTournament(
      {
        id: 'tournament-muensterland-masters',
        name: 'Münsterland Masters',
        regionId: 'westfalen',
        venueCity: 'Warendorf',
        startDate: getSaturdayAfter(3),
      },
      nowMs,
    ),
    closingSoon: createTournament(
      {
        id: 'tournament-alb-classic',
        name: 'Alb Classic',
        regionId: 'baden-wuerttemberg',
        venueCity: 'Bitz',
        startDate: getSaturdayAfter(14),
        deadlineDate: addDays(today, 2),
      },
      nowMs,
    ),
    heideRanchDays: createTournament(
      {
        id: 'tournament-heide-ranch-days',
        name: 'Heide Ranch Days',
        regionId: 'niedersachsen',
        venueCity: 'Soltau',
        startDate: getSaturdayAfter(28),
      },
      nowMs,
    ),
    monthEnd: createTournament(
      {
        id: 'tournament-alpenland-trophy',
        name: 'Alpenland Trophy',
        regionId: 'bayern',
        venueCity: 'Kreuth',
        startDate: addDays(lastDayOfNextMonth, -1),
        dayCount: 3,
      },
      nowMs,
    ),
    planned: createTournament(
      {
        id: 'tournament-ostsee-trail-cup',
        name: 'Ostsee Trail Cup',
        regionId: 'mecklenburg-vorpommern',
        venueCity: 'Rostock',
        startDate: getSaturdayAfter(28),
        dayCount: 1,
        opensDate: addDays(today, 3),
      },
      nowMs,
    ),
    cancelled: createTournament(
      {
        id: 'tournament-odenwald-cup',
        name: 'Odenwald Cup',
        regionId: 'hessen',
        venueCity: 'Erbach',
        startDate: getSaturdayAfter(14),
        isCancelled: true,
      },
      nowMs,
    ),
    longName: createTournament(
      {
        id: 'tournament-long-name',
        name: 'Norddeutsche Landesmeisterschaften der Westernreiter, Finale',
        regionId: 'hamburg-schleswig-holstein',
        venueCity: 'Bad Segeberg',
        startDate: getSaturdayAfter(21),
        classCount: 8,
      },
      nowMs,
    ),
  };
}

/** Takes place last Saturday, but not before 1 January, so that the current year has results. */
function createLatestFinishedTournament(nowMs: number): SeedTournament {
  const today = getLocalDate(nowMs);
  const lastSaturday = getNextSaturday(addDays(today, -7));
  const firstDayOfYear = `${getYear(today)}-01-01`;
  const startDate = lastSaturday < firstDayOfYear ? firstDayOfYear : lastSaturday;
  const options = {
    id: 'tournament-bergischer-cup',
    name: 'Bergischer Cup',
    regionId: 'rheinland',
    venueCity: 'Lindlar',
    startDate,
    dayCount: 1,
  };
  return { ...createTournament(options, nowMs), status: 'finished' };
}

export function createCalendar(scale: number, nowMs: number): SeedCalendar {
  const featured = createFeaturedTournaments(nowMs);
  const attended = [
    ...createTournamentSeries(
      {
        idPrefix: 'tournament-attended',
        count: ATTENDED_TOURNAMENTS_PER_SCALE * scale - 1,
        firstDayOffset: -900,
        lastDayOffset: -14,
        cancelsSome: false,
      },
      nowMs,
    ),
    createLatestFinishedTournament(nowMs),
  ];
  const named = [...Object.values(featured), ...attended];
  const others = createTournamentSeries(
    {
      idPrefix: 'tournament',
      count: TOURNAMENTS_PER_SCALE * scale - named.length,
      firstDayOffset: -120,
      lastDayOffset: 270,
      cancelsSome: true,
    },
    nowMs,
  );
  return { featured, attended, all: [...named, ...others] };
}
