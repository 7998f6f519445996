import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreshnessLabel } from '@/components/ui/freshness-label';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, StackHeader } from '@/components/ui/screen';
import { useToggleFollow } from '@/hooks/tournaments/use-toggle-follow';
import { useClassList, useTournament } from '@/hooks/tournaments/use-tournament';
import { mergeQueryStatus } from '@/hooks/use-cached-query';

import { TournamentDetail } from './tournament-detail';
import { TournamentFallback } from './tournament-fallback';

export function TournamentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const tournamentQuery = useTournament(id);
  const classQuery = useClassList(id);
  const { isFollowed, toggleFollow } = useToggleFollow(id);
  const status = mergeQueryStatus([tournamentQuery, classQuery]);
  const tournament = tournamentQuery.data;

  return (
    <Screen>
      <StackHeader
        title={t('tournaments.detail.title')}
        subtitle={<FreshnessLabel query={status} align="center" />}
        actions={
          tournament && (
            <IconButton
              icon={isFollowed ? 'star' : 'star-outline'}
              label={t(isFollowed ? 'tournaments.follow.remove' : 'tournaments.follow.add')}
              onPress={toggleFollow}
            />
          )
        }
      />
      {tournament ? (
        <TournamentDetail
          tournament={tournament}
          classQuery={classQuery}
          onRefresh={status.refetch}
        />
      ) : (
        <TournamentFallback
          query={{ ...status, error: tournamentQuery.error }}
          isMissing={tournament === null}
        />
      )}
    </Screen>
  );
}
