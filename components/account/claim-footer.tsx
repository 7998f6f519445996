import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';

import { PasswordNeededBanner } from './password-needed-banner';

const STEP_COUNT = 2;

export function ClaimFooter({ step, ...buttonProps }: ButtonProps & { step: number }): ReactNode {
  const { t } = useTranslation();
  const stepLabel = t('account.claim.step', { step, stepCount: STEP_COUNT });
  return (
    <Column gap="md">
      <PasswordNeededBanner />
      <ProgressBar fraction={step / STEP_COUNT} label={stepLabel} />
      <Button {...buttonProps} />
      <AppText variant="caption" color="muted" align="center" aria-hidden>
        {stepLabel}
      </AppText>
    </Column>
  );
}
