import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { METRES_PER_KM } from '@/hooks/rides/use-ride-formatters';

interface SketchLegendProps {
  scaleM: number;
  /** The length of `scaleM` in points. */
  scaleWidth: number;
  bottomInset: number;
}

/** The scale bar and the north mark of a route sketch. */
export function SketchLegend({ scaleM, scaleWidth, bottomInset }: SketchLegendProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const scaleLabel =
    scaleM < METRES_PER_KM
      ? `${scaleM} ${t('rides.units.metres')}`
      : `${scaleM / METRES_PER_KM} ${t('rides.units.kilometres')}`;

  return (
    <Row
      align="flex-end"
      justify="space-between"
      style={[styles.legend, { bottom: bottomInset + SPACING.md }]}
    >
      <Column>
        <AppText variant="tab" color="muted">
          {scaleLabel}
        </AppText>
        <View style={[styles.scaleBar, { width: scaleWidth, borderColor: colors.muted }]} />
      </Column>
      <Column align="center">
        <AppText variant="tab" color="muted">
          {t('rides.map.north')}
        </AppText>
        <Svg width={12} height={15} stroke={colors.muted} strokeLinejoin="round">
          <Path d="M6 1L11 14L6 11Z" fill={colors.muted} />
          <Path d="M6 1L1 14L6 11Z" fill="none" />
        </Svg>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
