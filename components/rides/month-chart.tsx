import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { addMonths } from '@/domain/dates';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useFormatters } from '@/hooks/use-formatters';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;

interface MonthChartProps {
  year: number;
  minutesByMonth: number[];
}

export function MonthChart({ year, minutesByMonth }: MonthChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { formatDuration } = useRideFormatters();
  const maxMinutes = Math.max(1, ...minutesByMonth);
  const bars = minutesByMonth.map((minutes, index) => ({
    minutes,
    name: formatDate(addMonths(`${year}-01`, index), 'month'),
    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / maxMinutes),
  }));
  const months = bars.map(({ name, minutes }) => `${name} ${formatDuration(minutes * 60)}`);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('rides.year.chart', { months: months.join(', ') })}
      align="flex-end"
      style={styles.chart}
    >
      {bars.map(({ name, minutes, height }) => (
        <Column key={name} fill gap="xs">
          <View
            style={[
              styles.bar,
              { height, backgroundColor: colors.route },
              minutes === 0 && styles.empty,
            ]}
          />
          <AppText variant="tab" color="muted" align="center">
            {name.charAt(0)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, minHeight: MAX_BAR_HEIGHT + SPACING.xs + TYPOGRAPHY.tab.lineHeight },
  bar: { borderRadius: SPACING.xs },
  empty: { opacity: 0.25 },
});
