import { PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { generateRideFixes } from '@/dev/rides/route-generator';
import { createSignedOutClients } from '@/dev/testing/clients';
import { createInMemoryStorage, type InMemoryStorage } from '@/dev/testing/in-memory-storage';
import { ACCOUNT, RecorderHarness } from '@/dev/testing/recorder-harness';
import { getRideReference } from '@/domain/rides/ride-edits';
import { buildContinuousTrack } from '@/domain/rides/track';
import { encodeTrack } from '@/domain/rides/track-encoding';
import { BackendClient } from '@/services/backend-client';
import { createMemberServices, type MemberServices } from '@/services/member-services';
import { QueryCache } from '@/services/query-cache';
import {
  queueMissingUploads,
  queueRideDeletion,
  queueRideNotes,
  releaseSavedRecording,
  saveRide,
} from '@/services/rides/saved-rides';
import { ScopedStorage, StorageWriteError } from '@/services/scoped-storage';

import { createFinishedRide, readHistory, readOnlyRide } from './saved-ride-fixtures';

const MAX_READABLE_LENGTH = 2 * 1_024 * 1_024;

let storage: InMemoryStorage;
let services: MemberServices;

/** Firebase Auth has no user, so no request is made and every edit stays queued. */
function launch(): void {
  services?.close();
  const accountStorage = new ScopedStorage(storage);
  const scope = {
    account: ACCOUNT,
    storage: accountStorage,
    backend: new BackendClient(createSignedOutClients(), ACCOUNT.uid),
    cache: new QueryCache(accountStorage.createScope('cache')),
    refreshLink: async () => undefined,
  };
  services = createMemberServices(scope, { getNow: () => PATH_START_MS });
}

async function getQueuedKinds(): Promise<string[]> {
  return (await services.editQueue.pendingEdits.getState()).items.map(({ edit }) => edit.kind);
}

function getKeys(scopeName: string): string[] {
  return [...storage.values.keys()].filter((key) => key.includes(`/${scopeName}/`));
}

beforeEach(() => {
  storage = createInMemoryStorage();
  launch();
});
afterEach(() => {
  services.close();
  jest.restoreAllMocks();
});

describe('saveRide', () => {
  it('lists the ride as local after a restart', async () => {
    await saveRide(services, createFinishedRide(), 'Windy');

    launch();

    expect(await readHistory(services)).toMatchObject([
      { syncState: 'local', bonusMinutes: 20, notes: 'Windy' },
    ]);
  });

  it('queues one upload when the same ride is saved twice', async () => {
    const ride = createFinishedRide();

    await Promise.all([saveRide(services, ride, null), saveRide(services, ride, null)]);

    expect(await getQueuedKinds()).toEqual(['rideUpload']);
  });

  it('rejects on a full disk, so that the recorder keeps the ride', async () => {
    storage.isFull = true;

    await expect(saveRide(services, createFinishedRide(), null)).rejects.toThrow(StorageWriteError);
  });

  it('loads 200 rides of 3,600 fixes from storage that fails above 2 MB', async () => {
    const track = buildContinuousTrack(
      generateRideFixes({ startMs: PATH_START_MS, durationSeconds: 7_198 }),
    );
    for (let index = 0; index < 200; index++) {
      await saveRide(services, { rideId: `ride-${index}`, horseId: null, track }, null);
    }
    jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      const value = storage.values.get(key) ?? null;
      if (value && value.length > MAX_READABLE_LENGTH) throw new Error('Row too big');
      return value;
    });

    launch();
    const rides = await readHistory(services);
    const tracks = await Promise.all(
      rides.map((ride) => services.rides.tracks.getTrack(getRideReference(ride))),
    );

    expect(tracks.filter((track) => track !== null)).toHaveLength(200);
  });
});

describe('the history', () => {
  it('reads no track', async () => {
    await saveRide(services, createFinishedRide(), null);
    const getItem = jest.spyOn(storage, 'getItem');

    launch();
    await readHistory(services);

    expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/tracks\//i));
  });

  it('keeps the track of a ride that cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await saveRide(services, createFinishedRide(), null);
    getKeys('localRides').forEach((key) => storage.values.set(key, '{"truncated'));

    launch();
    await services.editQueue.flushEdits();

    expect(getKeys('localTracks')).toHaveLength(1);
  });
});

describe('the edit queue', () => {
  it('holds notes and a deletion behind the upload', async () => {
    await saveRide(services, createFinishedRide(), null);
    await queueRideNotes(services, await readOnlyRide(services), 'Muddy');
    await queueRideDeletion(services, await readOnlyRide(services));

    expect(await getQueuedKinds()).toEqual(['rideUpload', 'rideNotes', 'rideDeletion']);
  });

  it('gets the upload that a kill left out', async () => {
    await saveRide(services, createFinishedRide(), null);
    await storage.multiRemove(getKeys('edits'));

    launch();
    await queueMissingUploads(services);

    expect(await getQueuedKinds()).toEqual(['rideUpload']);
  });

  it('marks a ride with an unreadable track as refused, and moves on', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await saveRide(services, createFinishedRide(), null);
    getKeys('localTracks').forEach((key) => storage.values.set(key, '{"truncated'));

    await services.editQueue.flushEdits();

    expect(await readOnlyRide(services)).toMatchObject({ refusal: 'invalidTrack' });
    expect(await getQueuedKinds()).toEqual([]);
  });
});

describe('releaseSavedRecording', () => {
  async function stopRide(): Promise<RecorderHarness> {
    const harness = await RecorderHarness.startRide();
    await harness.deliver(new PathBuilder().move(1_200, 2).fixes);
    await harness.recorder.stop();
    return harness;
  }

  it('removes a recording whose ride is saved', async () => {
    const harness = await stopRide();
    await saveRide(
      services,
      { rideId: 'ride-1', horseId: null, track: harness.getStoppedTrack() },
      null,
    );

    await releaseSavedRecording(services, harness.recorder);

    expect(harness.getPhase()).toBe('idle');
  });

  it('keeps a recording whose ride is not saved', async () => {
    const harness = await stopRide();

    await releaseSavedRecording(services, harness.recorder);

    expect(harness.getPhase()).toBe('stopped');
  });
});

describe('the track cache', () => {
  it('evicts the oldest ride beyond 30', async () => {
    const { tracks } = services.rides;
    const track = encodeTrack(createFinishedRide().track);
    for (let index = 0; index <= 30; index++) {
      await tracks.cacheTrack({ rideId: `ride-${index}`, startedAt: PATH_START_MS + index }, track);
    }

    expect(getKeys('rideTracks')).toHaveLength(30);
    expect(await tracks.hasCachedTrack({ rideId: 'ride-0', startedAt: PATH_START_MS })).toBe(false);
  });
});
