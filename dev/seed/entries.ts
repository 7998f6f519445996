import { Timestamp } from 'firebase-admin/firestore';

import type { Horse } from '@/domain/animals';
import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { enteredClassSchema, type Entry, type RejectionReason } from '@/domain/entry';
import { countStarters, getTotalCents } from '@/domain/entry-rules';
import type { Tournament } from '@/domain/tournament';

import type { SeedCalendar } from './calendar';
import { createClass, type ClassKey } from './classes';
import { CHEYENNE, LITTLE_SAGE, OTHER_HORSES, WHISKEY } from './horses';
import { COMPETITORS, LENA } from './members';
import { writeRecords } from './records';

export type SeedEntry = Entry & { submittedAt: number };

function createEntry(
  tournament: Tournament,
  horse: Horse,
  classKeys: ClassKey[],
  overrides: Partial<SeedEntry> = {},
): SeedEntry {
  const classes = classKeys.map((key) => enteredClassSchema.parse(createClass(tournament.id, key)));
  return {
    id: `${tournament.id.replace('tournament-', 'entry-')}-${horse.id}`,
    memberId: LENA.id,
    horseId: horse.id,
    tournamentId: tournament.id,
    classIds: classes.map(({ id }) => id),
    classes,
    totalCents: getTotalCents(classes),
    status: 'confirmed',
    submittedAt: tournament.entryOpensAt + 3 * DAY_MS + 11.7 * HOUR_MS,
    reason: null,
    reasonClassId: null,
    ...overrides,
  };
}

/** The competitors fill the Reining class of each of these tournaments. */
function createCompetitorEntries({ featured }: SeedCalendar): SeedEntry[] {
  const horses = OTHER_HORSES.filter((horse) =>
    COMPETITORS.some(({ id }) => id === horse.ownerMemberId),
  );
  return [featured.rheinlandOpen, featured.closingSoon].flatMap((tournament) =>
    horses.map((horse, index) =>
      createEntry(
        tournament,
        horse,
        ['trail', 'reining', index % 2 === 0 ? 'ranch-riding' : 'western-pleasure'],
        {
          memberId: horse.ownerMemberId,
          submittedAt: tournament.entryOpensAt + (index + 1) * HOUR_MS,
        },
      ),
    ),
  );
}

/** Covers every status but `draft`, which exists only on a phone. */
function createUpcomingEntries({ featured }: SeedCalendar): SeedEntry[] {
  return [
    createEntry(featured.deadlinePassed, WHISKEY, ['trail', 'ranch-riding']),
    createEntry(featured.heideRanchDays, LITTLE_SAGE, [
      'western-pleasure',
      'horsemanship',
      'horse-and-dog-trail',
    ]),
    createEntry(featured.longName, LITTLE_SAGE, ['trail'], { status: 'submitted' }),
    createEntry(featured.cancelled, WHISKEY, ['trail'], { status: 'withdrawn' }),
    createEntry(featured.closingSoon, WHISKEY, ['trail', 'reining'], {
      status: 'rejected',
      reason: 'classFull' satisfies RejectionReason,
      reasonClassId: createClass(featured.closingSoon.id, 'reining').id,
    }),
  ];
}

function createPastEntries({ attended }: SeedCalendar): SeedEntry[] {
  return attended.flatMap((tournament, index) => [
    createEntry(tournament, WHISKEY, index % 4 === 1 ? ['trail', 'ranch-riding'] : ['trail']),
    index % 3 === 2
      ? createEntry(tournament, CHEYENNE, ['reining'])
      : createEntry(tournament, LITTLE_SAGE, ['western-pleasure']),
  ]);
}

export function createEntries(calendar: SeedCalendar): SeedEntry[] {
  return [
    ...createPastEntries(calendar),
    ...createUpcomingEntries(calendar),
    ...createCompetitorEntries(calendar),
  ];
}

/** Also writes `starterCounts`, because the trigger that maintains it is off during the seed. */
export async function seedEntries(entries: SeedEntry[]): Promise<void> {
  const records = entries.map((entry) => ({
    ...entry,
    submittedAt: Timestamp.fromMillis(entry.submittedAt),
  }));
  const confirmedEntries = entries.filter(({ status }) => status === 'confirmed');
  const tournamentIds = new Set(confirmedEntries.map(({ tournamentId }) => tournamentId));
  const starterCounts = [...tournamentIds].map((id) => ({
    id,
    counts: countStarters(confirmedEntries.filter(({ tournamentId }) => tournamentId === id)),
  }));
  await Promise.all([
    writeRecords(records, 'entries'),
    writeRecords(starterCounts, 'starterCounts'),
  ]);
}
