import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useMemberServices } from '@/context/services-context';
import type { UploadRefusal } from '@/domain/rides/history';
import { useErrorMessage } from '@/hooks/use-error-message';
import { retryRideUpload } from '@/services/rides/saved-rides';

import { RideNoticeCard } from './notice-card';

export function RefusalNotice({
  rideId,
  refusal,
}: {
  rideId: string;
  refusal: UploadRefusal;
}): ReactNode {
  const { t } = useTranslation();
  const services = useMemberServices();
  const getErrorMessage = useErrorMessage();
  const { mutate: retry, error } = useMutation({
    mutationFn: (changes: { horseId?: null }) => retryRideUpload(services, rideId, changes),
  });

  return (
    <RideNoticeCard
      icon="alert-circle"
      tone="danger"
      title={t('rides.refusal.title')}
      message={`${t(`rides.refusal.reason.${refusal}`)} ${t('rides.refusal.kept')}`}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {refusal === 'horseNotAllowed' && (
        <Button
          size="small"
          label={t('rides.refusal.retryWithoutHorse')}
          onPress={() => retry({ horseId: null })}
        />
      )}
      <Button
        size="small"
        variant="secondary"
        icon="refresh"
        label={t('rides.refusal.retry')}
        onPress={() => retry({})}
      />
    </RideNoticeCard>
  );
}
