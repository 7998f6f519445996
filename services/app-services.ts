import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAccountScopeName, type Account } from '@/domain/account';
import type { Adapters } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

import { getLinkedAccount } from './account/login';
import { removeLoginData } from './account/login-data';
import { BackendClient } from './backend-client';
import type { DataScope } from './data-scope';
import { DocumentLibrary } from './documents/document-library';
import { createMemberServices, type MemberServices } from './member-services';
import { createPreferences, type Preferences } from './preferences';
import { CACHE_SCOPE_NAME, QueryCache } from './query-cache';
import { ReminderScheduler } from './reminders/reminder-scheduler';
import { RideRecorder } from './rides/ride-recorder';
import { ScopedStorage } from './scoped-storage';
import { Session } from './session';
import type { StoredValue } from './stored-value';

/** The services that live as long as the process. They run with no view mounted, too. */
export interface AppServices {
  adapters: Adapters;
  storage: ScopedStorage;
  preferences: StoredValue<Preferences>;
  session: Session;
  connectivity: StoreApi<{ isOnline: boolean }>;
  publicScope: DataScope;
  documents: DocumentLibrary;
  recorder: RideRecorder;
  reminders: ReminderScheduler;
  /** `null` while no member is signed in. */
  memberServices: StoreApi<MemberServices | null>;
}

export function createAppServices(adapters: Adapters): AppServices {
  const { firebase, location, clock, device } = adapters;
  const storage = new ScopedStorage(adapters.storage);
  const session = new Session({ firebase, storage, clearServerCopies, clearLoginData });
  const documents = new DocumentLibrary({ storage, files: adapters.files });
  const recorder = new RideRecorder({ storage, location, clock, createUuid: device.createUuid });
  const reminders = new ReminderScheduler(adapters.notifications, clock);
  const memberServices = createStore<MemberServices | null>(() => null);
  const connectivity = createStore<{ isOnline: boolean }>(() => ({ isOnline: true }));

  async function clearServerCopies(account: Account): Promise<void> {
    const accountStorage = storage.createScope(getAccountScopeName(account));
    await accountStorage.createScope(CACHE_SCOPE_NAME).removeAll();
    await documents.removeAccountData(account);
  }

  function clearLoginData(uid: string): Promise<void> {
    return removeLoginData(storage, [recorder, documents], uid);
  }

  function openAccount(account: Account): MemberServices {
    const accountStorage = storage.createScope(getAccountScopeName(account));
    const scope = {
      account,
      storage: accountStorage,
      backend: new BackendClient(firebase, account.uid),
      cache: new QueryCache(accountStorage.createScope(CACHE_SCOPE_NAME)),
      refreshLink: () => session.refreshLink(),
    };
    return createMemberServices(scope, clock);
  }

  session.store.subscribe(({ login }) => {
    const account = getLinkedAccount(login);
    recorder
      .setAccount(account)
      .catch((error: unknown) => logWarning('Could not load the recording.', error));
    void reminders.setAccount(account);
    const current = memberServices.getState();
    const isSameAccount =
      account?.uid === current?.account.uid && account?.memberId === current?.account.memberId;
    if (isSameAccount) return;
    current?.close();
    memberServices.setState(account && openAccount(account), true);
  });
  adapters.network.subscribe((isOnline) => connectivity.setState({ isOnline }));

  return {
    adapters,
    storage,
    preferences: createPreferences(storage),
    session,
    connectivity,
    publicScope: {
      account: null,
      backend: new BackendClient(firebase, null),
      cache: new QueryCache(storage.createScope('public').createScope(CACHE_SCOPE_NAME)),
    },
    documents,
    recorder,
    reminders,
    memberServices,
  };
}
