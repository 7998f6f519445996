import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { logWarning } from '@/utils/logger';

import type { ScopedStorage } from './scoped-storage';

export interface CollectionState<Item> {
  isLoaded: boolean;
  /** Sorted by id. */
  items: Item[];
  /** Values that could not be read. They stay in storage, untouched. */
  unreadableIds: string[];
}

/** Items that exist only on the phone, each under its own key. State changes after the write. */
export class StoredCollection<Item extends { id: string }> {
  readonly store = createStore<CollectionState<Item>>(() => ({
    isLoaded: false,
    items: [],
    unreadableIds: [],
  }));
  private readonly serialize = pLimit(1);

  constructor(
    private readonly storage: ScopedStorage,
    private readonly schema: z.ZodType<Item>,
  ) {
    this.getState().catch((error: unknown) => logWarning('Could not list stored items.', error));
  }

  /** Returns the state after loading and after every earlier write. */
  getState(): Promise<CollectionState<Item>> {
    return this.runLoaded(async () => this.store.getState());
  }

  async getItem(id: string): Promise<Item | undefined> {
    return (await this.getState()).items.find((item) => item.id === id);
  }

  putItem(item: Item): Promise<void> {
    return this.runLoaded(async () => {
      await this.storage.writeValue(item.id, item);
      const items = [...this.getItemsExcept(item.id), item];
      this.store.setState({ items: items.sort((left, right) => (left.id < right.id ? -1 : 1)) });
    });
  }

  removeItem(id: string): Promise<void> {
    return this.runLoaded(async () => {
      await this.storage.removeValues([id]);
      this.store.setState({ items: this.getItemsExcept(id) });
    });
  }

  private getItemsExcept(id: string): Item[] {
    return this.store.getState().items.filter((item) => item.id !== id);
  }

  private runLoaded<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.serialize(async () => {
      if (!this.store.getState().isLoaded) await this.loadItems();
      return operation();
    });
  }

  private async loadItems(): Promise<void> {
    const items: Item[] = [];
    const unreadableIds: string[] = [];
    for (const id of await this.storage.listKeys()) {
      try {
        const item = await this.storage.readValue(id, this.schema);
        if (item) items.push(item);
      } catch (error) {
        logWarning(`Could not read the stored item ${id}.`, error);
        unreadableIds.push(id);
      }
    }
    this.store.setState({ isLoaded: true, items, unreadableIds });
  }
}
