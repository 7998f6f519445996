import { runCallable } from './in-process';

import { adminFirestore } from '@/dev/emulator-admin';
import {
  createTestAccount,
  createTestClass,
  createTestHorse,
  createTestTournament,
} from '@/dev/testing/fixtures';
import { entrySchema, type SubmitEntryInput, type SubmitEntryResult } from '@/domain/entry';
import type { TournamentClass } from '@/domain/tournament';
import { submitEntry } from '@/functions/src/submit-entry';

import {
  buildEntryInput,
  createTestEntrant,
  expireDeadline,
  listEntryStatuses,
  type TestEntrant,
} from './entry-fixtures';

let entrant: TestEntrant;
let tournamentId: string;
let trail: TournamentClass;
let ranchRiding: TournamentClass;
/** The entrant's horse in both classes. */
let input: SubmitEntryInput;

beforeEach(async () => {
  const created = await createTestTournament();
  ({ trail, ranchRiding } = created);
  tournamentId = created.tournament.id;
  entrant = await createTestEntrant();
  input = buildEntryInput(tournamentId, entrant.horse, [trail, ranchRiding]);
});

function submitInput(overrides: object = {}): Promise<SubmitEntryResult> {
  return runCallable(submitEntry, entrant.account, { ...input, ...overrides });
}

function enterClasses(
  { account, horse }: TestEntrant,
  classes: TournamentClass[],
): Promise<SubmitEntryResult> {
  return runCallable(submitEntry, account, buildEntryInput(tournamentId, horse, classes));
}

describe('a valid entry', () => {
  it('is confirmed with the total and the classes', async () => {
    expect(await submitInput()).toMatchObject({
      status: 'confirmed',
      reason: null,
      entry: {
        memberId: entrant.member.id,
        totalCents: 5500,
        classes: [
          { id: trail.id, code: 'LK 3 A TH', name: 'Trail', feeCents: 2500 },
          { id: ranchRiding.id, code: 'LK 3 A RR', name: 'Ranch Riding', feeCents: 3000 },
        ],
      },
    });
  });

  it('is stored as it is returned', async () => {
    const { entry } = await submitInput();

    const stored = await adminFirestore.doc(`entries/${input.entryId}`).get();
    expect(entrySchema.parse({ ...stored.data(), id: stored.id })).toEqual(entry);
  });

  it('is confirmed for a rider of the horse', async () => {
    const rider = await createTestEntrant();
    const horse = await createTestHorse(entrant.member, { riderMemberIds: [rider.member.id] });

    expect((await enterClasses({ ...rider, horse }, [trail])).status).toBe('confirmed');
  });

  it('can add a class to an earlier entry', async () => {
    await enterClasses(entrant, [trail]);

    expect((await enterClasses(entrant, [ranchRiding])).status).toBe('confirmed');
  });

  it.each(['withdrawn', 'rejected'])('can repeat a %s entry in a class of one', async (status) => {
    const limitedClass = await createTestClass(tournamentId, { maxStarters: 1 });
    const { entry } = await enterClasses(entrant, [limitedClass]);
    await adminFirestore.doc(`entries/${entry.id}`).update({ status });

    expect((await enterClasses(entrant, [limitedClass])).status).toBe('confirmed');
  });
});

describe('a repeated entryId', () => {
  it('returns the confirmed entry after the deadline', async () => {
    const firstResult = await submitInput();
    await expireDeadline(tournamentId);

    expect(await submitInput()).toEqual(firstResult);
  });

  it('stores one entry for two parallel calls', async () => {
    await Promise.all([submitInput(), submitInput()]);

    expect(await listEntryStatuses(tournamentId)).toEqual(['confirmed']);
  });

  it('is refused to another member, without details', async () => {
    await submitInput();
    const { account } = await createTestEntrant();

    await expect(runCallable(submitEntry, account, input)).rejects.toMatchObject({
      code: 'permission-denied',
      details: undefined,
    });
  });
});

describe('a rejection', () => {
  it.each(['lapsed', 'suspended'] as const)('is stored for a %s member', async (status) => {
    const { reason } = await enterClasses(await createTestEntrant({ status }), [trail]);

    expect(reason).toBe('membershipInactive');
    expect(await listEntryStatuses(tournamentId)).toEqual(['rejected']);
  });

  it('reports a cancelled tournament', async () => {
    await adminFirestore.doc(`tournaments/${tournamentId}`).update({ status: 'cancelled' });

    expect((await submitInput()).reason).toBe('tournamentNotOpen');
  });

  it('reports a passed deadline', async () => {
    await expireDeadline(tournamentId);

    expect((await submitInput()).reason).toBe('deadlinePassed');
  });

  it('reports the horse of another member', async () => {
    const { horse } = await createTestEntrant();

    expect((await submitInput({ horseId: horse.id })).reason).toBe('horseNotEligible');
  });

  it('names a class that the office has deleted', async () => {
    await adminFirestore.doc(`tournaments/${tournamentId}/classes/${trail.id}`).delete();

    const { entry } = await submitInput();

    expect(entry).toMatchObject({ reason: 'classNotFound', reasonClassId: trail.id });
  });

  it('names a class that another member has entered the horse in', async () => {
    const rider = await createTestEntrant();
    const horse = await createTestHorse(entrant.member, { riderMemberIds: [rider.member.id] });
    await enterClasses({ ...rider, horse }, [ranchRiding]);

    const { entry } = await submitInput({ horseId: horse.id });

    expect(entry).toMatchObject({ reason: 'duplicateEntry', reasonClassId: ranchRiding.id });
  });

  it('covers the whole entry when one class is full', async () => {
    const limitedClass = await createTestClass(tournamentId, { maxStarters: 1 });
    await enterClasses(await createTestEntrant(), [limitedClass]);

    expect((await enterClasses(entrant, [trail, limitedClass])).entry).toMatchObject({
      status: 'rejected',
      reason: 'classFull',
      reasonClassId: limitedClass.id,
    });
  });
});

describe('a refused call', () => {
  it('reports changed fees and stores nothing', async () => {
    await expect(submitInput({ expectedTotalCents: 5000 })).rejects.toMatchObject({
      code: 'failed-precondition',
      details: { totalCents: 5500, classes: [{ feeCents: 2500 }, { feeCents: 3000 }] },
    });
    expect(await listEntryStatuses(tournamentId)).toEqual([]);
  });

  it('reports a missing tournament', async () => {
    await adminFirestore.doc(`tournaments/${tournamentId}`).delete();

    await expect(submitInput()).rejects.toMatchObject({ code: 'not-found' });
  });

  it('reports an unclaimed account', async () => {
    await expect(runCallable(submitEntry, await createTestAccount(), input)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('reports an account that the office has unlinked', async () => {
    await adminFirestore.doc(`members/${entrant.member.id}`).update({ authUid: null });

    await expect(submitInput()).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it.each([
    ['no class', 'classIds', []],
    ['a repeated class', 'classIds', ['trail', 'trail']],
    ['51 classes', 'classIds', Array.from({ length: 51 }, (_, index) => `class-${index}`)],
    ['an id with a slash', 'entryId', 'a/b/c'],
    ['a fractional total', 'expectedTotalCents', 55.5],
  ])('names the field for %s', async (_name, field, value) => {
    await expect(submitInput({ [field]: value })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field },
    });
  });
});

describe('parallel entries', () => {
  it('confirms exactly 10 of 30 for a class of 10', async () => {
    const limitedClass = await createTestClass(tournamentId, { maxStarters: 10 });
    const entrants = await Promise.all(Array.from({ length: 30 }, () => createTestEntrant()));

    await Promise.all(entrants.map((each) => enterClasses(each, [limitedClass])));

    expect(await listEntryStatuses(tournamentId)).toEqual([
      ...Array(10).fill('confirmed'),
      ...Array(20).fill('rejected'),
    ]);
  });

  it('confirms one of two entries of the same horse in the same class', async () => {
    await Promise.all([enterClasses(entrant, [trail]), enterClasses(entrant, [trail])]);

    expect(await listEntryStatuses(tournamentId)).toEqual(['confirmed', 'rejected']);
  });
});
