import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { QueryStatus } from '@/hooks/use-cached-query';

import { CALENDAR_ROUTE } from './tab-segments';

interface TournamentFallbackProps {
  query: QueryStatus;
  /** The server has no such tournament. */
  isMissing: boolean;
}

/** The body of a tournament's screen while that has no data to show. */
export function TournamentFallback({ query, isMissing }: TournamentFallbackProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollBody>
      {isMissing ? (
        <EmptyState
          icon="trophy-outline"
          title={t('tournaments.missing.title')}
          message={t('tournaments.missing.message')}
          action={{
            label: t('tournaments.openCalendar'),
            onPress: () => router.dismissTo(CALENDAR_ROUTE),
          }}
        />
      ) : (
        <QueryFallback query={query} hasHero rowCount={3} />
      )}
    </ScrollBody>
  );
}
