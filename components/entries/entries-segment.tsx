import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IncompleteListFooter } from '@/components/tournaments/incomplete-list-footer';
import { TabSegments } from '@/components/tournaments/tab-segments';
import { EmptyState } from '@/components/ui/empty-state';
import { FreshnessLabel } from '@/components/ui/freshness-label';
import { ListBody } from '@/components/ui/list-body';
import { QueryFallback } from '@/components/ui/query-fallback';
import { TabHeader } from '@/components/ui/screen';
import { GroupHeading } from '@/components/ui/section';
import { getEntryPlacings, getEntryRows } from '@/domain/entry-list';
import { useAllEntries } from '@/hooks/entries/use-entries';
import { useEntryDrafts } from '@/hooks/entries/use-entry-drafts';
import { useEntryLabels } from '@/hooks/entries/use-entry-labels';
import { useAchievements } from '@/hooks/profile/use-achievements';
import { useToday } from '@/hooks/use-now';

import { DraftSection } from './draft-section';
import { EntryCard } from './entry-card';

export function EntriesSegment(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const query = useAllEntries();
  const achievements = useAchievements();
  const drafts = useEntryDrafts();
  const labels = useEntryLabels();
  const entries = query.data ?? [];
  const emptyState =
    drafts.length > 0 ? null : (
      <EmptyState
        icon="trophy-outline"
        title={t('entries.empty.title')}
        message={t('entries.empty.message')}
        action={{
          label: t('tournaments.openCalendar'),
          icon: 'calendar-outline',
          onPress: () => router.setParams({ segment: 'calendar' }),
        }}
      />
    );

  return (
    <>
      <TabHeader title={t('tournaments.title')} subtitle={<FreshnessLabel query={query} />} />
      <TabSegments segment="entries" />
      <ListBody
        data={getEntryRows(entries, today)}
        keyExtractor={({ group, year, entry }) => entry?.id ?? `${group}/${year}`}
        getItemType={({ entry }) => (entry ? 'entry' : 'heading')}
        renderItem={({ item: { group, year, entry } }) =>
          entry ? (
            <EntryCard
              entry={entry}
              placings={getEntryPlacings(entry, entries, achievements.data ?? [])}
              labels={labels}
              today={today}
            />
          ) : (
            <GroupHeading title={t(`entries.groups.${group}`, { year })} />
          )
        }
        onRefresh={() => Promise.all([query.refetch(), achievements.refetch()])}
        ListHeaderComponent={<DraftSection drafts={drafts} />}
        ListEmptyComponent={query.isIncomplete ? <QueryFallback query={query} /> : emptyState}
        ListFooterComponent={
          query.isIncomplete && entries.length > 0 ? <IncompleteListFooter query={query} /> : null
        }
      />
    </>
  );
}
