import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { adminFirestore } from '@/dev/emulator-admin';
import { PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { generateRideFixes } from '@/dev/rides/route-generator';
import { createSignedInBackend } from '@/dev/testing/clients';
import { createTestAccount, createTestHorse, createTestMember } from '@/dev/testing/fixtures';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import type { Member } from '@/domain/member';
import {
  deleteRideResultSchema,
  getTrackPath,
  syncRideResultSchema,
  type DeleteRideResult,
  type Ride,
  type SyncRideInput,
} from '@/domain/rides/ride';
import { analyzeTrack } from '@/domain/rides/statistics';
import { buildContinuousTrack } from '@/domain/rides/track';
import { encodeTrack } from '@/domain/rides/track-encoding';
import type { BackendClient } from '@/services/backend-client';

let member: Member;
let backend: BackendClient;
let otherMember: Member;
let otherBackend: BackendClient;

beforeAll(async () => {
  const other = await createTestMember();
  otherMember = other.member;
  otherBackend = await createSignedInBackend(other.account);
});

beforeEach(async () => {
  const testMember = await createTestMember();
  member = testMember.member;
  backend = await createSignedInBackend(testMember.account);
});

function createInput(startMinute: number, minutes: number): SyncRideInput {
  const path = new PathBuilder({ startMs: PATH_START_MS + startMinute * MINUTE_MS });
  const track = encodeTrack(buildContinuousTrack(path.move(minutes * 60, 2).fixes));
  return { rideId: randomUUID(), horseId: null, notes: null, track };
}

async function syncRide(input: object, client = backend): Promise<Ride> {
  return (await client.callFunction('syncRide', input, syncRideResultSchema)).ride;
}

function deleteRide(rideId: string, client = backend): Promise<DeleteRideResult> {
  return client.callFunction('deleteRide', { rideId }, deleteRideResultSchema);
}

async function readData(path: string): Promise<object | undefined> {
  return (await adminFirestore.doc(path).get()).data();
}

async function readTotalBonusMinutes(): Promise<number> {
  const { docs } = await adminFirestore
    .collection('rides')
    .where('memberId', '==', member.id)
    .get();
  return docs.reduce((minutes, ride) => minutes + ride.get('bonusMinutes'), 0);
}

describe('syncRide', () => {
  it('stores the ride with computed totals, whatever totals the client sends', async () => {
    const input = { ...createInput(0, 20), notes: 'Windy', bonusMinutes: 600 };
    await syncRide(input);
    expect(await readData(`rides/${input.rideId}`)).toEqual({
      memberId: member.id,
      horseId: null,
      startedAt: Timestamp.fromMillis(PATH_START_MS),
      endedAt: Timestamp.fromMillis(PATH_START_MS + 20 * MINUTE_MS),
      movingSeconds: 1_200,
      distanceM: 2_400,
      points: '_}gvH_evi@{eC?',
      notes: 'Windy',
      bonusMinutes: 20,
      syncState: 'synced',
    });
  });

  it('stores the full track in its own document', async () => {
    const input = createInput(0, 20);
    await syncRide(input);
    expect(await readData(getTrackPath(input.rideId))).toEqual(input.track);
  });

  it('awards no bonus for 10 minutes', async () => {
    expect((await syncRide(createInput(0, 10))).bonusMinutes).toBe(0);
  });

  it('computes the totals of the phone for a ride at the sample limit', async () => {
    const options = { startMs: PATH_START_MS, durationSeconds: 51_000, intervalSeconds: 1 };
    const track = buildContinuousTrack(generateRideFixes({ ...options, speedMps: 11.5 }));
    const ride = await syncRide({ ...createInput(0, 1), track: encodeTrack(track) });
    expect(ride).toMatchObject(analyzeTrack(track).totals);
  });

  it('keeps edited notes on a late retry', async () => {
    const input = createInput(0, 20);
    await syncRide(input);
    await adminFirestore.doc(`rides/${input.rideId}`).update({ notes: 'Edited' });
    expect(await syncRide(input)).toMatchObject({ notes: 'Edited', bonusMinutes: 20 });
  });

  it('accepts a horse that the member rides', async () => {
    const horse = await createTestHorse(otherMember, { riderMemberIds: [member.id] });
    expect((await syncRide({ ...createInput(0, 1), horseId: horse.id })).horseId).toBe(horse.id);
  });

  it('accepts a horse whose registry fields are malformed', async () => {
    const horse = await createTestHorse(member, { birthDate: '03.05.2015' });
    expect((await syncRide({ ...createInput(0, 1), horseId: horse.id })).horseId).toBe(horse.id);
  });

  it('does not recreate a deleted ride on a late retry', async () => {
    const input = createInput(0, 1);
    await syncRide(input);
    await deleteRide(input.rideId);
    await expect(syncRide(input)).rejects.toMatchObject({ code: 'not-found' });
    expect(await readData(`rides/${input.rideId}`)).toBeUndefined();
  });

  it('does not create a ride whose deletion arrived first', async () => {
    const input = createInput(0, 1);
    await deleteRide(input.rideId);
    await expect(syncRide(input)).rejects.toMatchObject({ code: 'not-found' });
  });

  it('stores notes that end in half of a surrogate pair', async () => {
    const input = { ...createInput(0, 1), notes: 'Windy \ud83d' };
    await syncRide(input);
    expect(await readData(`rides/${input.rideId}`)).toMatchObject({ notes: 'Windy \ufffd' });
  });

  it('refuses the horse of another member', async () => {
    const horse = await createTestHorse(otherMember);
    await expect(syncRide({ ...createInput(0, 1), horseId: horse.id })).rejects.toMatchObject({
      code: 'failed-precondition',
      details: { reason: 'horseNotAllowed' },
    });
  });

  it('refuses the rideId of another member', async () => {
    const input = createInput(0, 1);
    await syncRide(input, otherBackend);
    await expect(syncRide(input)).rejects.toMatchObject({
      code: 'permission-denied',
      details: { reason: 'notRideOwner' },
    });
  });

  it('refuses an account with no linked member', async () => {
    const client = await createSignedInBackend(await createTestAccount());
    await expect(syncRide(createInput(0, 1), client)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it.each([
    ['invalidTrack', { samples: 'not a track' }],
    ['tooLong', { endedAt: PATH_START_MS + 2 * DAY_MS }],
    ['tooManySamples', { samples: 'A'.repeat(1_100_000) }],
    ['endsInFuture', { startedAt: Date.UTC(2100, 0), endedAt: Date.UTC(2100, 0) }],
  ])('refuses a track with the reason %s', async (reason, fields) => {
    const input = createInput(0, 1);
    await expect(
      syncRide({ ...input, track: { ...input.track, ...fields } }),
    ).rejects.toMatchObject({ code: 'invalid-argument', details: { reason } });
  });

  it('refuses notes of over 2,000 characters', async () => {
    await expect(
      syncRide({ ...createInput(0, 1), notes: 'x'.repeat(2_001) }),
    ).rejects.toMatchObject({ code: 'invalid-argument', details: { field: 'notes' } });
  });
});

describe('overlapping rides', () => {
  it('deducts the shared minutes from the ride that is synced second', async () => {
    await syncRide(createInput(20, 30));
    expect((await syncRide(createInput(0, 30))).bonusMinutes).toBe(20);
  });

  it('deducts nothing for the ride of another member', async () => {
    await syncRide(createInput(0, 30), otherBackend);
    expect((await syncRide(createInput(0, 30))).bonusMinutes).toBe(30);
  });

  it('credits each minute once under parallel calls', async () => {
    await Promise.all([0, 5, 10].map((startMinute) => syncRide(createInput(startMinute, 30))));
    expect(await readTotalBonusMinutes()).toBe(40);
  });

  it('returns the minutes when the first ride is deleted', async () => {
    const first = await syncRide(createInput(0, 30));
    const second = await syncRide(createInput(20, 30));
    expect(await deleteRide(first.id)).toEqual({ updatedRides: [{ ...second, bonusMinutes: 30 }] });
  });

  it('credits each minute once after the first of three rides is deleted', async () => {
    const first = await syncRide(createInput(0, 30));
    await syncRide(createInput(10, 30));
    await syncRide(createInput(5, 30));
    await deleteRide(first.id);
    expect(await readTotalBonusMinutes()).toBe(35);
  });

  it('credits a ride in full that is synced while its overlap is deleted', async () => {
    const first = await syncRide(createInput(0, 30));
    await Promise.all([deleteRide(first.id), syncRide(createInput(10, 30))]);
    expect(await readTotalBonusMinutes()).toBe(30);
  });
});

describe('deleteRide', () => {
  it('removes the ride and its track', async () => {
    const { id } = await syncRide(createInput(0, 1));
    await deleteRide(id);
    expect(await readData(`rides/${id}`)).toBeUndefined();
    expect(await readData(getTrackPath(id))).toBeUndefined();
  });

  it('succeeds for a ride that does not exist', async () => {
    expect(await deleteRide(randomUUID())).toEqual({ updatedRides: [] });
  });

  it('refuses the ride of another member', async () => {
    const { id } = await syncRide(createInput(0, 1));
    await expect(deleteRide(id, otherBackend)).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await readData(`rides/${id}`)).toMatchObject({ memberId: member.id });
  });
});
