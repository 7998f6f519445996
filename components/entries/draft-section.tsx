import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { GroupHeading } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useMemberServices } from '@/context/services-context';
import type { EntryDraft } from '@/domain/entry-draft';

import { DraftCard } from './draft-card';

export function DraftSection({ drafts }: { drafts: readonly EntryDraft[] }): ReactNode {
  const { t } = useTranslation();
  const { entryDrafts } = useMemberServices();
  const unreadableCount = useStore(entryDrafts.store, (state) => state.unreadableIds.length);

  if (drafts.length + unreadableCount === 0) return null;
  return (
    <Column gap="sm" style={styles.section}>
      <GroupHeading title={t('entries.groups.drafts')} />
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={t('entries.draft.unreadable', { count: unreadableCount })}
        />
      )}
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACING.sm } });
