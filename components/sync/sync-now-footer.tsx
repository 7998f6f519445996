import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordNeededBanner } from '@/components/account/password-needed-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useMemberServices } from '@/context/services-context';
import { useIsOnline } from '@/hooks/use-is-online';

/** Mounted only while edits are pending, so a flush that ends here has left some unsent. */
export function SyncNowFooter(): ReactNode {
  const { t } = useTranslation();
  const { editQueue } = useMemberServices();
  const isOnline = useIsOnline();
  const flush = useMutation({ mutationFn: () => editQueue.flushEdits() });

  return (
    <ScreenFooter>
      <PasswordNeededBanner />
      {!isOnline && <Banner tone="muted" icon="cloud-offline" message={t('sync.offline')} />}
      {isOnline && flush.isSuccess && <Banner tone="warning" message={t('sync.stillWaiting')} />}
      <Button
        icon="sync"
        label={t('sync.syncNow')}
        isBusy={flush.isPending}
        onPress={() => flush.mutate()}
      />
    </ScreenFooter>
  );
}
