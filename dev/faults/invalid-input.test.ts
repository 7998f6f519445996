import { randomUUID } from 'node:crypto';

import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { adminAuth, adminFirestore } from '@/dev/emulator-admin';
import { PathBuilder } from '@/dev/rides/path-builder';
import { createTestOwner, type TestOwner } from '@/dev/testing/animal-fixtures';
import { createSignedInBackend } from '@/dev/testing/clients';
import { createTestAccount, createTestTournament } from '@/dev/testing/fixtures';
import { SECOND_MS } from '@/domain/dates';
import type { SubmitEntryInput } from '@/domain/entry';
import type { SyncRideInput } from '@/domain/rides/ride';
import { buildContinuousTrack } from '@/domain/rides/track';
import { encodeTrack } from '@/domain/rides/track-encoding';
import { buildEntryInput } from '@/functions/__tests__/entry-fixtures';
import type { BackendClient } from '@/services/backend-client';

const OVERSIZED_TEXT = 'A'.repeat(2_000_000);
const OVERSIZED_IDS = Array.from({ length: 10_000 }, (_, index) => `class-${index}`);
const TRACK = encodeTrack(buildContinuousTrack(new PathBuilder().move(60, 2).fixes));

/** Shorter than the app's timeout, and long enough for the emulator to start a process. */
jest.setTimeout(30 * SECOND_MS);

/** A member with one entry and one ride on the server. */
interface Caller extends TestOwner {
  backend: BackendClient;
  entry: SubmitEntryInput;
  ride: SyncRideInput;
}

let caller: Caller;
let other: Caller;

async function createCaller(): Promise<Caller> {
  const owner = await createTestOwner();
  const { tournament, trail } = await createTestTournament();
  const backend = await createSignedInBackend(owner.account);
  const entry = buildEntryInput(tournament.id, owner.horse, [trail]);
  const ride = { rideId: randomUUID(), horseId: null, notes: null, track: TRACK };
  await backend.callFunction('submitEntry', entry, z.unknown());
  await backend.callFunction('syncRide', ride, z.unknown());
  return { ...owner, backend, entry, ride };
}

/** Returns the login, and the path and write time of each record that a callable can change. */
async function readRecordVersions({ account, member, ride }: Caller): Promise<string[]> {
  const selectOwn = (path: string): Query =>
    adminFirestore.collection(path).where('memberId', '==', member.id);
  const paths = [
    `members/${member.id}`,
    `accounts/${account.uid}`,
    `claimCounters/account-${account.uid}`,
    `rides/${ride.rideId}/track/full`,
    `deletedRides/${ride.rideId}`,
  ];
  const snapshots: DocumentSnapshot[] = [
    ...(await adminFirestore.getAll(...paths.map((path) => adminFirestore.doc(path)))),
    ...(await selectOwn('entries').get()).docs,
    ...(await selectOwn('rides').get()).docs,
  ];
  const { uid } = await adminAuth.getUser(account.uid);
  return [uid, ...snapshots.map(({ ref, updateTime }) => `${ref.path} ${updateTime?.valueOf()}`)];
}

async function expectRefusal(name: string, input: unknown, expected: object): Promise<void> {
  const versions = await Promise.all([caller, other].map(readRecordVersions));
  await expect(caller.backend.callFunction(name, input, z.unknown())).rejects.toMatchObject({
    kind: 'refused',
    ...expected,
  });
  expect(await Promise.all([caller, other].map(readRecordVersions))).toEqual(versions);
}

/** Returns input that the callable would accept, or evaluate further. */
function buildValidInput(name: string): object {
  const inputs: Record<string, object> = {
    claimMembership: { memberNo: '104382', birthDate: '1990-04-12' },
    submitEntry: { ...caller.entry, entryId: randomUUID() },
    withdrawEntry: { entryId: caller.entry.entryId },
    syncRide: { ...caller.ride, rideId: randomUUID() },
    deleteRide: { rideId: caller.ride.rideId },
  };
  return inputs[name] ?? {};
}

beforeAll(async () => {
  caller = await createCaller();
  other = await createCaller();
}, 120 * SECOND_MS);

describe.each([
  'claimMembership',
  'submitEntry',
  'withdrawEntry',
  'syncRide',
  'deleteRide',
  'deleteAccount',
])('%s', (name) => {
  it.each([
    ['a number', 42],
    ['an array', [{}]],
    ['2 MB of text', OVERSIZED_TEXT],
  ])('refuses %s in place of an object', (_description, input) =>
    expectRefusal(name, input, { code: 'invalid-argument', details: { field: 'data' } }),
  );
});

it.each<[name: string, field: string, description: string, value: unknown]>([
  ['claimMembership', 'memberNo', 'an object', { value: 1 }],
  ['claimMembership', 'memberNo', 'blank', '  '],
  ['claimMembership', 'memberNo', 'oversized', OVERSIZED_TEXT],
  ['claimMembership', 'birthDate', '31 February', '1990-02-31'],
  ['submitEntry', 'entryId', 'a path', 'a/b/c'],
  ['submitEntry', 'tournamentId', 'a reserved id', '__name__'],
  ['submitEntry', 'horseId', 'oversized', OVERSIZED_TEXT],
  ['submitEntry', 'classIds', 'empty', []],
  ['submitEntry', 'classIds', 'repeated', ['trail', 'trail']],
  ['submitEntry', 'classIds', 'oversized', OVERSIZED_IDS],
  ['submitEntry', 'expectedTotalCents', 'negative', -1],
  ['submitEntry', 'expectedTotalCents', 'a fraction', 2500.5],
  ['withdrawEntry', 'entryId', 'null', null],
  ['withdrawEntry', 'entryId', 'oversized', OVERSIZED_TEXT],
  ['syncRide', 'rideId', 'empty', ''],
  ['syncRide', 'notes', 'oversized', OVERSIZED_TEXT],
  ['syncRide', 'track', 'a string', 'track'],
  ['deleteRide', 'rideId', 'a path', 'a/track/full'],
  ['deleteRide', 'rideId', 'oversized', OVERSIZED_TEXT],
])('%s names the field %s when it is %s', (name, field, _description, value) => {
  const input = { ...buildValidInput(name), [field]: value };
  return expectRefusal(name, input, { code: 'invalid-argument', details: { field } });
});

it.each([
  ['invalidTrack', 'truncated samples', { samples: TRACK.samples.slice(0, -3) }],
  ['invalidTrack', 'an end before the start', { endedAt: 0 }],
  ['invalidTrack', '800,000 empty segments', { samples: ';'.repeat(800_000) }],
  ['tooManySamples', '2 MB of samples', { samples: OVERSIZED_TEXT }],
  ['tooLong', 'a start in 1970', { startedAt: 0 }],
])('syncRide gives the reason %s for a track with %s', (reason, _description, fields) => {
  const input = { ...buildValidInput('syncRide'), track: { ...TRACK, ...fields } };
  return expectRefusal('syncRide', input, { code: 'invalid-argument', details: { reason } });
});

it('claimMembership treats half of a surrogate pair as an unknown number', async () => {
  const backend = await createSignedInBackend(await createTestAccount());
  const input = { memberNo: `${randomUUID()}\ud83d`, birthDate: '1990-04-12' };

  const request = backend.callFunction('claimMembership', input, z.unknown());

  await expect(request).rejects.toMatchObject({ code: 'not-found' });
});

describe("another member's input", () => {
  it.each<[name: string, field: string, code: string, getInput: () => object]>([
    ['claimMembership', 'memberNo', 'failed-precondition', () => other.member],
    ['submitEntry', 'entryId', 'permission-denied', () => other.entry],
    ['withdrawEntry', 'entryId', 'not-found', () => other.entry],
    ['syncRide', 'rideId', 'permission-denied', () => other.ride],
    [
      'syncRide',
      'horseId',
      'failed-precondition',
      () => ({ ...buildValidInput('syncRide'), horseId: other.horse.id }),
    ],
    ['deleteRide', 'rideId', 'permission-denied', () => other.ride],
    ['deleteAccount', 'uid', 'invalid-argument', () => ({ uid: other.account.uid })],
  ])('%s refuses their %s with %s', (name, _field, code, getInput) =>
    expectRefusal(name, getInput(), { code }),
  );

  it('submitEntry rejects their horse, and changes none of their records', async () => {
    const versions = await readRecordVersions(other);
    const input = { ...buildValidInput('submitEntry'), horseId: other.horse.id };

    const result = await caller.backend.callFunction('submitEntry', input, z.unknown());

    expect(result).toMatchObject({ status: 'rejected', reason: 'horseNotEligible' });
    expect(await readRecordVersions(other)).toEqual(versions);
  });
});
