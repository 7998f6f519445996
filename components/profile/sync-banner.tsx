import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticesBanner } from '@/components/sync/notices-banner';
import { Banner } from '@/components/ui/banner';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useIsOnline } from '@/hooks/use-is-online';

/** Links to the sync status, and names the most urgent thing there. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { notices, pendingEdits, hasUnreadableData } = useSyncStatus();
  const openStatus = (): void => router.navigate('/sync-status');

  if (notices.length > 0) return <NoticesBanner count={notices.length} />;
  if (hasUnreadableData) {
    return (
      <Banner tone="warning" message={t('profile.attention.unreadable')} onPress={openStatus} />
    );
  }
  // Online, an edit is pending so briefly that a banner would only make the screen jump.
  if (isOnline || pendingEdits.length === 0) return null;
  const message = t('profile.attention.pending', { count: pendingEdits.length });
  return <Banner tone="muted" icon="cloud-upload" message={message} onPress={openStatus} />;
}
