import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ChipProps } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import type { TournamentEntry } from '@/domain/entry-list';
import { isActiveEntry } from '@/domain/entry-rules';
import { useEntryLabels } from '@/hooks/entries/use-entry-labels';
import { useToday } from '@/hooks/use-now';

import { ENTRY_APPEARANCES } from './entry-status-chip';

const ICON_SIZE = 64;

interface Headline extends Omit<ChipProps, 'label'> {
  title: string;
  message: string | null;
}

function useHeadline(entry: TournamentEntry): Headline {
  const { t } = useTranslation();
  const { getRejectionReason } = useEntryLabels();
  const today = useToday();
  const { status, tournament } = entry;

  if (isActiveEntry(entry) && tournament.status === 'cancelled') {
    return {
      icon: 'alert-circle',
      tone: 'warning',
      title: t('entries.detail.cancelledHeadline'),
      message: t('entries.detail.cancelledMessage'),
    };
  }
  if (status === 'confirmed' && tournament.endDate < today) {
    return {
      ...ENTRY_APPEARANCES.confirmed,
      title: t('entries.detail.pastHeadline'),
      message: t('tournaments.blockers.finished'),
    };
  }
  return {
    ...ENTRY_APPEARANCES[status],
    title: t(`entries.detail.headlines.${status}`),
    message:
      status === 'rejected' ? getRejectionReason(entry) : t(`entries.detail.messages.${status}`),
  };
}

export function EntryHeadline({ entry }: { entry: TournamentEntry }): ReactNode {
  const { icon, tone, title, message } = useHeadline(entry);
  return (
    <Column gap="xs" align="center" style={styles.headline}>
      <Icon name={icon} size={ICON_SIZE} color={tone} />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ headline: { paddingBottom: SPACING.md } });
