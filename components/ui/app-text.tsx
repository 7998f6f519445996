import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
