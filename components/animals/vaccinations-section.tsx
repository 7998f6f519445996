import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingMark } from '@/components/sync/pending-chip';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ValueRow } from '@/components/ui/value-row';
import type { HorseProfile } from '@/domain/horse-profile';
import { getInfluenzaStatus, getLatestDoseDate } from '@/domain/vaccination-status';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';

import { DoseRow } from './dose-row';
import { InfluenzaSummary } from './influenza-summary';

const PREVIEW_COUNT = 3;
const VACCINES_WITHOUT_STATUS = ['tetanus', 'herpes', 'other'] as const;

export function VaccinationsSection({ horse }: { horse: HorseProfile }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const doses = horse.vaccinations;
  const status = getInfluenzaStatus(doses, useToday());
  const action = {
    label: t('animals.vaccinations.add'),
    onPress: () => router.navigate(`/horse/${horse.id}/dose`),
  };

  return (
    <Section icon="needle" title={t('animals.vaccinations.title')} action={action}>
      <PendingMark
        isRelevant={(edit) => edit.kind === 'vaccination' && edit.horse.id === horse.id}
      />
      <RowGroup>
        <InfluenzaSummary status={status} />
        {VACCINES_WITHOUT_STATUS.map((vaccine) => {
          const date = getLatestDoseDate(doses, vaccine);
          if (date === null) return null;
          const value = t('animals.vaccinations.lastDose', { date: formatDate(date) });
          return <ValueRow key={vaccine} label={t(`animals.vaccines.${vaccine}`)} value={value} />;
        })}
      </RowGroup>
      {doses.length > 0 && (
        <RowGroup>
          {doses.slice(0, PREVIEW_COUNT).map((dose) => (
            <DoseRow key={dose.id} horseId={horse.id} dose={dose} />
          ))}
          {doses.length > PREVIEW_COUNT && (
            <ListRow
              title={t('animals.vaccinations.showHistory', { count: doses.length })}
              titleColor="accent"
              onPress={() => router.navigate(`/horse/${horse.id}/doses`)}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
