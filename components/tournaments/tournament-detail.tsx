import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftCard } from '@/components/entries/draft-card';
import { EntryRow } from '@/components/entries/entry-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { ValueRow } from '@/components/ui/value-row';
import { getLocalDate } from '@/domain/dates';
import { getEntryWindowState, isActiveEntry } from '@/domain/entry-rules';
import type { Tournament } from '@/domain/tournament';
import { useAllEntries } from '@/hooks/entries/use-entries';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';
import { useEntryBlockerMessage } from '@/hooks/tournaments/use-entry-blocker';
import { useEntryWindowNow } from '@/hooks/tournaments/use-tournament';
import type { CachedQuery } from '@/hooks/use-cached-query';
import { useFormatters } from '@/hooks/use-formatters';
import type { ClassList } from '@/services/tournaments/tournament-resources';

import { AddToCalendarButton } from './add-to-calendar-button';
import { ClassSection } from './class-section';
import { TournamentHero } from './tournament-hero';

interface TournamentDetailProps {
  tournament: Tournament;
  classQuery: CachedQuery<ClassList>;
  onRefresh(): Promise<unknown>;
}

export function TournamentDetail(props: TournamentDetailProps): ReactNode {
  const { tournament, classQuery, onRefresh } = props;
  const { id, entryOpensAt, entryDeadline } = tournament;
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const nowMs = useEntryWindowNow(tournament);
  const blockerMessage = useEntryBlockerMessage(tournament);
  const hasEnded = tournament.endDate < getLocalDate(nowMs);
  const entryQuery = useAllEntries({ includesHistory: hasEnded });
  const entries = (entryQuery.data ?? []).filter(({ tournamentId }) => tournamentId === id);
  const drafts = useEntryDrafts().filter((draft) => draft.tournament.id === id);
  const showsCapacity = ['open', 'notYetOpen'].includes(getEntryWindowState(tournament, nowMs));

  return (
    <>
      <ScrollBody onRefresh={() => Promise.all([onRefresh(), entryQuery.refetch()])}>
        <TournamentHero
          tournament={tournament}
          isEntered={entries.some(isActiveEntry)}
          nowMs={nowMs}
        />
        <RowGroup>
          <ValueRow
            label={t('tournaments.detail.opensAt')}
            value={formatDate(entryOpensAt, 'dateTime')}
          />
          <ValueRow
            label={t('tournaments.detail.deadline')}
            value={formatDate(entryDeadline, 'dateTime')}
          />
        </RowGroup>
        {!hasEnded && tournament.status !== 'cancelled' && (
          <AddToCalendarButton tournament={tournament} />
        )}
        {entries.length + drafts.length > 0 && (
          <Section icon="document-text" title={t('entries.title')}>
            {drafts.map((draft) => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
            {entries.length > 0 && (
              <RowGroup>
                {entries.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </RowGroup>
            )}
          </Section>
        )}
        <ClassSection query={classQuery} showsCapacity={showsCapacity} />
      </ScrollBody>
      <ScreenFooter isRaised>
        {blockerMessage !== null && <Banner tone="muted" message={blockerMessage} />}
        <Button
          label={t('tournaments.detail.enter')}
          isDisabled={blockerMessage !== null}
          onPress={() => router.navigate({ pathname: '/tournament/[id]/enter', params: { id } })}
        />
      </ScreenFooter>
    </>
  );
}
