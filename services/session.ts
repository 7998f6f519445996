import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { ClaimInput } from '@/domain/claim';
import type { Credentials, PasswordChange } from '@/domain/credentials';
import { loginStatusSchema } from '@/domain/login-status';
import type { FirebaseClients } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

import type { Login, SessionState } from './account/login';
import { reauthenticateUser, reloadUser } from './account/login-requests';
import { LoginStore, type LoginStoreDependencies } from './account/login-store';
import { BackendClient } from './backend-client';
import { fetchLinkedMemberId, requestMembershipClaim } from './membership';
import { awaitRemote } from './remote-error';

/** The requests that change who is signed in, and the login that results from them. */
export class Session {
  readonly store: StoreApi<SessionState>;
  private readonly firebase: FirebaseClients;
  private readonly logins: LoginStore;

  constructor(dependencies: LoginStoreDependencies) {
    this.firebase = dependencies.firebase;
    this.logins = new LoginStore(dependencies);
    this.store = this.logins.store;
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    const { auth } = this.firebase;
    const { user } = await awaitRemote(signInWithEmailAndPassword(auth, email, password));
    const backend = new BackendClient(this.firebase, user.uid);
    const memberId = await fetchLinkedMemberId(backend, user.uid);
    await this.logins.setLogin({ uid: user.uid, email, memberId });
  }

  async createAccount({ email, password }: Credentials): Promise<void> {
    const { auth } = this.firebase;
    const { user } = await awaitRemote(createUserWithEmailAndPassword(auth, email, password));
    await this.logins.setLogin({ uid: user.uid, email, memberId: null });
  }

  /** Resolves for an unknown `email` too, so that the app does not reveal who has an account. */
  async sendPasswordReset(email: string, language: string): Promise<void> {
    const { auth } = this.firebase;
    auth.languageCode = language;
    await awaitRemote(sendPasswordResetEmail(auth, email)).catch((error: { code: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  }

  async claimMembership(claim: ClaimInput): Promise<void> {
    const login = this.logins.requireLogin();
    const backend = new BackendClient(this.firebase, login.uid);
    await this.applyLink(login, await requestMembershipClaim(backend, claim));
  }

  /** Asks the server which member the account is linked to, and follows its answer. */
  async refreshLink(): Promise<void> {
    const login = this.logins.requireLogin();
    const backend = new BackendClient(this.firebase, login.uid);
    await this.applyLink(login, await fetchLinkedMemberId(backend, login.uid));
  }

  async changePassword({ password, newPassword }: PasswordChange): Promise<void> {
    const user = await reauthenticateUser(this.firebase.auth, this.logins.requireLogin(), password);
    await awaitRemote(updatePassword(user, newPassword));
  }

  /** Sends a link to `email`. The sign-in e-mail changes when that link is opened. */
  async requestEmailChange({ email, password }: Credentials, language: string): Promise<void> {
    const { auth } = this.firebase;
    const user = await reauthenticateUser(auth, this.logins.requireLogin(), password);
    auth.languageCode = language;
    await awaitRemote(verifyBeforeUpdateEmail(user, email));
    await this.logins.updateLogin(user.uid, () => ({ requestedEmail: email }));
  }

  /** Asks the server for the sign-in e-mail, and follows its answer. */
  async refreshEmail(): Promise<void> {
    const user = await reloadUser(this.firebase.auth, this.logins.requireLogin().uid);
    if (user) await this.logins.applyEmail(user);
  }

  /** Can be repeated after any failure. The phone's data stays until the server has confirmed. */
  async deleteAccount(password: string): Promise<void> {
    const login = this.logins.requireLogin();
    if (!(await this.isLoginDeleted(login))) await this.requestDeletion(login, password);
    await this.logins.eraseLogin(login.uid);
  }

  /** Keeps unsynced data, unless the server confirms that an interrupted deletion completed. */
  async signOut(): Promise<void> {
    const { login } = this.store.getState();
    await this.logins.removeLogin();
    try {
      if (login && (await this.isLoginDeleted(login))) await this.logins.eraseLogin(login.uid);
    } catch (error) {
      logWarning('Could not complete the interrupted deletion.', error);
    }
  }

  private async requestDeletion(login: Login, password: string): Promise<void> {
    const user = await reauthenticateUser(this.firebase.auth, login, password);
    // `deleteAccount` reads the time of the sign-in from the ID token.
    await awaitRemote(user.getIdToken(true));
    await this.logins.updateLogin(login.uid, () => ({ wasDeletionRequested: true }));
    const backend = new BackendClient(this.firebase, login.uid);
    await backend.callFunction('deleteAccount', {}, z.unknown());
  }

  /** Firebase Auth gives the same error for a deleted login as for a wrong password. */
  private async isLoginDeleted({ uid, wasDeletionRequested }: Login): Promise<boolean> {
    if (!wasDeletionRequested) return false;
    const backend = new BackendClient(this.firebase, null);
    return (await backend.callFunction('getLoginStatus', { uid }, loginStatusSchema)).isDeleted;
  }

  /** Ignores an answer that arrives after the link has changed. */
  private applyLink(login: Login, memberId: string | null): Promise<void> {
    return this.logins.updateLogin(login.uid, (current) => {
      if (current.memberId !== login.memberId || current.memberId === memberId) return null;
      return memberId === null ? { memberId } : { memberId, wasDeletionRequested: false };
    });
  }
}
