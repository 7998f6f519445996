import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TournamentSummary } from '@/components/tournaments/tournament-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import type { EntryDraft } from '@/domain/entry-draft';
import { getTotalCents } from '@/domain/entry-rules';
import { useDraftSubmission } from '@/hooks/entries/use-draft-submission';
import { useEntryBlockerMessage } from '@/hooks/tournaments/use-entry-blocker';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';

import { DeleteDraftButton } from './delete-draft-button';
import { DraftStatusChip } from './draft-status-chip';
import { FeeChangeSheet } from './fee-change-sheet';

export function DraftCard({ draft }: { draft: EntryDraft }): ReactNode {
  const { id, tournament, horseName, classes, wasSent } = draft;
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatEuros } = useFormatters();
  const isOnline = useIsOnline();
  const blockerMessage = useEntryBlockerMessage(tournament);
  const { submitDraft, isSubmitting, feeChange, errorMessage, clearOutcome } =
    useDraftSubmission(id);
  const isBlocked = blockerMessage !== null;
  const classNames = classes.map(({ name }) => name).join(', ');
  const deadline = formatDate(tournament.entryDeadline, 'dayMonthTime');
  const hint = t(wasSent ? 'entries.draft.unconfirmed' : 'entries.draft.deadline', { deadline });
  const editParams = { id: tournament.id, draftId: id };

  return (
    <Card>
      <Column gap="md">
        <TournamentSummary
          tournament={tournament}
          details={[horseName, classNames, formatEuros(getTotalCents(classes))]}
          isMuted={isBlocked}
        >
          <DraftStatusChip draft={draft} isSubmitting={isSubmitting} />
        </TournamentSummary>
        {!isSubmitting && (
          <FieldMessage error={errorMessage ?? undefined} hint={blockerMessage ?? hint} />
        )}
        <Row gap="sm">
          <DeleteDraftButton draft={draft} isDisabled={isSubmitting} />
          {/* If the server holds the sent draft, it would answer with that and ignore an edit. */}
          {!isBlocked && !wasSent && (
            <IconButton
              icon="create-outline"
              label={t('entries.draft.edit')}
              isDisabled={isSubmitting}
              onPress={() =>
                router.navigate({ pathname: '/tournament/[id]/enter', params: editParams })
              }
            />
          )}
          {/* A call from before the deadline may have committed, and repeating it finds out. */}
          {(!isBlocked || wasSent) && (
            <Column fill>
              <Button
                size="small"
                label={t(isBlocked ? 'entries.draft.check' : 'entries.draft.submit')}
                isDisabled={!isOnline}
                isBusy={isSubmitting}
                onPress={() => submitDraft(draft)}
              />
            </Column>
          )}
        </Row>
      </Column>
      {feeChange && (
        <FeeChangeSheet feeChange={feeChange} onAccept={submitDraft} onClose={clearOutcome} />
      )}
    </Card>
  );
}
