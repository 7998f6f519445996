import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { CachedQuery } from '@/hooks/use-cached-query';

interface AnimalFallbackProps {
  species: 'horse' | 'dog';
  /** Its data is `null` if the animal is not one of the member's. */
  query: CachedQuery<unknown>;
}

/** The body of a screen whose animal is loading, has failed to load, or is not the member's. */
export function AnimalFallback({ species, query }: AnimalFallbackProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScrollBody onRefresh={query.refetch}>
      {query.data === undefined ? (
        <QueryFallback query={query} hasHero />
      ) : (
        <EmptyState
          icon={species}
          title={t(`animals.${species}.missingTitle`)}
          message={t(`animals.${species}.missingMessage`)}
          action={{ label: t('animals.showAll'), onPress: () => router.dismissTo('/animals') }}
        />
      )}
    </ScrollBody>
  );
}
