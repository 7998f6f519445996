import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingChip } from '@/components/sync/pending-chip';
import { Chip } from '@/components/ui/chip';
import type { HistoryRide } from '@/domain/rides/history';

export function RideSyncChip({ ride }: { ride: HistoryRide }): ReactNode {
  const { t } = useTranslation();
  if (ride.refusal)
    return <Chip tone="danger" icon="alert-circle" label={t('rides.status.refused')} />;
  if (ride.syncState === 'local') {
    return <Chip tone="muted" icon="phone-portrait" label={t('rides.status.local')} />;
  }
  if (ride.hasPendingNotes) return <PendingChip />;
  return <Chip tone="success" icon="cloud-done" label={t('rides.status.synced')} />;
}
