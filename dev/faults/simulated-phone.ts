import { setImmediate as waitForNextTask } from 'node:timers/promises';

import pLimit from 'p-limit';

import { PATH_START_MS } from '@/dev/rides/path-builder';
import { createSignedOutClients } from '@/dev/testing/clients';
import { createInMemoryStorage } from '@/dev/testing/in-memory-storage';

import type { FaultInjector } from './fault-injector';

/** What outlives a process of the app: the disk, the Firebase user, the clock and the network. */
export class SimulatedPhone {
  readonly storage = createInMemoryStorage();
  readonly files = new Map<string, Uint8Array>();
  readonly firebase = createSignedOutClients();
  /** One request at a time, so that a seed always gives the same order of responses. */
  readonly requestQueue = pLimit(1);
  readonly delayedRequests: (() => Promise<unknown>)[] = [];
  nowMs = PATH_START_MS;
  isOnline = true;

  constructor(readonly injector: FaultInjector) {}

  /** Resolves once the app's background work has no request left. */
  async waitUntilIdle(): Promise<void> {
    do {
      await this.requestQueue(() => undefined);
      await waitForNextTask();
    } while (this.requestQueue.activeCount > 0);
  }

  async deliverDelayedRequests(): Promise<void> {
    for (const sendRequest of this.delayedRequests.splice(0)) await sendRequest();
  }
}
