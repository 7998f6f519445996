import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useMemberServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { HistoryRide } from '@/domain/rides/history';
import { useCurrentBonusMonth, useHistoryRide } from '@/hooks/rides/use-ride-history';
import { useGoBack } from '@/hooks/use-go-back';
import { queueRideDeletion } from '@/services/rides/saved-rides';

import { RideDetail } from './ride-detail';

const MONTH_PATTERN = /^2\d{3}-(0[1-9]|1[0-2])$/;

export function RideDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const services = useMemberServices();
  const showToast = useShowToast();
  const { id, month = '' } = useLocalSearchParams<{ id: string; month?: string }>();
  const currentMonth = useCurrentBonusMonth();
  const query = useHistoryRide(id, MONTH_PATTERN.test(month) ? month : currentMonth);
  // A deleted ride stays on the screen while that closes.
  const [deletedRide, setDeletedRide] = useState<HistoryRide | null>(null);
  const ride = query.data ?? deletedRide;

  async function deleteRide(target: HistoryRide): Promise<void> {
    setDeletedRide(target);
    await queueRideDeletion(services, target);
    showToast(t('rides.detail.deleted'));
    goBack();
  }

  return (
    <Screen>
      <StackHeader title={t('rides.title')} />
      <ScrollBody onRefresh={query.refetch}>
        {ride && <RideDetail ride={ride} onDelete={() => deleteRide(ride)} />}
        {!ride && query.data === undefined && <QueryFallback query={query} hasHero rowCount={2} />}
        {!ride && query.data === null && (
          <EmptyState
            icon="navigate-outline"
            tone="muted"
            title={t('rides.detail.notFoundTitle')}
            message={t('rides.detail.notFoundMessage')}
            action={{
              label: t('rides.detail.notFoundAction'),
              onPress: () => router.dismissTo('/ride'),
            }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
