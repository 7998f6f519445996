import { Timestamp } from 'firebase-admin/firestore';

import { addDays, getLocalDate, type IsoDate } from '@/domain/dates';
import type { Tournament } from '@/domain/tournament';

import { CLASS_KEYS, createClass } from './classes';
import { getGermanInstant, getNextSaturday } from './dates';
import { writeRecords } from './records';
import { REGIONS } from './regions';
import { createSequence, getCyclicItem } from './sequences';

const NAME_SUFFIXES = [
  'Western Classic',
  'Ranch Days',
  'Trail Cup',
  'Reining Trophy',
  'Westerntage',
  'Allround Show',
  'Challenge',
];
const DURATIONS_IN_DAYS = [2, 2, 1, 2, 3, 2, 1, 2];
const MIN_CLASS_COUNT = 4;

export type SeedTournament = Tournament & { classCount: number };

interface TournamentOptions extends Pick<
  Tournament,
  'id' | 'name' | 'regionId' | 'venueCity' | 'startDate'
> {
  dayCount?: number;
  classCount?: number;
  opensDate?: IsoDate;
  deadlineDate?: IsoDate;
  isCancelled?: boolean;
}

function getStatus(tournament: Omit<Tournament, 'status'>, nowMs: number): Tournament['status'] {
  if (tournament.endDate < getLocalDate(nowMs)) return 'finished';
  if (tournament.entryDeadline < nowMs) return 'closed';
  return tournament.entryOpensAt <= nowMs ? 'open' : 'planned';
}

/** By default, entries open 10 weeks and close 2 weeks before the start. */
export function createTournament(options: TournamentOptions, nowMs: number): SeedTournament {
  const {
    dayCount = 2,
    classCount = 6,
    opensDate = addDays(options.startDate, -70),
    deadlineDate = addDays(options.startDate, -14),
    isCancelled = false,
    ...fields
  } = options;
  const tournament = {
    ...fields,
    endDate: addDays(fields.startDate, dayCount - 1),
    entryOpensAt: getGermanInstant(opensDate, '08:00'),
    entryDeadline: getGermanInstant(deadlineDate, '23:59'),
  };
  return {
    ...tournament,
    classCount,
    status: isCancelled ? 'cancelled' : getStatus(tournament, nowMs),
  };
}

interface SeriesOptions {
  idPrefix: string;
  count: number;
  /** The range of start dates, in days from today. Each moves forward to its weekend. */
  firstDayOffset: number;
  lastDayOffset: number;
  cancelsSome: boolean;
}

/** Returns tournaments in all regions, spread evenly over a range of dates. */
export function createTournamentSeries(series: SeriesOptions, nowMs: number): SeedTournament[] {
  const intervalDays = (series.lastDayOffset - series.firstDayOffset) / series.count;
  return createSequence(series.count, (index) => {
    const dayOffset = series.firstDayOffset + Math.floor(index * intervalDays);
    const saturday = getNextSaturday(addDays(getLocalDate(nowMs), dayOffset));
    const dayCount = getCyclicItem(DURATIONS_IN_DAYS, index);
    // A stride that is coprime to the region count avoids an alphabetical calendar.
    const region = getCyclicItem(REGIONS, index * 7 + 8);
    const venueCity = getCyclicItem(region.towns, index);
    const options = {
      id: `${series.idPrefix}-${index + 1}`,
      name: `${venueCity} ${getCyclicItem(NAME_SUFFIXES, index)}`,
      regionId: region.id,
      venueCity,
      startDate: dayCount === 3 ? addDays(saturday, -1) : saturday,
      dayCount,
      classCount: MIN_CLASS_COUNT + (index % (CLASS_KEYS.length - MIN_CLASS_COUNT + 1)),
      isCancelled: series.cancelsSome && index % 29 === 11,
    };
    return createTournament(options, nowMs);
  });
}

export async function seedTournaments(tournaments: SeedTournament[]): Promise<void> {
  const records = tournaments.map(({ classCount, ...tournament }) => ({
    ...tournament,
    entryOpensAt: Timestamp.fromMillis(tournament.entryOpensAt),
    entryDeadline: Timestamp.fromMillis(tournament.entryDeadline),
  }));
  const classes = tournaments.flatMap(({ id, classCount }) =>
    CLASS_KEYS.slice(0, classCount).map((key) => createClass(id, key)),
  );
  await Promise.all([
    writeRecords(records, 'tournaments'),
    writeRecords(classes, ({ tournamentId }) => `tournaments/${tournamentId}/classes`),
  ]);
}
