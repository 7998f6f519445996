import { createAchievements } from '@/dev/seed/achievements';
import { createCalendar } from '@/dev/seed/calendar';
import { createEntries } from '@/dev/seed/entries';
import { createLenaHorses } from '@/dev/seed/horses';
import { getYear } from '@/domain/dates';
import { countStarters, getEntryWindowState } from '@/domain/entry-rules';

describe.each(['2027-01-01', '2027-06-19', '2027-10-31', '2027-12-31'])('on %s', (today) => {
  const nowMs = new Date(`${today}T12:00`).getTime();
  const calendar = createCalendar(1, nowMs);
  const entries = createEntries(calendar);

  it('has tournaments in every status', () => {
    expect(new Set(calendar.all.map(({ status }) => status))).toEqual(
      new Set(['planned', 'open', 'closed', 'cancelled', 'finished']),
    );
  });

  it('has the Rheinland Open open for entry', () => {
    expect(getEntryWindowState(calendar.featured.rheinlandOpen, nowMs)).toBe('open');
  });

  it('has an upcoming tournament whose deadline has passed', () => {
    expect(calendar.featured.deadlinePassed.status).toBe('closed');
  });

  it('dates every entry in the past', () => {
    expect(entries.filter(({ submittedAt }) => submittedAt > nowMs)).toEqual([]);
  });

  it('has placings in the current year', () => {
    const years = createAchievements(calendar.attended, entries).map(({ date }) => getYear(date));
    expect(years).toContain(2027);
  });
});

const NOW_MS = Date.parse('2027-06-19T10:00Z');

it('fills the six starts of the Reining class at the Rheinland Open', () => {
  const confirmedEntries = createEntries(createCalendar(1, NOW_MS)).filter(
    ({ status }) => status === 'confirmed',
  );
  expect(countStarters(confirmedEntries)['tournament-rheinland-open-reining']).toBe(6);
});

it('sets deadlines to 23:59 German time', () => {
  const { entryDeadline } = createCalendar(1, NOW_MS).featured.rheinlandOpen;
  expect(new Date(entryDeadline).toISOString()).toBe('2027-06-26T21:59:00.000Z');
});

it('has 2,500 distinct tournaments at scale 10', () => {
  expect(new Set(createCalendar(10, NOW_MS).all.map(({ id }) => id)).size).toBe(2_500);
});

it('gives Lena 50 horses with distinct names at scale 10', () => {
  expect(new Set(createLenaHorses(10).map(({ name }) => name)).size).toBe(50);
});
