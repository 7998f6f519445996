import type { Account } from '@/domain/account';
import type { ScopedStorage } from '@/services/scoped-storage';

interface AccountDataOwner {
  removeAccountData(account: Account): Promise<void>;
}

/**
 * Removes everything that the phone keeps for the login `uid`, under every member that it was ever
 * linked to. `owners` keep account data in memory or outside the account's storage scope.
 */
export async function removeLoginData(
  storage: ScopedStorage,
  owners: readonly AccountDataOwner[],
  uid: string,
): Promise<void> {
  const loginStorage = storage.createScope(`accounts/${uid}`);
  const keys = await loginStorage.listKeys();
  for (const memberId of new Set(keys.map((key) => key.slice(0, key.indexOf('/'))))) {
    for (const owner of owners) await owner.removeAccountData({ uid, memberId });
  }
  await loginStorage.removeAll();
}
