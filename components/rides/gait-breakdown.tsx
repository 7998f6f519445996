import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { GAITS, getGaitSeconds, type Gait } from '@/domain/rides/speed-profile';
import type { TrackAnalysis } from '@/domain/rides/statistics';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';

const GAIT_COLORS: Record<Gait, ColorName> = { walk: 'route', jog: 'accent', lope: 'warning' };

export function GaitBreakdown({ analysis }: { analysis: TrackAnalysis }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDuration } = useRideFormatters();
  const gaitSeconds = getGaitSeconds(analysis);
  const gaits = GAITS.map((gait) => ({
    gait,
    seconds: gaitSeconds[gait],
    backgroundColor: colors[GAIT_COLORS[gait]],
  }));

  return (
    <Column gap="md">
      <Row gap="xs">
        {gaits
          .filter(({ seconds }) => seconds > 0)
          .map(({ gait, seconds, backgroundColor }) => (
            <View key={gait} style={[styles.mark, { flexGrow: seconds, backgroundColor }]} />
          ))}
      </Row>
      <Row wrap gap="md" justify="space-between">
        {gaits.map(({ gait, seconds, backgroundColor }) => (
          <Column key={gait} accessible>
            <Row gap="xs">
              <View style={[styles.mark, { backgroundColor }]} />
              <AppText variant="caption" color="muted">
                {t(`rides.detail.gait.${gait}`)}
              </AppText>
            </Row>
            <AppText variant="section">
              {seconds > 0 && seconds < 60
                ? `${seconds} ${t('rides.units.seconds')}`
                : formatDuration(seconds)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="caption" color="muted">
        {t('rides.detail.gaitsEstimate')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
