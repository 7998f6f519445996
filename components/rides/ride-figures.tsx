import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Row } from '@/components/ui/layout';
import { getAverageSpeedMps, type RideTotals } from '@/domain/rides/statistics';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';

interface RideFiguresProps {
  totals: RideTotals;
  lastFigure: 'movingTime' | 'bonus';
  style?: StyleProp<ViewStyle>;
}

/** Distance, average speed and one more figure, side by side. */
export function RideFigures({ totals, lastFigure, style }: RideFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { measureDistance, measureSpeed, measureDuration } = useRideFormatters();
  const speed = measureSpeed(getAverageSpeedMps(totals));
  const lastMeasurement =
    lastFigure === 'bonus'
      ? { value: String(totals.bonusMinutes), unit: t('rides.units.minutes') }
      : measureDuration(totals.movingSeconds);

  return (
    <Row align="flex-start" style={style}>
      <Figure
        align="center"
        label={t('rides.figures.distance')}
        {...measureDistance(totals.distanceM)}
      />
      <Figure align="center" label={t('rides.figures.averageSpeed')} {...speed} />
      <Figure align="center" label={t(`rides.figures.${lastFigure}`)} {...lastMeasurement} />
    </Row>
  );
}
