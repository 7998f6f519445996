import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import type { IsoDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/use-formatters';

interface DayCellProps {
  date: IsoDate;
  tournamentCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function DayCell({
  date,
  tournamentCount,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const markerColor = isSelected ? colors.onAccent : colors.accent;
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('tournaments.grid.day', {
        date: formatDate(date, 'longWeekdayDayMonth'),
        count: tournamentCount,
      })}
      onPress={() => onPress()}
    >
      <View
        style={[
          styles.cell,
          isToday && { backgroundColor: colors.accentFill },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : unselectedColor}>
          {Number(date.slice(-2))}
        </AppText>
        {tournamentCount > 0 && <View style={[styles.marker, { backgroundColor: markerColor }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TARGET_SIZE.minimum,
    marginHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  marker: {
    position: 'absolute',
    bottom: SPACING.xs + 1,
    width: 14,
    height: 3,
    borderRadius: RADIUS.pill,
  },
});
