import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementsSection } from '@/components/profile/achievements-section';
import { NoticesBanner } from '@/components/sync/notices-banner';
import { FreshnessLabel } from '@/components/ui/freshness-label';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { getEditedHorseId } from '@/domain/edit-merging';
import type { HorseProfile } from '@/domain/horse-profile';
import { useHorse } from '@/hooks/animals/use-horse';
import { useAchievements } from '@/hooks/profile/use-achievements';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { mergeQueryStatus } from '@/hooks/use-cached-query';
import { useFormatters } from '@/hooks/use-formatters';

import { AnimalFallback } from './animal-fallback';
import { AnimalHero } from './animal-hero';
import { HorseNotesSection } from './horse-notes-section';
import { MedalsSection, MedalSummary } from './medals';
import { PedigreeSection } from './pedigree-section';
import { CopyableRow, RegistrySection } from './registry-section';
import { VaccinationsSection } from './vaccinations-section';

/** Groups of three digits are easier to compare with a chip reader's display. */
function formatTransponderNo(transponderNo: string): string {
  return transponderNo.replace(/(\d{3})(?=\d)/g, '$1 ');
}

function HorseSections({ horse }: { horse: HorseProfile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const notices = useSyncStatus().notices.filter(({ edit }) => getEditedHorseId(edit) === horse.id);
  const born = t('animals.born', { date: formatDate(horse.birthDate) });
  const owner = t('animals.owner', { name: horse.ownerName ?? t('animals.pedigree.unknown') });
  return (
    <>
      <AnimalHero
        species="horse"
        overline={`${horse.breed} · ${horse.colour}`}
        name={horse.name}
        details={`${born}\n${owner}`}
      >
        <MedalSummary medals={horse.medals} />
      </AnimalHero>
      <NoticesBanner count={notices.length} />
      <VaccinationsSection horse={horse} />
      <PedigreeSection horse={horse} />
      <RegistrySection>
        <CopyableRow label={t('animals.registry.birthNo')} value={horse.birthNo} />
        <CopyableRow
          label={t('animals.registry.transponderNo')}
          value={horse.transponderNo}
          displayValue={formatTransponderNo(horse.transponderNo)}
        />
      </RegistrySection>
      <HorseNotesSection horse={horse} />
      <MedalsSection medals={horse.medals} />
      <AchievementsSection
        title={t('animals.placings.title')}
        emptyMessage={t('animals.placings.empty')}
        horseId={horse.id}
      />
    </>
  );
}

export function HorseScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHorse(useLocalSearchParams<{ id: string }>().id);
  const { refetch } = mergeQueryStatus([query, useAchievements()]);
  return (
    <Screen>
      <StackHeader
        title={t('animals.horse.title')}
        subtitle={<FreshnessLabel query={query} align="center" />}
      />
      {query.data ? (
        <ScrollBody onRefresh={refetch}>
          <HorseSections horse={query.data} />
        </ScrollBody>
      ) : (
        <AnimalFallback species="horse" query={query} />
      )}
    </Screen>
  );
}
