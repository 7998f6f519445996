import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TournamentFallback } from '@/components/tournaments/tournament-fallback';
import { Screen, StackHeader } from '@/components/ui/screen';
import { useMemberServices } from '@/context/services-context';
import { useHorses } from '@/hooks/animals/use-horses';
import { useClassList, useTournament } from '@/hooks/tournaments/use-tournament';
import { mergeQueryStatus } from '@/hooks/use-cached-query';

import { EntryFormGate } from './entry-form-gate';

export function EntryFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, draftId } = useLocalSearchParams<{ id: string; draftId?: string }>();
  const tournamentQuery = useTournament(id);
  const classQuery = useClassList(id);
  const horseQuery = useHorses();
  const drafts = useStore(useMemberServices().entryDrafts.store);
  const tournament = tournamentQuery.data;
  const queries = [tournamentQuery, classQuery, horseQuery];

  return (
    <Screen>
      <StackHeader
        title={
          tournament
            ? t('entries.form.title', { name: tournament.name })
            : t('entries.detail.title')
        }
      />
      {tournament && classQuery.data && horseQuery.data && drafts.isLoaded ? (
        <EntryFormGate
          tournament={tournament}
          classList={classQuery.data}
          horses={horseQuery.data}
          initialDraft={drafts.items.find(
            (draft) => draft.id === draftId && draft.tournament.id === id,
          )}
        />
      ) : (
        <TournamentFallback
          query={mergeQueryStatus(queries.filter(({ data }) => data === undefined))}
          isMissing={tournament === null}
        />
      )}
    </Screen>
  );
}
