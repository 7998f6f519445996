import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TARGET_SIZE, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `plain` has no circle, for use inside a card or a field. */
  variant?: 'circle' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'circle',
  color = 'accent',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const circle = { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, variant === 'circle' && circle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isDisabled ? 'muted' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE.minimum,
    height: TARGET_SIZE.minimum,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
});
