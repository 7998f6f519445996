import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MY_ENTRIES_ROUTE } from '@/components/tournaments/tab-segments';
import { EmptyState } from '@/components/ui/empty-state';
import { FreshnessLabel } from '@/components/ui/freshness-label';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useEntry } from '@/hooks/entries/use-entry';

import { EntryDetail } from './entry-detail';

export function EntryScreen({ isReceipt = false }: { isReceipt?: boolean }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEntry(id);

  return (
    <Screen hasGlow>
      <StackHeader
        title={t(isReceipt ? 'entries.detail.receipt' : 'entries.detail.title')}
        subtitle={!isReceipt && <FreshnessLabel query={query} align="center" />}
      />
      {query.data ? (
        <EntryDetail entry={query.data} isReceipt={isReceipt} onRefresh={query.refetch} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          {query.data === null ? (
            <EmptyState
              icon="document-text-outline"
              title={t('entries.detail.missingTitle')}
              message={t('entries.detail.missingMessage')}
              action={{
                label: t('entries.title'),
                onPress: () => router.dismissTo(MY_ENTRIES_ROUTE),
              }}
            />
          ) : (
            <QueryFallback query={query} hasHero rowCount={2} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
