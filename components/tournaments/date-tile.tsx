import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import type { IsoDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/use-formatters';

/** A calendar leaf. It is decorative: the text beside it has the full dates. */
export function DateTile({ date, isMuted }: { date: IsoDate; isMuted?: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const tone = isMuted ? 'muted' : 'accent';
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <AppText variant="overline" color={tone}>
        {formatDate(date, 'shortMonth').slice(0, 3)}
      </AppText>
      <AppText variant="heading">{Number(date.slice(-2))}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TARGET_SIZE.button,
    minHeight: TARGET_SIZE.button + SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
