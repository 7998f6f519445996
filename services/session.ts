import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyBeforeUpdateEmail,
  type User,
} from 'firebase/auth';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/domain/account';
import type { ClaimInput } from '@/domain/claim';
import type { Credentials, PasswordChange } from '@/domain/credentials';
import type { FirebaseClients } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

import { isDeletionInterrupted, loginSchema, type Login, type SessionState } from './account/login';
import { isCredentialRejected, reauthenticateUser, reloadUser } from './account/login-requests';
import { BackendClient } from './backend-client';
import { fetchLinkedMemberId, requestMembershipClaim } from './membership';
import { awaitRemote } from './remote-error';
import type { ScopedStorage } from './scoped-storage';

const SESSION_KEY = 'session';

interface SessionDependencies {
  firebase: FirebaseClients;
  storage: ScopedStorage;
  /** Removes what the phone has copied from the server, and keeps what is not yet synced. */
  clearServerCopies(account: Account): Promise<void>;
  /** Removes everything of a deleted login, unsynced data included. */
  clearLoginData(uid: string): Promise<void>;
}

export function getLinkedAccount(login: Login | null): Account | null {
  return login?.memberId ? { uid: login.uid, memberId: login.memberId } : null;
}

function isUserMissing(login: Login | null, user: User | null): boolean {
  return login !== null && login.uid !== user?.uid;
}

/** Who is signed in. The stored login decides that, so a launch never waits for Firebase Auth. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    isLoaded: false,
    login: null,
    needsPassword: false,
  }));
  private readonly serialize = pLimit(1);

  constructor(private readonly dependencies: SessionDependencies) {
    void this.restoreLogin();
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    const { firebase } = this.dependencies;
    const { user } = await awaitRemote(signInWithEmailAndPassword(firebase.auth, email, password));
    const memberId = await fetchLinkedMemberId(new BackendClient(firebase, user.uid), user.uid);
    await this.setLogin({ uid: user.uid, email, memberId });
  }

  async createAccount({ email, password }: Credentials): Promise<void> {
    const { auth } = this.dependencies.firebase;
    const { user } = await awaitRemote(createUserWithEmailAndPassword(auth, email, password));
    await this.setLogin({ uid: user.uid, email, memberId: null });
  }

  /** Resolves for an unknown `email` too, so that the app does not reveal who has an account. */
  async sendPasswordReset(email: string, language: string): Promise<void> {
    const { auth } = this.dependencies.firebase;
    auth.languageCode = language;
    await awaitRemote(sendPasswordResetEmail(auth, email)).catch((error: { code: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  }

  async claimMembership(claim: ClaimInput): Promise<void> {
    const login = this.requireLogin();
    const backend = new BackendClient(this.dependencies.firebase, login.uid);
    await this.applyLink(login, await requestMembershipClaim(backend, claim));
  }

  /** Asks the server which member the account is linked to, and follows its answer. */
  async refreshLink(): Promise<void> {
    const login = this.requireLogin();
    const backend = new BackendClient(this.dependencies.firebase, login.uid);
    await this.applyLink(login, await fetchLinkedMemberId(backend, login.uid));
  }

  async changePassword({ password, newPassword }: PasswordChange): Promise<void> {
    const { auth } = this.dependencies.firebase;
    const user = await reauthenticateUser(auth, this.requireLogin(), password);
    await awaitRemote(updatePassword(user, newPassword));
  }

  /** Sends a link to `email`. The sign-in e-mail changes when that link is opened. */
  async requestEmailChange({ email, password }: Credentials, language: string): Promise<void> {
    const { auth } = this.dependencies.firebase;
    const user = await reauthenticateUser(auth, this.requireLogin(), password);
    auth.languageCode = language;
    await awaitRemote(verifyBeforeUpdateEmail(user, email));
    await this.updateLogin(user.uid, () => ({ requestedEmail: email }));
  }

  /** Asks the server for the sign-in e-mail, and follows its answer. */
  async refreshEmail(): Promise<void> {
    const user = await reloadUser(this.dependencies.firebase.auth, this.requireLogin().uid);
    if (user) await this.applyEmail(user);
  }

  /** Can be repeated after any failure. The phone's data stays until the login is gone. */
  async deleteAccount(password: string): Promise<void> {
    const { firebase } = this.dependencies;
    const login = this.requireLogin();
    try {
      const user = await reauthenticateUser(firebase.auth, login, password);
      // `deleteAccount` reads the time of the sign-in from the ID token.
      await awaitRemote(user.getIdToken(true));
      await this.updateLogin(login.uid, () => ({ wasDeletionRequested: true }));
      await new BackendClient(firebase, login.uid).callFunction('deleteAccount', {}, z.unknown());
    } catch (error) {
      // After a lost response, Firebase accepts neither the login's token nor its password.
      const isLoginGone = isCredentialRejected(error) && firebase.auth.currentUser === null;
      if (!login.wasDeletionRequested || !isLoginGone) throw error;
    }
    await this.eraseLogin(login.uid);
  }

  async signOut(): Promise<void> {
    if (isDeletionInterrupted(this.store.getState()))
      return this.eraseLogin(this.requireLogin().uid);
    await this.setLogin(null);
    this.dropFirebaseUser();
  }

  private requireLogin(): Login {
    const { login } = this.store.getState();
    if (!login) throw new Error('The session has no login.');
    return login;
  }

  /** Not awaited: Firebase Auth runs it after its start-up request, which can hang for a minute. */
  private dropFirebaseUser(): void {
    signOut(this.dependencies.firebase.auth).catch((error: unknown) =>
      logWarning('Firebase Auth could not sign out.', error),
    );
  }

  /** Ignores an answer that arrives after the link has changed. */
  private applyLink(login: Login, memberId: string | null): Promise<void> {
    return this.updateLogin(login.uid, (current) => {
      if (current.memberId !== login.memberId || current.memberId === memberId) return null;
      return memberId === null ? { memberId } : { memberId, wasDeletionRequested: false };
    });
  }

  private applyEmail({ uid, email }: User): Promise<void> {
    return this.updateLogin(uid, (current) =>
      email === null || email === current.email ? null : { email, requestedEmail: undefined },
    );
  }

  /** Does nothing if `uid` is no longer signed in, or if `getChanges` returns `null`. */
  private updateLogin(
    uid: string,
    getChanges: (login: Login) => Partial<Login> | null,
  ): Promise<void> {
    return this.serialize(async () => {
      const { login } = this.store.getState();
      if (login?.uid !== uid) return;
      const changes = getChanges(login);
      if (changes) await this.storeLogin({ ...login, ...changes });
    });
  }

  private setLogin(login: Login | null): Promise<void> {
    return this.serialize(() => this.storeLogin(login));
  }

  private async storeLogin(login: Login | null): Promise<void> {
    const { storage, firebase, clearServerCopies } = this.dependencies;
    const previous = getLinkedAccount(this.store.getState().login);
    await (login ? storage.writeValue(SESSION_KEY, login) : storage.removeValues([SESSION_KEY]));
    this.store.setState({ login, needsPassword: isUserMissing(login, firebase.auth.currentUser) });
    if (previous && (previous.uid !== login?.uid || previous.memberId !== login.memberId)) {
      await clearServerCopies(previous);
    }
  }

  /** Removes the stored login last, so that after a kill the deletion can be repeated. */
  private eraseLogin(uid: string): Promise<void> {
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
