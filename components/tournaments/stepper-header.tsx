import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';

interface StepperHeaderProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep(step: -1 | 1): void;
}

/** A month or a year between two arrows. */
export function StepperHeader({
  title,
  previousLabel,
  nextLabel,
  onStep,
}: StepperHeaderProps): ReactNode {
  return (
    <Row justify="space-between">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <AppText variant="section" role="heading" aria-live="polite">
        {title}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
