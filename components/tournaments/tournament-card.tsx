import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { getLocalDate } from '@/domain/dates';
import type { Tournament } from '@/domain/tournament';
import { useFormatters } from '@/hooks/use-formatters';

import { EntryWindowChip } from './entry-window-chip';
import { TournamentSummary } from './tournament-summary';

interface TournamentCardProps {
  tournament: Tournament;
  regionName: string | undefined;
  isEntered: boolean;
  isFollowed: boolean;
  nowMs: number;
}

export function TournamentCard({
  tournament,
  regionName,
  isEntered,
  isFollowed,
  nowMs,
}: TournamentCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateRange } = useFormatters();
  const { id, startDate, endDate, venueCity, status } = tournament;

  return (
    <Card onPress={() => router.navigate({ pathname: '/tournament/[id]', params: { id } })}>
      <TournamentSummary
        tournament={tournament}
        details={[formatDateRange(startDate, endDate), venueCity, regionName]}
        isMuted={status === 'cancelled' || endDate < getLocalDate(nowMs)}
        marker={
          isFollowed && (
            <View role="img" aria-label={t('tournaments.filters.followed')}>
              <Icon name="star" size="sm" color="accent" />
            </View>
          )
        }
      >
        <EntryWindowChip tournament={tournament} nowMs={nowMs} />
        {isEntered && (
          <Chip icon="checkmark" tone="accent" label={t('tournaments.status.entered')} />
        )}
      </TournamentSummary>
    </Card>
  );
}
