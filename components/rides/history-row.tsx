import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { countDaysBetween, getLocalDate, type IsoDate } from '@/domain/dates';
import type { HistoryRide } from '@/domain/rides/history';
import { getRideReference } from '@/domain/rides/ride-edits';
import { getRideRoute } from '@/hooks/rides/ride-routes';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useFormatters } from '@/hooks/use-formatters';

import { RouteThumbnail } from './route-thumbnail';
import { RideSyncChip } from './sync-chip';

interface HistoryRowProps {
  ride: HistoryRide;
  horseName: string | undefined;
  today: IsoDate;
}

function useDayLabel(startedAt: number, today: IsoDate): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const daysAgo = countDaysBetween(getLocalDate(startedAt), today);
  if (daysAgo === 0) return t('rides.history.today');
  return daysAgo === 1 ? t('rides.history.yesterday') : formatDate(startedAt, 'weekdayDayMonth');
}

export function HistoryRow({ ride, horseName, today }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDistance, formatDuration } = useRideFormatters();
  const day = useDayLabel(ride.startedAt, today);
  const isCredited = ride.bonusMinutes > 0 && ride.refusal === null;

  return (
    <Card style={styles.card} onPress={() => router.navigate(getRideRoute(getRideReference(ride)))}>
      <RouteThumbnail points={ride.points} />
      <Column fill gap="xs">
        <Row gap="sm" align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {horseName ? `${day} · ${horseName}` : day}
          </AppText>
          <AppText variant="bodyStrong" color={isCredited ? 'text' : 'muted'} style={styles.bonus}>
            {`${isCredited ? '+' : ''}${ride.bonusMinutes} ${t('rides.units.minutes')}`}
          </AppText>
        </Row>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="caption" color="muted">
            {`${formatDistance(ride.distanceM)} · ${formatDuration(ride.movingSeconds)}`}
          </AppText>
          <RideSyncChip ride={ride} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  title: { flex: 1 },
  bonus: { flexShrink: 0 },
});
