import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { LocationProblem } from '@/hooks/rides/use-location-flow';

import { RideNoticeCard } from './notice-card';

const ICONS: Record<LocationProblem, IconName> = {
  denied: 'lock-closed',
  approximate: 'locate',
  servicesOff: 'location',
};

/** Says why the GPS cannot record, and leads to the setting that changes it. */
export function LocationNotice({ problem }: { problem: LocationProblem }): ReactNode {
  const { t } = useTranslation();
  const { device, location } = useAdapters();
  const showToast = useShowToast();
  const { mutate: openSettings } = useMutation({
    mutationFn: () =>
      problem === 'servicesOff' ? location.openLocationSettings() : device.openAppSettings(),
    onError: () => showToast(t('common.errors.unexpected'), 'danger'),
  });

  return (
    <RideNoticeCard
      icon={ICONS[problem]}
      tone="warning"
      title={t(`rides.access.${problem}.title`)}
      message={t(`rides.access.${problem}.message`)}
    >
      <Button
        variant="secondary"
        size="small"
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={openSettings}
      />
    </RideNoticeCard>
  );
}
