import { randomUUID } from 'node:crypto';

import type { StoreApi } from 'zustand/vanilla';

import { createInMemoryNotifications } from '@/dev/in-memory-notifications';
import { createAppServices, type AppServices } from '@/services/app-services';
import type { MemberServices } from '@/services/member-services';
import type { Adapters, FirebaseClients } from '@/types/adapters';

import { createSignedOutClients } from './clients';
import { createFakeLocationAdapter } from './fake-location-adapter';
import { createInMemoryFiles } from './in-memory-files';
import { createInMemoryStorage } from './in-memory-storage';

export function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (isExpected(store.getState())) return resolve();
    store.subscribe((state) => isExpected(state) && resolve());
  });
}

/** The app's real services with no view, on in-memory storage, against the emulators. */
export class HeadlessApp {
  readonly storage = createInMemoryStorage();
  readonly files = createInMemoryFiles();
  readonly notifications = createInMemoryNotifications();
  services = this.createServices(createSignedOutClients());

  getMemberServices(): MemberServices {
    const memberServices = this.services.memberServices.getState();
    if (!memberServices) throw new Error('HeadlessApp has no signed-in member.');
    return memberServices;
  }

  /** Starts a new process on the same storage. By default, Firebase Auth has lost its user. */
  async restart(firebase = createSignedOutClients()): Promise<void> {
    this.close();
    this.services = this.createServices(firebase);
    await waitForState(this.services.session.store, ({ isLoaded }) => isLoaded);
  }

  close(): void {
    this.services.memberServices.getState()?.close();
  }

  private createServices(firebase: FirebaseClients): AppServices {
    const { storage, files, notifications } = this;
    const adapters: Partial<Record<keyof Adapters, unknown>> = {
      firebase,
      storage,
      files,
      notifications,
      clock: { getNow: Date.now },
      network: { subscribe: () => () => undefined },
      location: createFakeLocationAdapter(),
      device: { createUuid: randomUUID },
    };
    // Only views use the other adapters.
    return createAppServices(adapters as Adapters);
  }
}
