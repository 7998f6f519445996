import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingMark } from '@/components/sync/pending-chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ListBody } from '@/components/ui/list-body';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useMemberServices } from '@/context/services-context';
import type { IsoDate } from '@/domain/dates';
import { getEditedHorseId } from '@/domain/edit-merging';
import type { HorseProfile } from '@/domain/horse-profile';
import { getInfluenzaStatus } from '@/domain/vaccination-status';
import type { CachedQuery } from '@/hooks/use-cached-query';
import { useToday } from '@/hooks/use-now';

import { AnimalCard } from './animal-card';
import { VaccinationChip } from './vaccination-chip';

/** About one row. Members have few horses, so the list opens often and rarely scrolls fast. */
const DRAW_DISTANCE = 100;

function HorseCard({ horse, today }: { horse: HorseProfile; today: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useMemberServices().account;
  const status = getInfluenzaStatus(horse.vaccinations, today);
  const relation = t(horse.ownerMemberId === memberId ? 'animals.owned' : 'animals.ridden');
  return (
    <AnimalCard
      icon="horse"
      name={horse.name}
      details={`${relation} · ${horse.breed}`}
      route={`/horse/${horse.id}`}
      chips={
        <>
          <VaccinationChip status={status} />
          <PendingMark isRelevant={(edit) => getEditedHorseId(edit) === horse.id} />
        </>
      }
    />
  );
}

export function HorseList({ query }: { query: CachedQuery<HorseProfile[]> }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const emptyState = (
    <EmptyState
      icon="horseshoe"
      title={t('animals.noHorses.title')}
      message={t('animals.noHorses.message')}
    />
  );
  return (
    <ListBody
      data={query.data ?? []}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HorseCard horse={item} today={today} />}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      onRefresh={query.refetch}
    />
  );
}
