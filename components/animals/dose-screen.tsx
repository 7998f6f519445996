import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useMemberServices } from '@/context/services-context';
import type { HorseProfile } from '@/domain/horse-profile';
import { useHorse, useRefetchHorseOnMount } from '@/hooks/animals/use-horse';
import { useGoBack } from '@/hooks/use-go-back';

import { AnimalFallback } from './animal-fallback';
import { DoseForm } from './dose-form';

function ExistingDoseForm({ horse, doseId }: { horse: HorseProfile; doseId: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { memberId } = useMemberServices().account;
  const currentDose = horse.vaccinations.find(({ id }) => id === doseId);
  // The form outlives the dose's deletion: it has to close itself, and may hold typed text.
  const [openedDose] = useState(currentDose);
  const dose = currentDose ?? openedDose;

  if (dose?.createdBy === memberId) return <DoseForm horse={horse} dose={dose} />;
  return (
    <ScrollBody>
      <EmptyState
        icon="needle"
        title={t('animals.dose.missingTitle')}
        message={t('animals.dose.missingMessage')}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    </ScrollBody>
  );
}

/** Edits the dose `doseId`, or adds one if the route has no such parameter. */
export function DoseScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: horseId, doseId } = useLocalSearchParams<{ id: string; doseId?: string }>();
  const query = useHorse(horseId);
  const horse = query.data;
  useRefetchHorseOnMount(horseId);

  return (
    <Screen>
      <StackHeader
        title={t(doseId ? 'animals.dose.editTitle' : 'animals.dose.addTitle')}
        subtitle={horse?.name}
      />
      {!horse && <AnimalFallback species="horse" query={query} />}
      {horse && !doseId && <DoseForm horse={horse} dose={null} />}
      {horse && doseId ? <ExistingDoseForm horse={horse} doseId={doseId} /> : null}
    </Screen>
  );
}
