import {
  getBonusMonthStart,
  getElapsedMonths,
  getHistoryYears,
  getPendingMovingSeconds,
  mergeHistory,
  type LocalRide,
} from '@/domain/rides/history';
import type { Ride } from '@/domain/rides/ride';

const STARTED_AT = Date.parse('2026-06-06T08:00Z');
const REFERENCE = { rideId: 'a', startedAt: STARTED_AT };
const SYNCED_RIDE: Ride = {
  id: 'a',
  memberId: 'member',
  horseId: null,
  startedAt: STARTED_AT,
  endedAt: STARTED_AT + 1_200_000,
  movingSeconds: 1_200,
  distanceM: 2_400,
  points: '',
  notes: null,
  bonusMinutes: 20,
  syncState: 'synced',
};
const LOCAL_RIDE: LocalRide = { ...SYNCED_RIDE, syncState: 'local', refusal: null };

describe('mergeHistory', () => {
  it('shows a ride that is both local and synced once, as synced', () => {
    expect(mergeHistory([SYNCED_RIDE], [LOCAL_RIDE], [])).toMatchObject([{ syncState: 'synced' }]);
  });

  it('puts the newest ride first', () => {
    const newerRide = { ...SYNCED_RIDE, id: 'b', startedAt: STARTED_AT + 1 };

    expect(mergeHistory([newerRide], [LOCAL_RIDE], []).map(({ id }) => id)).toEqual(['b', 'a']);
  });

  it('shows pending notes and marks the ride', () => {
    const edit = { kind: 'rideNotes', ...REFERENCE, before: null, after: 'Muddy' } as const;

    expect(mergeHistory([SYNCED_RIDE], [], [edit])).toMatchObject([
      { notes: 'Muddy', hasPendingNotes: true },
    ]);
  });

  it('hides a ride whose deletion is pending', () => {
    const edit = { kind: 'rideDeletion', ...REFERENCE, movingSeconds: 1_200 } as const;

    expect(mergeHistory([SYNCED_RIDE], [], [edit])).toEqual([]);
  });
});

describe('getPendingMovingSeconds', () => {
  it('adds local rides and subtracts pending deletions', () => {
    const edit = { kind: 'rideDeletion', ...REFERENCE, rideId: 'b', movingSeconds: 500 } as const;

    expect(getPendingMovingSeconds(2026, [LOCAL_RIDE], [edit])).toBe(700);
  });

  it('ignores rides of another year', () => {
    expect(getPendingMovingSeconds(2027, [LOCAL_RIDE], [])).toBe(0);
  });
});

describe('periods', () => {
  it.each([
    ['2026-03', '2026-02-28T23:00:00.000Z'],
    ['2026-04', '2026-03-31T22:00:00.000Z'],
    ['2026-11', '2026-10-31T23:00:00.000Z'],
  ])('starts %s at midnight in Berlin', (month, expected) => {
    expect(new Date(getBonusMonthStart(month)).toISOString()).toBe(expected);
  });

  it('lists no month after the current one', () => {
    expect(getElapsedMonths(2027, '2027-02')).toEqual(['2027-02', '2027-01']);
  });

  it('offers every year since the first ride', () => {
    expect(getHistoryYears([STARTED_AT], 2028)).toEqual([2028, 2027, 2026]);
  });
});
