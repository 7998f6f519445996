import dayjs from 'dayjs';
import fc from 'fast-check';

import { addDays } from '@/domain/dates';
import {
  deriveReminders,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSources,
} from '@/domain/reminders';
import { createRecording } from '@/domain/rides/recording';
import type { Tournament } from '@/domain/tournament';

// Times are local, so the expectations hold in any time zone.
const parseTime = (time: string): number => dayjs(time).valueOf();

const NO_SOURCES: ReminderSources = {
  horses: [],
  followedTournaments: [],
  drafts: [],
  recording: null,
};
const TOURNAMENT: Tournament = {
  id: 'open',
  name: 'Rheinland Open',
  regionId: 'rheinland',
  venueCity: 'Wermelskirchen',
  startDate: '2026-06-20',
  endDate: '2026-06-21',
  entryOpensAt: parseTime('2026-05-10 12:00'),
  entryDeadline: parseTime('2026-06-06 23:59'),
  status: 'planned',
};
const DRAFT = { id: 'entry', tournament: TOURNAMENT, horseName: 'Whiskey' };
const RECORDING = createRecording('ride', null, parseTime('2026-05-01 09:30'));

function createHorse(id: string, ...dates: string[]): ReminderSources['horses'][number] {
  return {
    id,
    name: 'Whiskey',
    vaccinations: dates.map((date) => ({ vaccine: 'influenza', date })),
  };
}

/** Returns each reminder as its id and local time. */
function getSchedule(
  sources: Partial<ReminderSources>,
  now = '2026-05-01 10:00',
  disabledKinds: ReminderKind[] = [],
): string[] {
  return deriveReminders({ ...NO_SOURCES, ...sources }, disabledKinds, parseTime(now)).map(
    ({ id, triggerAtMs }) => `${id} ${dayjs(triggerAtMs).format('YYYY-MM-DD HH:mm')}`,
  );
}

function getTournamentSchedule(changes: Partial<Tournament>): string[] {
  return getSchedule({ followedTournaments: [{ ...TOURNAMENT, ...changes }] });
}

describe('influenza reminders', () => {
  const horses = [createHorse('whiskey', '2026-04-01')];

  it('fall on the mornings 30 and 7 days before the last valid day', () => {
    expect(getSchedule({ horses })).toEqual([
      'influenza/whiskey/30 2026-09-22 09:00',
      'influenza/whiskey/7 2026-10-15 09:00',
    ]);
  });

  it('keep their ids and move when a later dose is added', () => {
    expect(getSchedule({ horses: [createHorse('whiskey', '2026-04-01', '2026-04-30')] })).toEqual([
      'influenza/whiskey/30 2026-10-21 09:00',
      'influenza/whiskey/7 2026-11-13 09:00',
    ]);
  });

  it('omit one whose time has passed', () => {
    expect(getSchedule({ horses }, '2026-09-22 10:00')).toEqual([
      'influenza/whiskey/7 2026-10-15 09:00',
    ]);
  });

  it('keep one that is just due, which Android may not have delivered yet', () => {
    expect(getSchedule({ horses }, '2026-10-15 09:10')).toEqual([
      'influenza/whiskey/7 2026-10-15 09:00',
    ]);
  });

  it('ignore other vaccines', () => {
    const vaccinations = [{ vaccine: 'tetanus', date: '2026-04-01' }] as const;
    expect(getSchedule({ horses: [{ ...createHorse('whiskey'), vaccinations }] })).toEqual([]);
  });
});

describe('tournament reminders', () => {
  it('fall on the opening and on the evening 3 days before the deadline', () => {
    expect(getTournamentSchedule({})).toEqual([
      'tournament/open/open 2026-05-10 12:00',
      'tournament/open/deadline 2026-06-03 18:00',
    ]);
  });

  it.each([
    ['2026-05-10 00:00', '2026-05-10 08:00'],
    ['2026-05-10 22:00', '2026-05-11 08:00'],
  ])('defer an opening at %s to %s', (opening, expected) => {
    expect(getTournamentSchedule({ entryOpensAt: parseTime(opening) })[0]).toBe(
      `tournament/open/open ${expected}`,
    );
  });

  it('do not announce the deadline before entries open', () => {
    expect(getTournamentSchedule({ entryOpensAt: parseTime('2026-06-05 12:00') })).toEqual([
      'tournament/open/open 2026-06-05 12:00',
    ]);
  });

  it('do not announce the opening after the deadline', () => {
    expect(getTournamentSchedule({ entryOpensAt: parseTime('2026-06-06 22:30') })).toEqual([]);
  });

  it.each(['closed', 'cancelled', 'finished'] as const)('omit a %s tournament', (status) => {
    expect(getTournamentSchedule({ status })).toEqual([]);
  });
});

describe('the draft reminder', () => {
  it('falls on the evening before the deadline', () => {
    expect(getSchedule({ drafts: [DRAFT] })).toEqual(['draft/entry/deadline 2026-06-05 18:00']);
  });

  it('is omitted for a cancelled tournament', () => {
    const tournament: Tournament = { ...TOURNAMENT, status: 'cancelled' };
    expect(getSchedule({ drafts: [{ ...DRAFT, tournament }] })).toEqual([]);
  });
});

describe('the ride reminder', () => {
  it('falls 8 hours after the start', () => {
    expect(getSchedule({ recording: RECORDING })).toEqual(['ride/ride/long 2026-05-01 17:30']);
  });

  it('falls 8 hours after the member confirmed the ride, also at night', () => {
    const recording = { ...RECORDING, longRideAcknowledgedAt: parseTime('2026-05-01 17:45') };
    expect(getSchedule({ recording })).toEqual(['ride/ride/long 2026-05-02 01:45']);
  });

  it('is omitted past the 24-hour limit of a ride', () => {
    const recording = { ...RECORDING, longRideAcknowledgedAt: parseTime('2026-05-02 02:00') };
    expect(getSchedule({ recording })).toEqual([]);
  });

  it('is omitted for a stopped ride', () => {
    expect(getSchedule({ recording: { ...RECORDING, stopReason: 'member' } })).toEqual([]);
  });
});

describe('the schedule', () => {
  const sources: ReminderSources = {
    horses: [createHorse('whiskey', '2026-04-01')],
    followedTournaments: [TOURNAMENT],
    drafts: [DRAFT],
    recording: RECORDING,
  };

  it('lists all kinds, soonest first', () => {
    expect(getSchedule(sources).map((line) => line.split('/')[0])).toEqual([
      'ride',
      'tournament',
      'tournament',
      'draft',
      'influenza',
      'influenza',
    ]);
  });

  it.each(REMINDER_KINDS)('omits only the kind %s when it is switched off', (kind) => {
    const others = getSchedule(sources).filter((line) => !line.startsWith(kind));
    expect(getSchedule(sources, undefined, [kind])).toEqual(others);
  });

  it('keeps the 60 soonest reminders of 50 horses', () => {
    const horses = Array.from({ length: 50 }, (_, index) => createHorse(`${index}`, '2026-04-01'));

    const schedule = getSchedule({ horses });

    expect(schedule).toHaveLength(60);
    expect(schedule.filter((line) => line.endsWith('2026-09-22 09:00'))).toHaveLength(50);
  });

  it('does not depend on the order of its data', () => {
    const dayOffsets = fc.array(fc.integer({ min: 0, max: 200 }), { maxLength: 50 });
    const property = fc.property(dayOffsets, (offsets) => {
      const horses = offsets.map((days, index) =>
        createHorse(`${index}`, addDays('2026-05-01', -days)),
      );
      expect(getSchedule({ horses: [...horses].reverse() })).toEqual(getSchedule({ horses }));
    });
    fc.assert(property, { seed: 6, numRuns: 30 });
  });
});
