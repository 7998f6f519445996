import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logWarning } from '@/utils/logger';

import type { ScopedStorage } from './scoped-storage';

/** One setting. It has `defaultValue` until it is loaded, and if it is missing or unreadable. */
export class StoredValue<Value> {
  readonly store: StoreApi<{ isLoaded: boolean; value: Value }>;
  private readonly serialize = pLimit(1);

  constructor(
    private readonly storage: ScopedStorage,
    private readonly key: string,
    schema: z.ZodType<Value>,
    defaultValue: Value,
  ) {
    this.store = createStore<{ isLoaded: boolean; value: Value }>(() => ({
      isLoaded: false,
      value: defaultValue,
    }));
    void this.serialize(async () => {
      const value = await storage.readValue(key, schema).catch((error: unknown) => {
        logWarning(`Could not read the setting ${key}.`, error);
        return null;
      });
      this.store.setState({ isLoaded: true, value: value ?? defaultValue });
    });
  }

  /** Rejects, and keeps the current value, if the write fails. */
  updateValue(update: (value: Value) => Value): Promise<void> {
    return this.serialize(async () => {
      const value = update(this.store.getState().value);
      await this.storage.writeValue(this.key, value);
      this.store.setState({ value });
    });
  }
}
