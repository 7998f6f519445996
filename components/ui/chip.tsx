import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import type { Tone } from './tone';

export interface ChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A status, always as icon and text. Put it in a `Row`, so that it keeps its own width. */
export function Chip({ label, icon, tone }: ChipProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} size="xs" color={tone} />
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: RADIUS.tile,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
