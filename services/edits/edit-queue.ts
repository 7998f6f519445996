import pLimit from 'p-limit';

import { MINUTE_MS, SECOND_MS } from '@/domain/dates';
import {
  pendingEditSchema,
  syncNoticeSchema,
  type Edit,
  type EditOutcome,
  type PendingEdit,
  type SyncNotice,
} from '@/domain/edits';
import { RemoteError } from '@/services/remote-error';
import type { ScopedStorage } from '@/services/scoped-storage';
import { StoredCollection } from '@/services/stored-collection';
import type { Clock } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const ID_LENGTH = 10;

interface EditQueueDependencies {
  storage: ScopedStorage;
  clock: Clock;
  /** Must be idempotent, and must update the cache before it resolves. */
  sendEdit(edit: Edit): Promise<EditOutcome>;
}

/** The member's edits, stored before the UI confirms them, and sent one at a time in order. */
export class EditQueue {
  readonly pendingEdits: StoredCollection<PendingEdit>;
  readonly notices: StoredCollection<SyncNotice>;
  private readonly serializeEnqueue = pLimit(1);
  private readonly serializeFlush = pLimit(1);
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isClosed = false;

  constructor(private readonly dependencies: EditQueueDependencies) {
    const { storage } = dependencies;
    this.pendingEdits = new StoredCollection(storage.createScope('edits'), pendingEditSchema);
    this.notices = new StoredCollection(storage.createScope('notices'), syncNoticeSchema);
  }

  /** Resolves once `edit` is stored. Sending continues in the background. */
  async enqueueEdit(edit: Edit): Promise<void> {
    await this.serializeEnqueue(async () => {
      const id = await this.createNextId();
      await this.pendingEdits.putItem({ id, createdAt: this.dependencies.clock.getNow(), edit });
    });
    void this.flushEdits();
  }

  /** Sends edits until none is left or one fails, which schedules a retry. Never rejects. */
  flushEdits(): Promise<void> {
    return this.serializeFlush(async () => {
      clearTimeout(this.retryTimer);
      try {
        while (await this.sendNextEdit()) this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      } catch (error) {
        if (!(error instanceof RemoteError)) logWarning('Could not process a pending edit.', error);
        this.scheduleRetry();
      }
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  /** Returns false if there is nothing to send. */
  private async sendNextEdit(): Promise<boolean> {
    const [pendingEdit] = (await this.pendingEdits.getState()).items;
    if (!pendingEdit || this.isClosed) return false;
    const outcome = await this.dependencies.sendEdit(pendingEdit.edit).catch((error: unknown) => {
      if (error instanceof RemoteError && error.kind === 'refused') return error.code;
      throw error;
    });
    if (outcome !== 'applied') await this.notices.putItem({ ...pendingEdit, reason: outcome });
    await this.pendingEdits.removeItem(pendingEdit.id);
    return true;
  }

  private scheduleRetry(): void {
    if (this.isClosed) return;
    this.retryTimer = setTimeout(() => void this.flushEdits(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  /** A notice keeps its edit's id, so the next id follows both collections. */
  private async createNextId(): Promise<string> {
    const states = [await this.pendingEdits.getState(), await this.notices.getState()];
    const ids = states.flatMap((state) => [
      ...state.items.map((item) => item.id),
      ...state.unreadableIds,
    ]);
    return String(Math.max(0, ...ids.map(Number)) + 1).padStart(ID_LENGTH, '0');
  }
}
