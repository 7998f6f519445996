import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/types/adapters';

/** Uses IndexedDB, because `localStorage` holds less than a phone's AsyncStorage. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('concho-storage', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}
