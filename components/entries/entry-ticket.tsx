import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TournamentSummary } from '@/components/tournaments/tournament-summary';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { ValueRow } from '@/components/ui/value-row';
import { SPACING } from '@/constants/theme';
import type { TournamentEntry } from '@/domain/entry-list';
import { useEntryLabels } from '@/hooks/entries/use-entry-labels';
import { useFormatters } from '@/hooks/use-formatters';

import { EntryStatusChip } from './entry-status-chip';

interface EntryTicketProps {
  entry: TournamentEntry;
  canWithdraw: boolean;
}

/** The entry's tournament, classes and fees, as they were at submission. */
export function EntryTicket({ entry, canWithdraw }: EntryTicketProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatEuros } = useFormatters();
  const { getHorseName } = useEntryLabels();
  const { tournament, classes, classIds, submittedAt } = entry;
  const params = { id: tournament.id };

  return (
    <RowGroup>
      <Touchable
        style={styles.summary}
        onPress={() => router.navigate({ pathname: '/tournament/[id]', params })}
      >
        <TournamentSummary
          tournament={tournament}
          details={[getHorseName(entry), tournament.venueCity]}
          marker={<Icon name="chevron-forward" size="sm" color="muted" />}
        >
          <EntryStatusChip status={entry.status} />
        </TournamentSummary>
      </Touchable>
      {classes?.map(({ id, code, name, feeCents }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={code}
          trailing={<AppText variant="bodyStrong">{formatEuros(feeCents)}</AppText>}
        />
      )) ?? <ValueRow label={t('tournaments.classes.title')} value={String(classIds.length)} />}
      {submittedAt !== null && (
        <ValueRow
          label={t('entries.status.submitted')}
          value={formatDate(submittedAt, 'dateTime')}
        />
      )}
      {canWithdraw && (
        <ValueRow
          label={t('entries.detail.withdrawUntil')}
          value={formatDate(tournament.entryDeadline, 'dateTime')}
        />
      )}
      <Row accessible justify="space-between" style={styles.summary}>
        <AppText variant="bodyStrong">{t('entries.detail.total')}</AppText>
        <AppText variant="figure">{formatEuros(entry.totalCents)}</AppText>
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.lg },
});
