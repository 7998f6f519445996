import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import { awaitRemote, RemoteError, toRemoteError } from '@/services/remote-error';

/**
 * Production reports `invalid-credential` for a wrong password and for a deleted login alike. The
 * other codes come from projects without enumeration protection, and from the emulator.
 */
const REJECTED_CREDENTIAL_CODES = [
  'auth/invalid-credential',
  'auth/wrong-password',
  'auth/user-not-found',
  'auth/user-mismatch',
];

export function isCredentialRejected(error: unknown): boolean {
  return REJECTED_CREDENTIAL_CODES.includes(toRemoteError(error).code);
}

/** Returns the server's current copy of the user `uid`, or `null` if its token is invalid. */
export async function reloadUser(auth: Auth, uid: string): Promise<User | null> {
  await awaitRemote(auth.authStateReady());
  const user = auth.currentUser;
  if (user?.uid !== uid) return null;
  try {
    await awaitRemote(user.reload());
    return user;
  } catch (error) {
    // The SDK drops the user if the login is deleted or disabled, or its credentials have changed.
    if (auth.currentUser === null) return null;
    throw error;
  }
}

/** Checks `password` and returns the user with a recent sign-in, also if the SDK had dropped it. */
export async function reauthenticateUser(
  auth: Auth,
  { uid, email }: { uid: string; email: string },
  password: string,
): Promise<User> {
  const currentUser = await reloadUser(auth, uid);
  if (currentUser) {
    const credential = EmailAuthProvider.credential(currentUser.email ?? email, password);
    await awaitRemote(reauthenticateWithCredential(currentUser, credential));
    return currentUser;
  }
  const { user } = await awaitRemote(signInWithEmailAndPassword(auth, email, password));
  if (user.uid === uid) return user;
  await signOut(auth);
  throw new RemoteError('auth/user-mismatch', `The e-mail no longer belongs to uid ${uid}.`);
}
