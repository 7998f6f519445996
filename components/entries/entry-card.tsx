import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TournamentSummary } from '@/components/tournaments/tournament-summary';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import type { Achievement } from '@/domain/awards';
import type { IsoDate } from '@/domain/dates';
import type { TournamentEntry } from '@/domain/entry-list';
import { isActiveEntry } from '@/domain/entry-rules';
import type { EntryLabels } from '@/hooks/entries/use-entry-labels';
import { useFormatters } from '@/hooks/use-formatters';

import { EntryStatusChip } from './entry-status-chip';

interface EntryCardProps {
  entry: TournamentEntry;
  placings: readonly Achievement[];
  labels: EntryLabels;
  today: IsoDate;
}

export function EntryCard({ entry, placings, labels, today }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const { id, tournament, status, submittedAt } = entry;
  const rejectionReason = labels.getRejectionReason(entry);
  const time = submittedAt === null ? null : formatDate(submittedAt, 'dayMonthTime');

  return (
    <Card onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id } })}>
      <Column gap="md">
        <TournamentSummary
          tournament={tournament}
          details={[labels.getHorseName(entry), labels.getClassNames(entry)]}
          isMuted={!isActiveEntry(entry) || tournament.endDate < today}
        >
          <EntryStatusChip status={status} />
          {time !== null && (
            <AppText variant="caption" color="muted">
              {status === 'submitted' ? time : t('entries.submittedAt', { time })}
            </AppText>
          )}
          {tournament.status === 'cancelled' && (
            <Chip icon="close-circle" tone="danger" label={t('entries.detail.cancelledHeadline')} />
          )}
          {placings.map(({ id: placingId, placing, className }) => (
            <Chip
              key={placingId}
              icon="ribbon"
              tone="accent"
              label={t('entries.placing', { placing, className })}
            />
          ))}
        </TournamentSummary>
        {rejectionReason !== null && <Banner tone="muted" message={rejectionReason} />}
      </Column>
    </Card>
  );
}
