import { PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { MINUTE_MS } from '@/domain/dates';
import {
  getBonusMonth,
  getBonusYear,
  getBonusYearStart,
  summarizeYear,
} from '@/domain/rides/bonus-year';
import type { Ride } from '@/domain/rides/ride';
import { analyzeTrack, getBonusAfterOverlap } from '@/domain/rides/statistics';
import { buildContinuousTrack } from '@/domain/rides/track';

function createTestRide(fields: Partial<Ride>): Ride {
  return {
    id: 'ride',
    memberId: 'member',
    horseId: null,
    startedAt: PATH_START_MS,
    endedAt: PATH_START_MS,
    movingSeconds: 1_200,
    distanceM: 2_000,
    points: '',
    notes: null,
    bonusMinutes: 20,
    syncState: 'synced',
    ...fields,
  };
}

describe('getBonusAfterOverlap', () => {
  // Moves during minutes 0 to 20 and 30 to 50.
  const { fixes } = new PathBuilder().move(1_200, 2).stand(600).move(1_200, 2);
  const analysis = analyzeTrack(buildContinuousTrack(fixes));

  function createEarlierRide(startMinute: number, endMinute: number): Ride {
    return createTestRide({
      startedAt: PATH_START_MS + startMinute * MINUTE_MS,
      endedAt: PATH_START_MS + endMinute * MINUTE_MS,
      movingSeconds: (endMinute - startMinute) * 60,
    });
  }

  it('deducts only moving minutes', () => {
    expect(getBonusAfterOverlap(analysis, [createEarlierRide(15, 35)])).toBe(30);
  });

  it('deducts a minute once when two rides cover it', () => {
    const earlierRides = [createEarlierRide(-5, 15), createEarlierRide(-10, 10)];
    expect(getBonusAfterOverlap(analysis, earlierRides)).toBe(25);
  });

  it('keeps a remainder of under 15 minutes', () => {
    expect(getBonusAfterOverlap(analysis, [createEarlierRide(0, 45)])).toBe(5);
  });

  it('deducts nothing for a ride that is too short for a bonus', () => {
    expect(getBonusAfterOverlap(analysis, [createEarlierRide(0, 10)])).toBe(40);
  });
});

describe('Europe/Berlin', () => {
  it.each([
    ['2026-12-31T22:59:59Z', 2026],
    ['2026-12-31T23:00:00Z', 2027],
  ])('puts %s in %i', (instant, year) => {
    expect(getBonusYear(Date.parse(instant))).toBe(year);
  });

  it.each([
    ['2026-02-28T22:30:00Z', '2026-02'],
    ['2026-03-31T22:30:00Z', '2026-04'],
    ['2024-03-31T22:30:00Z', '2024-04'],
    ['2026-09-30T22:00:00Z', '2026-10'],
    ['2027-10-31T22:30:00Z', '2027-10'],
  ])('puts %s in %s', (instant, month) => {
    expect(getBonusMonth(Date.parse(instant))).toBe(month);
  });

  it('starts a year at midnight in Berlin', () => {
    expect(getBonusYearStart(2027)).toBe(Date.parse('2026-12-31T23:00:00Z'));
  });
});

describe('summarizeYear', () => {
  const summary = summarizeYear(
    [
      createTestRide({ startedAt: Date.parse('2025-12-31T23:30:00Z') }),
      createTestRide({ startedAt: Date.parse('2026-03-05T10:00:00Z'), horseId: 'sage' }),
      createTestRide({ startedAt: Date.parse('2026-03-09T10:00:00Z'), horseId: 'sage' }),
      createTestRide({ startedAt: Date.parse('2026-12-31T23:30:00Z') }),
    ],
    2026,
  );

  it('totals the rides that start in the year', () => {
    expect(summary).toMatchObject({ rideCount: 3, distanceM: 6_000, bonusMinutes: 60 });
  });

  it('totals each month', () => {
    expect(summary.bonusMinutesByMonth).toEqual([20, 0, 40, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it('totals each horse, most minutes first', () => {
    expect(summary.horses).toMatchObject([
      { horseId: 'sage', bonusMinutes: 40 },
      { horseId: null, bonusMinutes: 20 },
    ]);
  });
});
