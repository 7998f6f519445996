import { useTranslation } from 'react-i18next';

import { RemoteError } from '@/services/remote-error';
import { StorageWriteError } from '@/services/scoped-storage';

const REMOTE_MESSAGE_KEYS = {
  transient: 'common.errors.network',
  unauthenticated: 'common.errors.unauthenticated',
  refused: 'common.errors.refused',
} as const;

/** Returns a function that describes any failure that has no more specific message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof RemoteError) return t(REMOTE_MESSAGE_KEYS[error.kind]);
    if (error instanceof StorageWriteError) return t('common.errors.storage');
    return t('common.errors.unexpected');
  };
}
