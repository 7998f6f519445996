import { z } from 'zod';

import { createInMemoryStorage, type InMemoryStorage } from '@/dev/testing/in-memory-storage';
import { QueryCache, type Resource } from '@/services/query-cache';
import { ScopedStorage } from '@/services/scoped-storage';

function createResource(fetchData: () => Promise<string[]>): Resource<string[]> {
  return { key: ['horses'], schema: z.array(z.string()), fetchData };
}

function createPendingResource(): { resource: Resource<string[]>; respond(data: string[]): void } {
  let respond: (data: string[]) => void = () => undefined;
  const response = new Promise<string[]>((resolve) => (respond = resolve));
  return { resource: createResource(() => response), respond: (data) => respond(data) };
}

const twoHorses = createResource(async () => ['Whiskey', 'Sage']);
const unreachable = createResource(() => Promise.reject(new Error('No network.')));

let storage: InMemoryStorage;

function launchCache(): QueryCache {
  return new QueryCache(new ScopedStorage(storage));
}

beforeEach(() => {
  storage = createInMemoryStorage();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe('QueryCache', () => {
  it('restores a successful read after a restart', async () => {
    await launchCache().getFreshData(twoHorses);

    expect(await launchCache().getCachedData(unreachable)).toEqual(['Whiskey', 'Sage']);
  });

  it('makes no request after a restart while the cache entry is fresh', async () => {
    await launchCache().getFreshData(twoHorses);
    const fetchData = jest.fn();

    await launchCache().prefetchData(createResource(fetchData));

    expect(fetchData).not.toHaveBeenCalled();
  });

  it('restores data that was stored without a read of its own', async () => {
    await launchCache().storeData(unreachable, ['Whiskey']);

    expect(await launchCache().getCachedData(unreachable)).toEqual(['Whiskey']);
  });

  it('selects the resources that have no stored entry', async () => {
    await launchCache().getFreshData(twoHorses);

    const unstored = await launchCache().selectUnstored([{ key: ['horses'] }, { key: ['dogs'] }]);

    expect(unstored).toEqual([{ key: ['dogs'] }]);
  });

  it('leaves the stored entry and its time unchanged when a refetch fails', async () => {
    await launchCache().getFreshData(twoHorses);
    const storedValues = new Map(storage.values);

    await launchCache().refreshData(unreachable);

    expect(storage.values).toEqual(storedValues);
  });

  it('refetches an unreadable cache entry', async () => {
    storage.values.set('concho/v1/horses', '{"updatedAt":');

    expect(await launchCache().getFreshData(twoHorses)).toEqual(['Whiskey', 'Sage']);
  });

  it('returns fetched data although the disk is full', async () => {
    storage.isFull = true;

    expect(await launchCache().getFreshData(twoHorses)).toEqual(['Whiskey', 'Sage']);
  });

  it('stores a confirmed write', async () => {
    const cache = launchCache();
    await cache.getFreshData(twoHorses);

    await cache.updateData(twoHorses, (names) => [...names, 'Dakota']);

    expect(await launchCache().getCachedData(unreachable)).toEqual(['Whiskey', 'Sage', 'Dakota']);
  });

  it('does not let a read that started earlier undo a confirmed write', async () => {
    const cache = launchCache();
    await cache.getFreshData(twoHorses);
    const { resource, respond } = createPendingResource();
    const refresh = cache.refreshData(resource);

    await cache.updateData(resource, () => ['Dakota']);
    respond(['Whiskey', 'Sage']);
    await refresh;

    expect(await launchCache().getCachedData(unreachable)).toEqual(['Dakota']);
  });

  it('stores nothing that arrives after it is closed', async () => {
    const cache = launchCache();
    const { resource, respond } = createPendingResource();
    const refresh = cache.refreshData(resource);

    cache.close();
    respond(['Whiskey']);
    await refresh;

    expect(storage.values.size).toBe(0);
  });
});
