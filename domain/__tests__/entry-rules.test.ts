import { entrySchema, isRejectionReason } from '@/domain/entry';
import {
  canWithdrawEntry,
  countStarters,
  findRejection,
  getEntryWindowState,
  getRemainingCapacity,
  getTotalCents,
  type EntryCandidate,
  type EntryWindow,
} from '@/domain/entry-rules';

const WINDOW: EntryWindow = { status: 'open', entryOpensAt: 1000, entryDeadline: 2000 };
const TRAIL = { id: 'trail', code: 'TH', name: 'Trail', feeCents: 2500, maxStarters: null };
const REINING = { id: 'reining', code: 'RN', name: 'Reining', feeCents: 3000, maxStarters: 10 };

describe('getEntryWindowState', () => {
  it.each([
    ['open', 999, 'notYetOpen'],
    ['open', 1000, 'open'],
    ['open', 1999, 'open'],
    ['open', 2000, 'deadlinePassed'],
    ['planned', 1500, 'notYetOpen'],
    ['closed', 1500, 'closed'],
    ['closed', 2000, 'deadlinePassed'],
    ['cancelled', 1500, 'cancelled'],
    ['finished', 3000, 'finished'],
  ] as const)('reports status %s at %i ms as %s', (status, nowMs, expected) => {
    expect(getEntryWindowState({ ...WINDOW, status }, nowMs)).toBe(expected);
  });
});

describe('canWithdrawEntry', () => {
  it.each([
    ['confirmed', 1999, true],
    ['submitted', 1999, true],
    ['confirmed', 2000, false],
    ['withdrawn', 1500, false],
    ['rejected', 1500, false],
    ['draft', 1500, false],
  ] as const)('for a %s entry at %i ms is %s', (status, nowMs, expected) => {
    expect(canWithdrawEntry({ status }, WINDOW, nowMs)).toBe(expected);
  });
});

it('sums the class fees', () => {
  expect(getTotalCents([TRAIL, REINING])).toBe(5500);
});

it('counts a starter in each class of an entry', () => {
  const entries = [{ classIds: ['trail', 'reining'] }, { classIds: ['trail'] }];

  expect(countStarters(entries)).toEqual({ trail: 2, reining: 1 });
});

describe('getRemainingCapacity', () => {
  it('is null for a class without a limit', () => {
    expect(getRemainingCapacity(TRAIL, { trail: 80 })).toBeNull();
  });

  it('is the limit for a class without starters', () => {
    expect(getRemainingCapacity(REINING, {})).toBe(10);
  });

  it('is zero for a class that the office overbooked', () => {
    expect(getRemainingCapacity(REINING, { reining: 12 })).toBe(0);
  });
});

describe('findRejection', () => {
  const candidate: EntryCandidate = {
    member: { id: 'clara', status: 'active' },
    horse: { ownerMemberId: 'clara', riderMemberIds: [] },
    tournament: WINDOW,
    classIds: ['trail', 'reining'],
    classes: [TRAIL, REINING],
    enteredClassIds: [],
    starterCounts: { reining: 9 },
  };

  it('accepts the last starter of a class', () => {
    expect(findRejection(candidate, 1500)).toBeNull();
  });

  it('accepts a rider of the horse', () => {
    const horse = { ownerMemberId: 'jonas', riderMemberIds: ['clara'] };

    expect(findRejection({ ...candidate, horse }, 1500)).toBeNull();
  });

  it.each<[Partial<EntryCandidate>, string, string | null]>([
    [{ member: { id: 'clara', status: 'lapsed' } }, 'membershipInactive', null],
    [{ member: { id: 'clara', status: 'suspended' } }, 'membershipInactive', null],
    [{ tournament: { ...WINDOW, status: 'cancelled' } }, 'tournamentNotOpen', null],
    [{ tournament: { ...WINDOW, entryOpensAt: 1501 } }, 'tournamentNotOpen', null],
    [{ tournament: { ...WINDOW, entryDeadline: 1500 } }, 'deadlinePassed', null],
    [{ horse: null }, 'horseNotEligible', null],
    [{ horse: { ownerMemberId: 'jonas', riderMemberIds: [] } }, 'horseNotEligible', null],
    [{ classes: [TRAIL] }, 'classNotFound', 'reining'],
    [{ enteredClassIds: ['trail'] }, 'duplicateEntry', 'trail'],
    [{ starterCounts: { reining: 10 } }, 'classFull', 'reining'],
  ])('rejects %j as %s', (overrides, reason, classId) => {
    expect(findRejection({ ...candidate, ...overrides }, 1500)).toEqual({ reason, classId });
  });

  it('reports a duplicate in a full class as a duplicate', () => {
    const overrides = { enteredClassIds: ['reining'], starterCounts: { reining: 10 } };

    expect(findRejection({ ...candidate, ...overrides }, 1500)?.reason).toBe('duplicateEntry');
  });
});

it('parses an entry that the office created without the optional fields', () => {
  const entry = entrySchema.parse({
    id: 'entry',
    memberId: 'clara',
    horseId: 'dakota',
    tournamentId: 'cup',
    classIds: ['trail'],
    totalCents: 2500,
    status: 'confirmed',
  });

  expect(entry).toMatchObject({ submittedAt: null, reasonClassId: null, classes: null });
});

it.each([
  ['classFull', true],
  ['Fee unpaid', false],
])('isRejectionReason(%j) is %s', (reason, expected) => {
  expect(isRejectionReason(reason)).toBe(expected);
});
