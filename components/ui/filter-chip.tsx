import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  /** A `menu` opens a sheet of options; a `toggle` switches on and off. */
  kind: 'menu' | 'toggle';
  icon?: IconName;
  isActive: boolean;
  onPress(): void;
}

export function FilterChip({ label, kind, icon, isActive, onPress }: FilterChipProps): ReactNode {
  const { colors } = useAppTheme();
  const color = isActive ? 'accent' : 'text';
  const surface = isActive
    ? { backgroundColor: colors.accentFill, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={kind === 'toggle' ? 'checkbox' : 'button'}
      aria-checked={kind === 'toggle' ? isActive : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, surface]}>
        {icon && <Icon name={icon} size="xs" color={color} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {kind === 'menu' && <Icon name="chevron-down" size="xs" color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE.minimum, justifyContent: 'center' },
  chip: {
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
