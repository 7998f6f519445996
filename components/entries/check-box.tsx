import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import type { ClassOption } from '@/domain/entry-form';

interface CheckBoxProps {
  isChecked: boolean;
  availability?: ClassOption['availability'];
}

/** The drawing of a check box. The pressable row around it has the role and the state. */
export function CheckBox({ isChecked, availability = 'available' }: CheckBoxProps): ReactNode {
  if (availability === 'entered') return <Icon name="checkmark-done" size="lg" color="success" />;
  if (availability === 'full') return <Icon name="ban-outline" size="lg" color="muted" />;
  if (isChecked) return <Icon name="checkbox" size="lg" color="accent" />;
  return <Icon name="square-outline" size="lg" color="muted" />;
}
