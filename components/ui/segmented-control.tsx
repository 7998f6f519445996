import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { Row } from './layout';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row role="tablist" align="stretch" style={[styles.track, { backgroundColor: colors.raised }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'muted'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control, padding: SPACING.xs },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE.minimum - SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
});
