import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import type { Tone } from '@/components/ui/tone';
import { RADIUS, SPACING, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import type { Achievement } from '@/domain/awards';
import { useHorse } from '@/hooks/animals/use-horse';
import { useTournamentsByIds } from '@/hooks/tournaments/use-tournaments-by-ids';
import { useFormatters } from '@/hooks/use-formatters';

const LAST_PODIUM_PLACING = 3;

function getPlacingTone(placing: number): Tone {
  if (placing === 1) return 'warning';
  return placing <= LAST_PODIUM_PLACING ? 'accent' : 'muted';
}

function PlacingTile({ placing }: { placing: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const tone = getPlacingTone(placing);
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <AppText variant="tab" color={tone}>
        {t('profile.achievements.place')}
      </AppText>
      <AppText variant="heading" color={tone}>
        {placing}
      </AppText>
    </Column>
  );
}

export function AchievementCard({ achievement }: { achievement: Achievement }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatNumber } = useFormatters();
  const { tournamentId, horseId, className, placing, points, date } = achievement;
  const tournament = useTournamentsByIds([tournamentId]).get(tournamentId);
  // The rules hide a horse that the member no longer owns or rides.
  const horse = useHorse(horseId).data;

  return (
    <Card style={styles.card} onPress={() => router.navigate(`/tournament/${tournamentId}`)}>
      <Row gap="md">
        <PlacingTile placing={placing} />
        <Column fill>
          <Row gap="sm" align="baseline" justify="space-between">
            <AppText variant="bodyStrong">{className}</AppText>
            <AppText variant="label" style={styles.points}>
              {t('profile.achievements.points', { count: points, points: formatNumber(points) })}
            </AppText>
          </Row>
          {tournament && (
            <AppText variant="caption" color="muted">
              {tournament.name}
            </AppText>
          )}
          <AppText variant="caption" color="muted">
            {horse ? `${formatDate(date)} · ${horse.name}` : formatDate(date)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingRight: SPACING.lg },
  tile: { minWidth: TARGET_SIZE.button, minHeight: TARGET_SIZE.button, borderRadius: RADIUS.tile },
  points: { flexShrink: 0 },
});
