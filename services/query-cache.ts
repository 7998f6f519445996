import { QueryClient, type QueryObserverOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { MINUTE_MS } from '@/domain/dates';
import { logWarning } from '@/utils/logger';

import type { ScopedStorage } from './scoped-storage';

/** The storage scope for copies of server data, which signing out clears. */
export const CACHE_SCOPE_NAME = 'cache';

const DEFAULT_FRESH_MS = 15 * MINUTE_MS;

/** Server data that is cached on the phone under `key`. */
export interface Resource<Data> {
  key: readonly string[];
  schema: z.ZodType<Data>;
  fetchData(): Promise<Data>;
  /** How long a cache entry is shown without a refetch. The default is 15 minutes. */
  freshMs?: number;
}

const cacheEntrySchema = z.object({ updatedAt: z.number(), data: z.unknown() });

/** A React Query client whose successful reads persist, each under its own storage key. */
export class QueryCache {
  readonly client = new QueryClient({
    defaultOptions: {
      // The connectivity signal can be wrong, so it triggers refetches but never blocks a request.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      // A mutation's variables can hold a password, so they are not kept after its screen closes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  private readonly restorations = new Map<string, Promise<true>>();
  private isClosed = false;

  constructor(private readonly storage: ScopedStorage) {}

  getQueryOptions<Data>(resource: Resource<Data>): QueryObserverOptions<Data> {
    return {
      queryKey: resource.key,
      staleTime: resource.freshMs ?? DEFAULT_FRESH_MS,
      queryFn: async ({ signal }) => {
        const data = await resource.fetchData();
        if (!signal.aborted) await this.persistOrLog(resource, data, Date.now());
        return data;
      },
    };
  }

  /** Loads the stored cache entry into memory, once. An unreadable entry is left to be refetched. */
  restoreEntry<Data>(resource: Resource<Data>): Promise<true> {
    const storageKey = getStorageKey(resource);
    const restoration = this.restorations.get(storageKey) ?? this.readEntry(resource);
    this.restorations.set(storageKey, restoration);
    return restoration;
  }

  /** Returns the cached data, of any age, without a request. */
  async getCachedData<Data>(resource: Resource<Data>): Promise<Data | undefined> {
    await this.restoreEntry(resource);
    return this.client.getQueryData<Data>(resource.key);
  }

  /** Returns the cached data while it is fresh, and otherwise reads from the server. */
  async getFreshData<Data>(resource: Resource<Data>): Promise<Data> {
    await this.restoreEntry(resource);
    return this.client.fetchQuery(this.getQueryOptions(resource));
  }

  /** Like `getFreshData`, for the background: a failure shows only in the query's state. */
  async prefetchData<Data>(resource: Resource<Data>): Promise<void> {
    await this.restoreEntry(resource);
    await this.client.prefetchQuery(this.getQueryOptions(resource));
  }

  /** Like `prefetchData`, whatever the cache entry's age. */
  refreshData<Data>(resource: Resource<Data>): Promise<void> {
    return this.prefetchData({ ...resource, freshMs: 0 });
  }

  /** Returns those of `resources` that have no stored cache entry, without loading any. */
  async selectUnstored<Item extends Pick<Resource<unknown>, 'key'>>(
    resources: readonly Item[],
  ): Promise<Item[]> {
    const storedKeys = new Set(await this.storage.listKeys());
    return resources.filter((resource) => !storedKeys.has(getStorageKey(resource)));
  }

  /** Caches `data` that a read of several resources has returned, as its own read would. */
  async storeData<Data>(resource: Resource<Data>, data: Data): Promise<void> {
    await this.restoreEntry(resource);
    this.client.setQueryData(resource.key, data);
    await this.persistOrLog(resource, data, Date.now());
  }

  /**
   * Applies a write that the server has confirmed to the cache entry, if there is one, and keeps
   * its "last updated" time. Rejects if the entry cannot be stored.
   */
  async updateData<Data>(resource: Resource<Data>, update: (data: Data) => Data): Promise<void> {
    await this.restoreEntry(resource);
    const filter = { queryKey: resource.key, exact: true };
    // A read that started before the write would bring the old value back.
    const wasFetching = this.client.isFetching(filter) > 0;
    await this.client.cancelQueries(filter);
    const state = this.client.getQueryState<Data>(resource.key);
    if (state?.data !== undefined) {
      const data = update(state.data);
      this.client.setQueryData(resource.key, data, { updatedAt: state.dataUpdatedAt });
      await this.persist(resource, data, state.dataUpdatedAt);
    }
    if (wasFetching) void this.client.invalidateQueries(filter);
  }

  /** Stops reads that are still in flight from being stored. */
  close(): void {
    this.isClosed = true;
  }

  private async readEntry<Data>(resource: Resource<Data>): Promise<true> {
    try {
      const entry = await this.storage.readValue(getStorageKey(resource), cacheEntrySchema);
      if (entry) {
        const data = resource.schema.parse(entry.data);
        this.client.setQueryData(resource.key, data, { updatedAt: entry.updatedAt });
      }
    } catch (error) {
      logWarning(`Could not restore the cache entry ${getStorageKey(resource)}.`, error);
    }
    return true;
  }

  private async persist<Data>(
    resource: Resource<Data>,
    data: Data,
    updatedAt: number,
  ): Promise<void> {
    if (!this.isClosed) await this.storage.writeValue(getStorageKey(resource), { updatedAt, data });
  }

  /** Data that was just read is shown even if the disk is full. */
  private async persistOrLog<Data>(
    resource: Resource<Data>,
    data: Data,
    updatedAt: number,
  ): Promise<void> {
    try {
      await this.persist(resource, data, updatedAt);
    } catch (error) {
      logWarning(`Could not store the cache entry ${getStorageKey(resource)}.`, error);
    }
  }
}

function getStorageKey(resource: Pick<Resource<unknown>, 'key'>): string {
  return resource.key.join('/');
}
