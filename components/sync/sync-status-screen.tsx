import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ListBody } from '@/components/ui/list-body';
import { Screen, StackHeader } from '@/components/ui/screen';
import { GroupHeading } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import type { PendingEdit, SyncNotice } from '@/domain/edits';
import { useSyncStatus, type SyncStatus } from '@/hooks/sync/use-sync-status';

import { NoticeCard } from './notice-card';
import { PendingEditCard } from './pending-edit-card';
import { SyncNowFooter } from './sync-now-footer';

type SyncItem = { key: string } & (
  | { kind: 'unreadable' | 'noticesHeading' | 'pendingHeading' }
  | { kind: 'notice'; notice: SyncNotice }
  | { kind: 'pending'; pendingEdit: PendingEdit }
);

function createSyncItems({ notices, pendingEdits, hasUnreadableData }: SyncStatus): SyncItem[] {
  const items: SyncItem[] = [];
  if (hasUnreadableData) items.push({ kind: 'unreadable', key: 'unreadable' });
  if (notices.length > 0) items.push({ kind: 'noticesHeading', key: 'notices' });
  for (const notice of notices) items.push({ kind: 'notice', key: `notice-${notice.id}`, notice });
  if (pendingEdits.length > 0) items.push({ kind: 'pendingHeading', key: 'pending' });
  for (const pendingEdit of pendingEdits) {
    items.push({ kind: 'pending', key: `pending-${pendingEdit.id}`, pendingEdit });
  }
  return items;
}

function SyncListItem({ item }: { item: SyncItem }): ReactNode {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'unreadable':
      return <Banner tone="warning" message={t('sync.unreadable')} />;
    case 'noticesHeading':
      return <GroupHeading title={t('sync.notices.title')} />;
    case 'notice':
      return <NoticeCard notice={item.notice} />;
    case 'pendingHeading':
      return <GroupHeading title={t('sync.pending')} />;
    case 'pending':
      return <PendingEditCard pendingEdit={item.pendingEdit} />;
  }
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const syncedState = (
    <EmptyState
      icon="cloud-done-outline"
      tone="success"
      title={t('sync.empty.title')}
      message={t('sync.empty.message')}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('sync.title')} />
      <ListBody
        data={createSyncItems(status)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <SyncListItem item={item} />}
        ListEmptyComponent={status.isLoaded ? syncedState : <Skeleton />}
      />
      {status.pendingEdits.length > 0 && <SyncNowFooter />}
    </Screen>
  );
}
