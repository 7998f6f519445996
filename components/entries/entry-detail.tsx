import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToCalendarButton } from '@/components/tournaments/add-to-calendar-button';
import { MY_ENTRIES_ROUTE } from '@/components/tournaments/tab-segments';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollBody } from '@/components/ui/scroll-body';
import { getLocalDate } from '@/domain/dates';
import type { TournamentEntry } from '@/domain/entry-list';
import { canWithdrawEntry, isActiveEntry } from '@/domain/entry-rules';
import { useEntryBlockerMessage } from '@/hooks/tournaments/use-entry-blocker';
import { useEntryWindowNow } from '@/hooks/tournaments/use-tournament';

import { EntryHeadline } from './entry-headline';
import { EntryTicket } from './entry-ticket';
import { PlacingSection } from './placing-section';
import { WithdrawButton } from './withdraw-button';

interface EntryDetailProps {
  entry: TournamentEntry;
  /** Right after the submission: leads on to My entries, and does not offer to withdraw. */
  isReceipt: boolean;
  onRefresh(): Promise<unknown>;
}

export function EntryDetail({ entry, isReceipt, onRefresh }: EntryDetailProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { tournament } = entry;
  const nowMs = useEntryWindowNow(tournament);
  const today = getLocalDate(nowMs);
  const canEnter = useEntryBlockerMessage(tournament) === null;
  const canWithdraw = canWithdrawEntry(entry, tournament, nowMs);
  const isAhead = tournament.endDate >= today && tournament.status !== 'cancelled';
  const params = { id: tournament.id };
  const calendarButton = isActiveEntry(entry) && isAhead && (
    <AddToCalendarButton tournament={tournament} />
  );

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <EntryHeadline entry={entry} />
        <EntryTicket entry={entry} canWithdraw={canWithdraw} />
        {tournament.startDate <= today && <PlacingSection entry={entry} />}
        {!isReceipt && calendarButton}
        {!isActiveEntry(entry) && canEnter && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('entries.detail.enterAgain')}
            onPress={() => router.replace({ pathname: '/tournament/[id]/enter', params })}
          />
        )}
        {canWithdraw && !isReceipt && <WithdrawButton entry={entry} />}
      </ScrollBody>
      {isReceipt && (
        <ScreenFooter isRaised>
          <Button label={t('entries.title')} onPress={() => router.dismissTo(MY_ENTRIES_ROUTE)} />
          {calendarButton}
        </ScreenFooter>
      )}
    </>
  );
}
