import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/domain/account';
import type { ClaimInput } from '@/domain/claim';
import type { Credentials } from '@/domain/credentials';
import type { FirebaseClients } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

import { BackendClient } from './backend-client';
import { fetchLinkedMemberId, requestMembershipClaim } from './membership';
import { awaitRemote } from './remote-error';
import type { ScopedStorage } from './scoped-storage';

const SESSION_KEY = 'session';

const loginSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /** `null` until the account has claimed a membership. */
  memberId: z.string().nullable(),
});
export type Login = z.infer<typeof loginSchema>;

export interface SessionState {
  isLoaded: boolean;
  login: Login | null;
  /** Firebase Auth has dropped the user. Stored data stays readable, and requests fail. */
  needsPassword: boolean;
}

interface SessionDependencies {
  firebase: FirebaseClients;
  storage: ScopedStorage;
  /** Removes what the phone has copied from the server, and keeps what is not yet synced. */
  clearServerCopies(account: Account): Promise<void>;
}

export function getLinkedAccount(login: Login | null): Account | null {
  return login?.memberId ? { uid: login.uid, memberId: login.memberId } : null;
}

/** Who is signed in. The stored login decides that, so a launch never waits for Firebase Auth. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    isLoaded: false,
    login: null,
    needsPassword: false,
  }));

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

  async signOut(): Promise<void> {
    await this.setLogin(null);
    // Not awaited: Firebase Auth runs it after its start-up request, which can hang for a minute.
    signOut(this.dependencies.firebase.auth).catch((error: unknown) =>
      logWarning('Firebase Auth could not sign out.', error),
    );
  }

  private requireLogin(): Login {
    const { login } = this.store.getState();
    if (!login) throw new Error('The session has no login.');
    return login;
  }

  /** Ignores an answer that arrives after the login has changed. */
  private async applyLink(login: Login, memberId: string | null): Promise<void> {
    const current = this.store.getState().login;
    const isCurrent = current?.uid === login.uid && current.memberId === login.memberId;
    if (isCurrent && memberId !== login.memberId) await this.setLogin({ ...current, memberId });
  }

  private async setLogin(login: Login | null): Promise<void> {
    const { storage, clearServerCopies } = this.dependencies;
    const previous = getLinkedAccount(this.store.getState().login);
    await (login ? storage.writeValue(SESSION_KEY, login) : storage.removeValues([SESSION_KEY]));
    this.store.setState({ login, needsPassword: false });
    if (previous && (previous.uid !== login?.uid || previous.memberId !== login.memberId)) {
      await clearServerCopies(previous);
    }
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
    const { login } = this.store.getState();
    this.store.setState({ needsPassword: login !== null && login.uid !== user?.uid });
  }
}
