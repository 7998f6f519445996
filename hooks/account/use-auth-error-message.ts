import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';
import { RemoteError } from '@/services/remote-error';

// Production reports `invalid-credential`; projects without enumeration protection report the rest.
const MESSAGE_KEYS: Partial<Record<string, ParseKeys>> = {
  'auth/invalid-credential': 'account.errors.wrongCredentials',
  'auth/wrong-password': 'account.errors.wrongCredentials',
  'auth/user-not-found': 'account.errors.wrongCredentials',
  'auth/invalid-email': 'validation.emailFormat',
  'auth/email-already-in-use': 'account.errors.emailInUse',
  'auth/weak-password': 'account.errors.weakPassword',
  'auth/password-does-not-meet-requirements': 'account.errors.weakPassword',
  'auth/too-many-requests': 'account.errors.tooManyRequests',
  'auth/user-disabled': 'account.errors.disabled',
};

/** Returns a function that describes a failure of a Firebase Auth request. */
export function useAuthErrorMessage(): (error: Error) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const key = error instanceof RemoteError ? MESSAGE_KEYS[error.code] : undefined;
    return key ? t(key) : getErrorMessage(error);
  };
}
