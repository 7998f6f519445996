import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { createPreviewSetting } from '@/dev/preview/preview-setting';
import type { KeyValueStorage } from '@/types/adapters';

export const isStorageFullSetting = createPreviewSetting('isStorageFull', false);

/** Uses IndexedDB, because `localStorage` holds less than a phone's AsyncStorage. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('concho-storage', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async setItem(key, value) {
      if (isStorageFullSetting.getState()) throw new Error(`Storage is full: ${key} not written.`);
      await set(key, value, store);
    },
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}
