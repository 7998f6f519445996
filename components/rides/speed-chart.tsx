import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { useAppTheme } from '@/context/theme-context';
import { getSpeedSeries } from '@/domain/rides/speed-profile';
import { KMH_PER_MPS, useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import type { AnalyzedTrack } from '@/hooks/rides/use-ride-track';
import { useViewSize } from '@/hooks/rides/use-view-size';
import { useFormatters } from '@/hooks/use-formatters';
import { formatCurvePath } from '@/utils/svg-path';

const PLOT_HEIGHT = 112;
/** Half a label's height, so that each grid line meets the middle of its label. */
const PLOT_INSET = 7;
const AXIS_STEP_KMH = 4;

export function SpeedChart({ track, analysis }: AnalyzedTrack): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { measureSpeed } = useRideFormatters();
  const gradientId = useId();
  const [{ width }, handleLayout] = useViewSize();
  const speedsMps = getSpeedSeries(track, analysis).map((point) => point.speedMps);
  const maxSpeedMps = Math.max(0, ...speedsMps);
  const axisMaxKmh = AXIS_STEP_KMH * (Math.floor((maxSpeedMps * KMH_PER_MPS) / AXIS_STEP_KMH) + 1);
  const ticksKmh = [axisMaxKmh, axisMaxKmh / 2, 0];
  const getY = (speedKmh: number): number =>
    PLOT_INSET + (PLOT_HEIGHT - 2 * PLOT_INSET) * (1 - speedKmh / axisMaxKmh);
  const curve = formatCurvePath(
    speedsMps.map((speedMps, index) => ({
      x: (width * index) / Math.max(1, speedsMps.length - 1),
      y: getY(speedMps * KMH_PER_MPS),
    })),
  );
  const { value, unit } = measureSpeed(maxSpeedMps);
  const timesMs = [track.startedAt, (track.startedAt + track.endedAt) / 2, track.endedAt];

  return (
    <Row
      accessible
      role="img"
      aria-label={t('rides.detail.speedChart', { speed: `${value} ${unit}` })}
      gap="sm"
      align="flex-start"
    >
      <Column fill gap="xs">
        <View onLayout={handleLayout} style={styles.plot}>
          <Svg width={width} height={PLOT_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={colors.route} stopOpacity={0.35} />
                <Stop offset="1" stopColor={colors.route} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            <Path
              d={ticksKmh.map((tick) => `M0 ${getY(tick)}H${width}`).join('')}
              stroke={colors.border}
            />
            <Path d={`${curve}V${getY(0)}H0Z`} fill={`url(#${gradientId})`} />
            <Path d={curve} fill="none" stroke={colors.route} strokeWidth={2} />
          </Svg>
        </View>
        <Row justify="space-between">
          {timesMs.map((timeMs) => (
            <AppText key={timeMs} variant="tab" color="muted">
              {formatDate(timeMs, 'time')}
            </AppText>
          ))}
        </Row>
      </Column>
      <Column justify="space-between" style={styles.plot}>
        {ticksKmh.map((tick) => (
          <AppText key={tick} variant="tab" color="muted">
            {tick === axisMaxKmh ? `${tick} ${unit}` : tick}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT } });
