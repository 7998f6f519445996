import type { ReactNode } from 'react';

import { AppText } from './app-text';
import { Column } from './layout';

interface FigureProps {
  value: string;
  unit?: string;
  label: string;
  align?: 'left' | 'center';
}

/** A number above its label. Figures in a `Row` share its width equally. */
export function Figure({ value, unit, label, align = 'left' }: FigureProps): ReactNode {
  return (
    <Column fill accessible>
      <AppText variant="figure" align={align} numberOfLines={1} adjustsFontSizeToFit>
        {value}
        {unit !== undefined && <AppText variant="label" color="muted">{` ${unit}`}</AppText>}
      </AppText>
      <AppText variant="caption" color="muted" align={align}>
        {label}
      </AppText>
    </Column>
  );
}
