import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useAppServices } from '@/context/services-context';
import { SECOND_MS } from '@/domain/dates';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useNow } from '@/hooks/use-now';

/** Asks whether the ride is still running. Closing it counts as yes, which loses nothing. */
export function LongRideSheet({
  startedAt,
  onStop,
}: {
  startedAt: number;
  onStop(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useAppServices();
  const duration = useRideFormatters().formatDuration((useNow() - startedAt) / SECOND_MS);
  const keepRiding = (): void => void recorder.acknowledgeLongRide();

  return (
    <Sheet title={t('rides.longRide.title')} onClose={keepRiding}>
      <AppText color="muted">{t('rides.longRide.message', { duration })}</AppText>
      <Column gap="sm">
        <Button size="large" label={t('rides.longRide.continue')} onPress={keepRiding} />
        <Button
          size="large"
          variant="secondary"
          label={t('rides.longRide.stop')}
          onPress={onStop}
        />
      </Column>
    </Sheet>
  );
}
