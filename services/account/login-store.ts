import { onAuthStateChanged, signOut, type User } from 'firebase/auth';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/domain/account';
import type { ScopedStorage } from '@/services/scoped-storage';
import type { FirebaseClients } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

import { getLinkedAccount, loginSchema, type Login, type SessionState } from './login';

const SESSION_KEY = 'session';

export interface LoginStoreDependencies {
  firebase: FirebaseClients;
  storage: ScopedStorage;
  /** Removes what the phone has copied from the server, and keeps what is not yet synced. */
  clearServerCopies(account: Account): Promise<void>;
  /** Removes everything of a deleted login, unsynced data included. */
  clearLoginData(uid: string): Promise<void>;
}

function isUserMissing(login: Login | null, user: User | null): boolean {
  return login !== null && login.uid !== user?.uid;
}

/** The stored login decides who is signed in, so a launch never waits for Firebase Auth. */
export class LoginStore {
  readonly store = createStore<SessionState>(() => ({
    isLoaded: false,
    login: null,
    needsPassword: false,
  }));
  private readonly serialize = pLimit(1);

  constructor(private readonly dependencies: LoginStoreDependencies) {
    void this.restoreLogin();
  }

  requireLogin(): Login {
    const { login } = this.store.getState();
    if (!login) throw new Error('The session has no login.');
    return login;
  }

  setLogin(login: Login): Promise<void> {
    return this.serialize(() => this.storeLogin(login));
  }

  /** Does nothing if `uid` is no longer signed in, or if `getChanges` returns `null`. */
  updateLogin(uid: string, getChanges: (login: Login) => Partial<Login> | null): Promise<void> {
    return this.serialize(async () => {
      const { login } = this.store.getState();
      if (login?.uid !== uid) return;
      const changes = getChanges(login);
      if (changes) await this.storeLogin({ ...login, ...changes });
    });
  }

  applyEmail({ uid, email }: User): Promise<void> {
    return this.updateLogin(uid, (current) =>
      email === null || email === current.email ? null : { email, requestedEmail: undefined },
    );
  }

  /** Signs out, and keeps the login's unsynced data. */
  async removeLogin(): Promise<void> {
    await this.serialize(() => this.storeLogin(null));
    this.dropFirebaseUser();
  }

  /** Removes the data of the deleted login `uid`. The stored login goes last, to survive a kill. */
  eraseLogin(uid: string): Promise<void> {
    const { storage, clearServerCopies, clearLoginData } = this.dependencies;
    return this.serialize(async () => {
      const { login } = this.store.getState();
      if (login?.uid !== uid) return clearLoginData(uid);
      const account = getLinkedAccount(login);
      this.store.setState({ login: null, needsPassword: false });
      this.dropFirebaseUser();
      if (account) await clearServerCopies(account);
      await clearLoginData(uid);
      await storage.removeValues([SESSION_KEY]);
    });
  }

  /** Not awaited: Firebase Auth runs it after its start-up request, which can hang for a minute. */
  private dropFirebaseUser(): void {
    signOut(this.dependencies.firebase.auth).catch((error: unknown) =>
      logWarning('Firebase Auth could not sign out.', error),
    );
  }

  private async storeLogin(login: Login | null): Promise<void> {
    const { storage, firebase, clearServerCopies } = this.dependencies;
    const previous = getLinkedAccount(this.store.getState().login);
    const isLeaving =
      previous !== null && (previous.uid !== login?.uid || previous.memberId !== login.memberId);
    // Cleared first, so that a kill cannot leave the copies of an account that has signed out.
    if (isLeaving) await clearServerCopies(previous);
    await (login ? storage.writeValue(SESSION_KEY, login) : storage.removeValues([SESSION_KEY]));
    this.store.setState({ login, needsPassword: isUserMissing(login, firebase.auth.currentUser) });
    // The account's services stored responses until the state changed.
    if (isLeaving) await clearServerCopies(previous);
  }

  private async restoreLogin(): Promise<void> {
    const { storage, firebase } = this.dependencies;
    const login = await storage.readValue(SESSION_KEY, loginSchema).catch((error: unknown) => {
      logWarning('Could not read the stored session.', error);
      return null;
    });
    this.store.setState({ isLoaded: true, login });
    onAuthStateChanged(firebase.auth, (user) => this.handleUserChange(user));
  }

  private handleUserChange(user: User | null): void {
    this.store.setState(({ login }) => ({ needsPassword: isUserMissing(login, user) }));
    if (!user) return;
    this.applyEmail(user).catch((error: unknown) =>
      logWarning('Could not store the changed sign-in e-mail.', error),
    );
  }
}
