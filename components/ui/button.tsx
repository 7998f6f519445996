import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, TARGET_SIZE, type ColorName, type TextVariant } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';
type ButtonSize = 'small' | 'regular' | 'large';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'danger' },
  link: { foreground: 'accent' },
};

const SIZES: Record<ButtonSize, { minHeight: number; textVariant: TextVariant }> = {
  small: { minHeight: TARGET_SIZE.minimum, textVariant: 'bodyStrong' },
  regular: { minHeight: TARGET_SIZE.button, textVariant: 'section' },
  large: { minHeight: TARGET_SIZE.rideControl, textVariant: 'heading' },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'regular',
  icon,
  iconColor,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { background: enabledBackground, foreground: enabledForeground } = VARIANT_COLORS[variant];
  const background = enabledBackground && (isDisabled ? 'mutedFill' : enabledBackground);
  const foreground = isDisabled ? 'muted' : enabledForeground;
  const { minHeight, textVariant } = SIZES[size];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        { minHeight },
        background && { backgroundColor: colors[background], paddingHorizontal: SPACING.lg },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={iconColor ?? foreground} />}
      <AppText variant={textVariant} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: TARGET_SIZE.minimum,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
