import type { Account } from '@/domain/account';

import type { BackendClient } from './backend-client';
import type { QueryCache } from './query-cache';
import type { ScopedStorage } from './scoped-storage';

/** Where server data comes from and is cached: for a signed-out visitor, or for one account. */
export interface DataScope {
  account: Account | null;
  backend: BackendClient;
  cache: QueryCache;
}

export interface AccountScope extends DataScope {
  account: Account;
  storage: ScopedStorage;
  /** Rechecks the account's link on the server, and ends the scope if the link is gone. */
  refreshLink(): Promise<void>;
}
