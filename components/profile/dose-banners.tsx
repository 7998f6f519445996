import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { getNeededDoses, type NeededDose } from '@/domain/needed-doses';
import { useHorses } from '@/hooks/animals/use-horses';
import { useToday } from '@/hooks/use-now';

const MAX_BANNER_COUNT = 2;

function describeDose({ horse: { name }, status }: NeededDose, t: TFunction): string {
  if (status.kind === 'missing') return t('profile.attention.missing', { name });
  if (status.kind === 'overdue') return t('profile.attention.overdue', { name });
  if (status.remainingDays === 0) return t('profile.attention.dueToday', { name });
  return t('profile.attention.due', { name, count: status.remainingDays });
}

function getTone(doses: NeededDose[]): 'warning' | 'danger' {
  return doses.every(({ status }) => status.kind === 'due') ? 'warning' : 'danger';
}

/** The horses that need an influenza dose. The last banner sums up those that do not fit. */
export function DoseBanners(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const doses = getNeededDoses(useHorses().data ?? [], useToday());
  const namedCount = doses.length > MAX_BANNER_COUNT ? MAX_BANNER_COUNT - 1 : doses.length;
  const otherDoses = doses.slice(namedCount);

  return (
    <>
      {doses.slice(0, namedCount).map((dose) => (
        <Banner
          key={dose.horse.id}
          icon="needle"
          tone={getTone([dose])}
          message={describeDose(dose, t)}
          onPress={() => router.navigate(`/horse/${dose.horse.id}`)}
        />
      ))}
      {otherDoses.length > 0 && (
        <Banner
          icon="needle"
          tone={getTone(otherDoses)}
          message={t('profile.attention.moreDoses', { count: otherDoses.length })}
          onPress={() => router.navigate('/animals?segment=horses')}
        />
      )}
    </>
  );
}
