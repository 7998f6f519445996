import { z } from 'zod';

import { createInMemoryStorage, type InMemoryStorage } from '@/dev/testing/in-memory-storage';
import { ScopedStorage, StorageWriteError } from '@/services/scoped-storage';
import { StoredCollection } from '@/services/stored-collection';

let storage: InMemoryStorage;

function openCollection(): StoredCollection<{ id: string }> {
  const scope = new ScopedStorage(storage).createScope('drafts');
  return new StoredCollection(scope, z.object({ id: z.string() }));
}

beforeEach(() => {
  storage = createInMemoryStorage();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe('StoredCollection', () => {
  it('loads its items in id order after a restart', async () => {
    const collection = openCollection();
    await collection.putItem({ id: 'b' });
    await collection.putItem({ id: 'a' });

    expect((await openCollection().getState()).items).toEqual([{ id: 'a' }, { id: 'b' }]);
  });

  it('does not show an item whose write failed', async () => {
    const collection = openCollection();
    storage.isFull = true;

    await expect(collection.putItem({ id: 'a' })).rejects.toBeInstanceOf(StorageWriteError);

    expect(collection.store.getState().items).toEqual([]);
  });

  it('reports an unreadable value beside the readable ones', async () => {
    storage.values.set('concho/v1/drafts/a', '{"id":');
    storage.values.set('concho/v1/drafts/b', '{"id":"b"}');

    expect(await openCollection().getState()).toEqual({
      isLoaded: true,
      items: [{ id: 'b' }],
      unreadableIds: ['a'],
    });
  });

  it('leaves an unreadable value in storage', async () => {
    storage.values.set('concho/v1/drafts/a', '{"id":');

    await openCollection().putItem({ id: 'b' });

    expect(storage.values.get('concho/v1/drafts/a')).toBe('{"id":');
  });
});
