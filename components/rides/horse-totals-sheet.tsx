import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { ListSheet } from '@/components/ui/list-sheet';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import type { YearSummary } from '@/domain/rides/bonus-year';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useHorseName } from '@/hooks/rides/use-ride-horses';

interface HorseTotalsSheetProps {
  year: number;
  summary: YearSummary;
  onClose(): void;
}

/** Each horse's share of the year's bonus. */
export function HorseTotalsSheet({ year, summary, onClose }: HorseTotalsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useRideFormatters();
  const getHorseName = useHorseName();

  return (
    <ListSheet
      title={t('rides.year.byHorseTitle', { year })}
      onClose={onClose}
      data={summary.horses}
      keyExtractor={({ horseId }) => String(horseId)}
      renderItem={({ item: { horseId, rideCount, distanceM, bonusMinutes } }) => {
        const name =
          getHorseName(horseId) ?? t(horseId ? 'rides.horse.unknown' : 'rides.horse.none');
        return (
          <Row gap="md" style={styles.row}>
            <IconTile icon={horseId ? 'horse' : 'navigate'} tone={horseId ? 'accent' : 'muted'} />
            <Column fill gap="xs">
              <Row gap="md" align="flex-start" justify="space-between">
                <AppText variant="bodyStrong">{name}</AppText>
                <AppText variant="bodyStrong" style={styles.time}>
                  {formatDuration(bonusMinutes * 60)}
                </AppText>
              </Row>
              <ProgressBar
                color="route"
                label={name}
                fraction={bonusMinutes / Math.max(1, summary.bonusMinutes)}
              />
              <AppText variant="caption" color="muted">
                {`${t('rides.year.rideCount', { count: rideCount })} · ${formatDistance(distanceM)}`}
              </AppText>
            </Column>
          </Row>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  time: { flexShrink: 0 },
});
