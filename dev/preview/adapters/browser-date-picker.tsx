import type { ReactNode } from 'react';

import { RADIUS, SPACING, THEMES } from '@/constants/theme';
import type { DatePickerProps } from '@/types/adapters';

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { colors } = THEMES[props.colorScheme];
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${props.accentColor}`,
        borderRadius: RADIUS.control,
        background: colors.surface,
        color: colors.text,
        colorScheme: props.colorScheme,
        fontSize: 16,
      }}
    />
  );
}
