import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';

/** Returns a function that copies text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const showToast = useShowToast();
  return (text) => {
    device.copyText(text).then(
      () => showToast(t('animals.registry.copied')),
      () => showToast(t('common.errors.unexpected'), 'danger'),
    );
  };
}
