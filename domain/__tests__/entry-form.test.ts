import { findEntryBlocker, findEntryFormIssue, getClassOptions } from '@/domain/entry-form';

import { buildTournament, NOW_MS } from './tournament-builders';

describe('findEntryBlocker', () => {
  it.each([
    ['active', null],
    ['lapsed', 'lapsed'],
    ['suspended', 'suspended'],
  ] as const)('answers a %s member at an open tournament with %s', (status, expected) => {
    expect(findEntryBlocker(buildTournament('spring'), status, NOW_MS)).toBe(expected);
  });

  it('names the deadline before the membership, since renewing would not help', () => {
    const tournament = buildTournament('spring', { entryDeadline: NOW_MS });

    expect(findEntryBlocker(tournament, 'lapsed', NOW_MS)).toBe('deadlinePassed');
  });
});

describe('getClassOptions', () => {
  const trail = { id: 'trail', code: 'TH', name: 'Trail', feeCents: 2500, maxStarters: 2 };

  it.each([
    [1, [], 'available'],
    [2, [], 'full'],
    [2, ['trail'], 'entered'],
  ])('with %i of 2 starters and entries in %j, a class is %s', (count, enteredIds, expected) => {
    expect(getClassOptions([trail], { trail: count }, enteredIds)[0]?.availability).toBe(expected);
  });
});

describe('findEntryFormIssue', () => {
  const validValues = { hasHorse: true, classCount: 50, hasAcceptedConditions: true };

  it.each([
    [{}, null],
    [{ hasHorse: false }, 'horseRequired'],
    [{ classCount: 0 }, 'classRequired'],
    [{ classCount: 51 }, 'tooManyClasses'],
    [{ hasAcceptedConditions: false }, 'conditionsRequired'],
  ])('answers %j with %s', (changes, expected) => {
    expect(findEntryFormIssue({ ...validValues, ...changes })).toBe(expected);
  });
});
