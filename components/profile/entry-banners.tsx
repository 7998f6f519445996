import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { isActiveEntry } from '@/domain/entry-rules';
import { useEntries } from '@/hooks/entries/use-entries';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';
import { useFormatters } from '@/hooks/use-formatters';

export function DraftsBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const drafts = useEntryDrafts();
  const name = drafts[0]?.tournament.name;

  if (name === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon="document-text"
      message={t('profile.attention.drafts', { count: drafts.length, name })}
      onPress={() => router.navigate('/tournaments?segment=entries')}
    />
  );
}

export function NextTournamentBanner(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateRange } = useFormatters();
  const nextEntry = useEntries().data?.find(
    (entry) => isActiveEntry(entry) && entry.tournament.status !== 'cancelled',
  );

  if (!nextEntry) return null;
  const { id, name, startDate, endDate } = nextEntry.tournament;
  const dates = formatDateRange(startDate, endDate);
  return (
    <Banner
      tone="accent"
      icon="trophy"
      message={t('profile.attention.nextTournament', { name, dates })}
      onPress={() => router.navigate(`/tournament/${id}`)}
    />
  );
}
