import { setLogLevel } from 'firebase/firestore/lite';

import { adminFirestore } from '@/dev/emulator-admin';
import {
  createTestDog,
  createTestOwner,
  createTestVaccination,
  type TestOwner,
} from '@/dev/testing/animal-fixtures';
import {
  createTestHorse,
  createTestTournament,
  createUnclaimedMember,
  insertRecord,
} from '@/dev/testing/fixtures';
import { SyncHarness } from '@/dev/testing/sync-harness';
import { getDogsResource } from '@/services/animals/dogs-resource';
import { getHorsesResource, refreshHorse } from '@/services/animals/horses-resource';
import { getAchievementsResource, getBadgesResource } from '@/services/profile/award-resources';
import { prefetchMemberData } from '@/services/profile/prefetch';
import { getTournamentResource } from '@/services/tournaments/tournament-resources';

let owner: TestOwner;
let harness: SyncHarness;

async function fetchHorseNames(): Promise<string[] | undefined> {
  await harness.refetchRecords();
  const horses = await harness.services.cache.getCachedData(getHorsesResource(harness.services));
  return horses?.map(({ name }) => name);
}

beforeAll(() => setLogLevel('silent'));

beforeEach(async () => {
  owner = await createTestOwner();
  harness = await SyncHarness.open(owner);
});

afterEach(() => {
  harness.close();
  jest.restoreAllMocks();
});

describe('prefetchMemberData', () => {
  it('stores dogs, badges, achievements and their tournaments for the next launch', async () => {
    const memberId = owner.member.id;
    const { tournament } = await createTestTournament({ status: 'finished' });
    const result = { className: 'Trail', placing: 2, points: 8.5, date: '2024-05-04' };
    await insertRecord('achievements', { ...result, memberId, tournamentId: tournament.id });
    await insertRecord('badges', { memberId, title: 'Trail', awardedOn: '2024-05-04' });
    await createTestDog(owner.member);

    await prefetchMemberData(harness.services);
    harness.restart();

    const { services } = harness;
    const { cache } = services;
    expect(await cache.getCachedData(getDogsResource(services))).toMatchObject([{ name: 'Juno' }]);
    expect(await cache.getCachedData(getBadgesResource(services))).toMatchObject([
      { title: 'Trail' },
    ]);
    expect(await cache.getCachedData(getAchievementsResource(services))).toMatchObject([result]);
    expect(await cache.getCachedData(getTournamentResource(services, tournament.id))).toEqual(
      tournament,
    );
  });

  it('makes no request on a relaunch while the data is fresh', async () => {
    await prefetchMemberData(harness.services);
    harness.restart();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await prefetchMemberData(harness.services);

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('resolves while offline', async () => {
    harness.isOnline = false;

    await expect(prefetchMemberData(harness.services)).resolves.toBeUndefined();
  });
});

describe('the cached horses', () => {
  it('lists owned horses by name, then ridden ones, each once', async () => {
    const riderMemberIds = [owner.member.id];
    await createTestHorse(await createUnclaimedMember(), { name: 'Ace', riderMemberIds });
    await createTestHorse(owner.member, { name: 'Blue', riderMemberIds });

    expect(await fetchHorseNames()).toEqual(['Blue', 'Dakota', 'Ace']);
  });

  it('skips a malformed horse and keeps the rest', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await createTestHorse(owner.member, { name: 'Ace', birthDate: '3 May' });
    await createTestHorse(owner.member, { name: 'Blue' });

    expect(await fetchHorseNames()).toEqual(['Blue', 'Dakota']);
  });

  it('skips a malformed dose and keeps the rest', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await createTestVaccination(owner.horse, { date: 'last spring' });
    await createTestVaccination(owner.horse, { date: '2024-03-01' });

    await harness.refetchRecords();

    expect((await harness.getHorse()).vaccinations).toMatchObject([{ date: '2024-03-01' }]);
  });

  it('takes the server’s copy of a refreshed horse', async () => {
    await adminFirestore.doc(`horses/${owner.horse.id}`).update({ notes: 'From the office' });

    await refreshHorse(harness.services, owner.horse.id);

    expect((await harness.getHorse()).notes).toBe('From the office');
  });
});
