import type { KeyValueStorage } from '@/types/adapters';

export interface InMemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, `setItem` rejects as it does on a full disk. */
  isFull: boolean;
}

export function createInMemoryStorage(): InMemoryStorage {
  const values = new Map<string, string>();
  const storage: InMemoryStorage = {
    values,
    isFull: false,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (storage.isFull) throw new Error('database or disk is full');
      values.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
