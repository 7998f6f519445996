import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ListBody } from '@/components/ui/list-body';
import { QueryFallback } from '@/components/ui/query-fallback';
import type { Dog } from '@/domain/animals';
import type { CachedQuery } from '@/hooks/use-cached-query';

import { AnimalCard } from './animal-card';

export function DogList({ query }: { query: CachedQuery<Dog[]> }): ReactNode {
  const { t } = useTranslation();
  const emptyState = (
    <EmptyState
      icon="dog"
      title={t('animals.noDogs.title')}
      message={t('animals.noDogs.message')}
    />
  );
  return (
    <ListBody
      data={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name, breed } }) => (
        <AnimalCard icon="dog" name={name} details={breed} route={`/dog/${id}`} />
      )}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      onRefresh={query.refetch}
    />
  );
}
