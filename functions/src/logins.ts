import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

export async function hasLogin(uid: string): Promise<boolean> {
  try {
    await getAuth().getUser(uid);
    return true;
  } catch (error) {
    if (isUserNotFound(error)) return false;
    throw error;
  }
}

/** An ID token stays valid for up to an hour after its login is deleted. */
export async function requireLogin(uid: string): Promise<void> {
  if (!(await hasLogin(uid))) throw new HttpsError('unauthenticated', 'The login is deleted.');
}

/** Also succeeds if the login is already deleted. */
export async function deleteLogin(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!isUserNotFound(error)) throw error;
  }
}

function isUserNotFound(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}
