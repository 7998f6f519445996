import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import type { LocationFlow } from '@/hooks/rides/use-location-flow';

/** Explains the permission that the system is about to ask for. */
export function PermissionSheet({ flow }: { flow: LocationFlow }): ReactNode {
  const { t } = useTranslation();
  const { step } = flow;
  if (step === null) return null;

  return (
    <Sheet title={t(`rides.permission.${step}.title`)} onClose={flow.cancel}>
      <AppText color="muted">{t(`rides.permission.${step}.message`)}</AppText>
      <Banner
        tone="accent"
        icon="shield-checkmark"
        message={t(`rides.permission.${step}.assurance`)}
      />
      <Column gap="sm">
        <Button label={t('common.continue')} isBusy={flow.isBusy} onPress={flow.acceptStep} />
        <Button
          variant="secondary"
          label={t('rides.permission.notNow')}
          onPress={flow.declineStep}
        />
      </Column>
    </Sheet>
  );
}
