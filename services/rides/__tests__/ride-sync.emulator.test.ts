import { adminFirestore } from '@/dev/emulator-admin';
import { PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import type { FakeLocationAdapter } from '@/dev/testing/fake-location-adapter';
import { createTestMember, type TestMember } from '@/dev/testing/fixtures';
import { HeadlessApp, waitForState } from '@/dev/testing/headless-app';
import { MINUTE_MS } from '@/domain/dates';
import { getRideReference } from '@/domain/rides/ride-edits';
import type { MemberServices } from '@/services/member-services';
import { prefetchRideData } from '@/services/rides/ride-prefetch';
import { getMovingSecondsResource } from '@/services/rides/ride-resources';
import {
  queueMissingUploads,
  queueRideDeletion,
  queueRideNotes,
  releaseSavedRecording,
  retryRideUpload,
  saveRide,
} from '@/services/rides/saved-rides';

import { createFinishedRide, readHistory, readOnlyRide } from './saved-ride-fixtures';

const nodeFetch = globalThis.fetch;

let app: HeadlessApp;
let rider: TestMember;

beforeEach(async () => {
  app = new HeadlessApp();
  rider = await createTestMember();
  await app.services.session.signIn(rider.account);
});
afterEach(() => {
  app.close();
  jest.restoreAllMocks();
});

const getServices = (): MemberServices => app.getMemberServices();
const flushEdits = (): Promise<void> => getServices().editQueue.flushEdits();
const findKeys = (pattern: RegExp): string[] =>
  [...app.storage.values.keys()].filter((key) => pattern.test(key));

async function getServerRides(): Promise<unknown[]> {
  const rides = adminFirestore.collection('rides').where('memberId', '==', rider.member.id);
  return (await rides.get()).docs.map((ride) => ride.data());
}

async function saveAndFlush(ride = createFinishedRide()): Promise<void> {
  await saveRide(getServices(), ride, null);
  await flushEdits();
}

/** Calls to `syncRide` fail until the returned spy is restored. */
function interruptUploads(lost: 'request' | 'response'): jest.SpyInstance {
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (!String(url).endsWith('/syncRide')) return nodeFetch(url, init);
    if (lost === 'response') await nodeFetch(url, init);
    throw new TypeError('fetch failed');
  });
}

describe('an upload', () => {
  it('replaces the local ride with the synced one', async () => {
    await saveAndFlush();

    expect(await readHistory(getServices())).toMatchObject([
      { syncState: 'synced', bonusMinutes: 20 },
    ]);
    expect(findKeys(/\/local(Rides|Tracks)\//)).toEqual([]);
  });

  it('adds the ride to the moving time of its year', async () => {
    await saveAndFlush();

    const resource = getMovingSecondsResource(getServices(), 2026);
    expect(await getServices().cache.getCachedData(resource)).toBe(1_200);
  });

  it('stores one ride when its response is lost', async () => {
    const fetchSpy = interruptUploads('response');
    await saveAndFlush();
    fetchSpy.mockRestore();

    await flushEdits();

    expect(await getServerRides()).toHaveLength(1);
    expect(await readHistory(getServices())).toMatchObject([{ syncState: 'synced' }]);
  });

  it('is invisible to another account, and is sent when its member returns', async () => {
    const { session } = app.services;
    const fetchSpy = interruptUploads('request');
    await saveAndFlush();
    await session.signOut();
    fetchSpy.mockRestore();

    await session.signIn((await createTestMember()).account);
    await prefetchRideData(getServices(), PATH_START_MS);
    await flushEdits();
    expect(await readHistory(getServices())).toEqual([]);
    expect(await getServerRides()).toEqual([]);

    await session.signIn(rider.account);
    await flushEdits();
    expect(await getServerRides()).toHaveLength(1);
  });
});

describe('a refused ride', () => {
  beforeEach(() => saveAndFlush(createFinishedRide(PATH_START_MS, 'horse-of-nobody')));

  it('stays on the phone with its reason', async () => {
    await app.restart();

    expect(await readHistory(getServices())).toMatchObject([
      { syncState: 'local', refusal: 'horseNotAllowed' },
    ]);
  });

  it('syncs with its edited notes when it is sent without the horse', async () => {
    const ride = await readOnlyRide(getServices());
    await queueRideNotes(getServices(), ride, 'Borrowed horse');

    await retryRideUpload(getServices(), ride.id, { horseId: null });
    await flushEdits();

    expect(await getServerRides()).toMatchObject([{ horseId: null, notes: 'Borrowed horse' }]);
  });

  it('leaves nothing behind when it is deleted', async () => {
    await queueRideDeletion(getServices(), await readOnlyRide(getServices()));
    await flushEdits();

    expect(findKeys(/\/(localRides|localTracks|notices|edits)\//)).toEqual([]);
  });
});

describe('notes', () => {
  it('apply in order behind an upload that had to wait', async () => {
    const fetchSpy = interruptUploads('request');
    await saveAndFlush();
    await queueRideNotes(getServices(), await readOnlyRide(getServices()), 'First');
    await queueRideNotes(getServices(), await readOnlyRide(getServices()), 'Second');
    fetchSpy.mockRestore();

    await flushEdits();

    expect(await getServerRides()).toMatchObject([{ notes: 'Second' }]);
    expect(findKeys(/\/notices\//)).toEqual([]);
  });

  it('lose to a change from another phone, and leave a notice', async () => {
    await saveAndFlush();
    const ride = await readOnlyRide(getServices());
    await adminFirestore.doc(`rides/${ride.id}`).update({ notes: 'Theirs' });

    await queueRideNotes(getServices(), ride, 'Mine');
    await flushEdits();

    expect(await readOnlyRide(getServices())).toMatchObject({ notes: 'Theirs' });
    expect((await getServices().editQueue.notices.getState()).items).toMatchObject([
      { reason: 'conflict', edit: { after: 'Mine' } },
    ]);
  });
});

describe('a deletion', () => {
  it('removes the ride from the server and its track from the phone', async () => {
    await saveAndFlush();

    await queueRideDeletion(getServices(), await readOnlyRide(getServices()));
    await flushEdits();

    expect(await getServerRides()).toEqual([]);
    expect(findKeys(/tracks\//i)).toEqual([]);
  });

  it('shows the bonus that an overlapping ride regains', async () => {
    await saveAndFlush();
    const firstRide = await readOnlyRide(getServices());
    await saveAndFlush(createFinishedRide(PATH_START_MS + 10 * MINUTE_MS));

    await queueRideDeletion(getServices(), firstRide);
    await flushEdits();

    expect(await readHistory(getServices())).toMatchObject([{ bonusMinutes: 20 }]);
  });
});

describe('the offline copy', () => {
  it('holds the latest ride and its track on a new phone', async () => {
    await saveAndFlush();
    app.close();
    app = new HeadlessApp();
    await app.services.session.signIn(rider.account);

    await prefetchRideData(getServices(), PATH_START_MS);
    await app.restart();

    const reference = getRideReference(await readOnlyRide(getServices()));
    expect(await getServices().rides.tracks.getTrack(reference)).toMatchObject({
      startedAt: PATH_START_MS,
    });
  });

  it('is cleared by signing out', async () => {
    await saveAndFlush();

    await app.services.session.signOut();

    expect(findKeys(/\/cache\//)).toEqual([]);
  });
});

describe('a kill during saving and uploading', () => {
  /** Resolves when write number `writeIndex` is attempted. It and all later writes never finish. */
  function killAtWrite(writeIndex: number): Promise<void> {
    const { setItem, multiRemove } = app.storage;
    let writeCount = 0;
    return new Promise((resolve) => {
      const runWrite = (write: () => Promise<void>): Promise<void> =>
        writeCount++ < writeIndex ? write() : new Promise(() => resolve());
      jest
        .spyOn(app.storage, 'setItem')
        .mockImplementation((key, value) => runWrite(() => setItem(key, value)));
      jest
        .spyOn(app.storage, 'multiRemove')
        .mockImplementation((keys) => runWrite(() => multiRemove(keys)));
    });
  }

  async function saveRecording(): Promise<void> {
    const services = getServices();
    await app.services.recorder.save((ride) => saveRide(services, ride, null));
    await queueMissingUploads(services);
    await services.editQueue.flushEdits();
  }

  it.each(Array.from({ length: 15 }, (_, index) => index))(
    'at write %i ends with one synced ride',
    async (writeIndex) => {
      const { recorder, adapters } = app.services;
      await recorder.start(null, { title: '', body: '' });
      const startMs = Date.now();
      await (adapters.location as FakeLocationAdapter).deliverFixes(
        new PathBuilder({ startMs }).move(1_200, 2).fixes,
      );
      await recorder.stop();
      await Promise.race([killAtWrite(writeIndex), saveRecording()]);
      jest.restoreAllMocks();

      await app.restart(adapters.firebase);
      await waitForState(app.services.recorder.store, ({ phase }) => phase !== 'loading');
      await releaseSavedRecording(getServices(), app.services.recorder);
      await saveRecording();

      expect(await getServerRides()).toMatchObject([{ bonusMinutes: 20 }]);
      expect(await readHistory(getServices(), startMs)).toMatchObject([{ syncState: 'synced' }]);
      expect(findKeys(/\/(localRides|localTracks|edits|recordings)\//)).toEqual([]);
    },
  );
});
