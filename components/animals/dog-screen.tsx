import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreshnessLabel } from '@/components/ui/freshness-label';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { ValueRow } from '@/components/ui/value-row';
import { useDog } from '@/hooks/animals/use-dogs';
import { useFormatters } from '@/hooks/use-formatters';

import { AnimalFallback } from './animal-fallback';
import { AnimalHero } from './animal-hero';
import { CopyableRow, RegistrySection } from './registry-section';

export function DogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useDog(useLocalSearchParams<{ id: string }>().id);
  const dog = query.data;

  return (
    <Screen>
      <StackHeader
        title={t('animals.dog.title')}
        subtitle={<FreshnessLabel query={query} align="center" />}
      />
      {dog ? (
        <ScrollBody onRefresh={query.refetch}>
          <AnimalHero
            species="dog"
            overline={dog.breed}
            name={dog.name}
            details={t('animals.born', { date: formatDate(dog.birthDate) })}
          />
          <RegistrySection>
            <CopyableRow label={t('animals.registry.regNo')} value={dog.regNo} />
            <ValueRow label={t('animals.registry.breed')} value={dog.breed} />
            <ValueRow
              label={t('animals.registry.birthDate')}
              value={formatDate(dog.birthDate, 'longDate')}
            />
          </RegistrySection>
        </ScrollBody>
      ) : (
        <AnimalFallback species="dog" query={query} />
      )}
    </Screen>
  );
}
