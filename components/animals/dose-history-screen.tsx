import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListBody } from '@/components/ui/list-body';
import { Screen, StackHeader } from '@/components/ui/screen';
import { useHorse } from '@/hooks/animals/use-horse';

import { AnimalFallback } from './animal-fallback';
import { DoseRow } from './dose-row';

export function DoseHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id: horseId } = useLocalSearchParams<{ id: string }>();
  const query = useHorse(horseId);
  const horse = query.data;
  const addDose = {
    label: t('animals.dose.addTitle'),
    onPress: () => router.navigate(`/horse/${horseId}/dose`),
  };

  return (
    <Screen>
      <StackHeader
        title={horse?.name}
        subtitle={t('animals.vaccinations.history')}
        actions={horse ? <IconButton icon="add" {...addDose} /> : undefined}
      />
      {horse ? (
        <ListBody
          data={horse.vaccinations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <RowGroup>
              <DoseRow horseId={horseId} dose={item} />
            </RowGroup>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="needle"
              title={t('animals.status.missing')}
              message={t('animals.vaccinations.missing')}
              action={addDose}
            />
          }
          onRefresh={query.refetch}
        />
      ) : (
        <AnimalFallback species="horse" query={query} />
      )}
    </Screen>
  );
}
