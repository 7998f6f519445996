import type { z } from 'zod';

import type { KeyValueStorage } from '@/types/adapters';

const ROOT_PREFIX = 'concho/v1/';

/** The stored value exists but is not valid JSON of the expected schema. */
export class InvalidStoredValueError extends Error {
  override readonly name = 'InvalidStoredValueError';

  constructor(key: string, cause: unknown) {
    super(`The value of storage key "${key}" does not match its schema.`, { cause });
  }
}

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(key: string, cause: unknown) {
    super(`Could not write storage key "${key}": ${String(cause)}`, { cause });
  }
}

/** JSON values under one key prefix. Every key starts with the storage format's version. */
export class ScopedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string = ROOT_PREFIX,
  ) {}

  createScope(name: string): ScopedStorage {
    return new ScopedStorage(this.storage, `${this.prefix}${name}/`);
  }

  /** Returns `null` only for a missing key. A failed read or an invalid value rejects. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const json = await this.storage.getItem(this.prefix + key);
    if (json === null) return null;
    try {
      return schema.parse(JSON.parse(json));
    } catch (error) {
      throw new InvalidStoredValueError(this.prefix + key, error);
    }
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    try {
      await this.storage.setItem(this.prefix + key, JSON.stringify(value));
    } catch (error) {
      throw new StorageWriteError(this.prefix + key, error);
    }
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    // AsyncStorage rejects an empty key list.
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Returns this scope's keys, without the prefix, sorted. */
  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  async removeAll(): Promise<void> {
    await this.removeValues(await this.listKeys());
  }
}
