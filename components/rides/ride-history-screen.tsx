import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { FreshnessLabel } from '@/components/ui/freshness-label';
import { ListBody } from '@/components/ui/list-body';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, TabHeader } from '@/components/ui/screen';
import { useMemberServices } from '@/context/services-context';
import { getYear } from '@/domain/dates';
import {
  useCurrentBonusMonth,
  useRideHistory,
  type RideHistory,
} from '@/hooks/rides/use-ride-history';
import { useHorseName } from '@/hooks/rides/use-ride-horses';
import { useUnsyncedRides } from '@/hooks/rides/use-unsynced-rides';
import { useToday } from '@/hooks/use-now';

import { HistoryHeader } from './history-header';
import { HistoryRow } from './history-row';
import { YearPicker } from './year-picker';

function EmptyHistory({ year, history }: { year: number; history: RideHistory }): ReactNode {
  const { t } = useTranslation();
  if (!history.data) return <QueryFallback query={history} rowCount={3} />;
  if (history.years.length === 1) return null;
  return (
    <EmptyState
      icon="calendar-outline"
      tone="muted"
      title={t('rides.history.emptyYearTitle', { year })}
      message={t('rides.history.emptyYearMessage')}
    />
  );
}

export function RideHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { editQueue } = useMemberServices();
  const today = useToday();
  const currentMonth = useCurrentBonusMonth();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? getYear(currentMonth);
  const history = useRideHistory(year, currentMonth);
  const getHorseName = useHorseName();
  const waitingCount = useUnsyncedRides().localRides.filter((ride) => !ride.refusal).length;
  const hasYearChoice = history.years.length > 1 || year !== getYear(currentMonth);

  return (
    <Screen>
      <TabHeader
        title={t('rides.title')}
        subtitle={
          waitingCount > 0 ? (
            t('rides.history.waiting', { count: waitingCount })
          ) : (
            <FreshnessLabel query={history} />
          )
        }
        actions={
          hasYearChoice && (
            <YearPicker years={history.years} year={year} onSelect={setSelectedYear} />
          )
        }
      />
      <ListBody
        key={year}
        data={history.data ?? []}
        keyExtractor={(ride) => ride.id}
        renderItem={({ item }) => (
          <HistoryRow ride={item} horseName={getHorseName(item.horseId)} today={today} />
        )}
        ListHeaderComponent={<HistoryHeader year={year} history={history} />}
        ListEmptyComponent={<EmptyHistory year={year} history={history} />}
        onRefresh={() => {
          void editQueue.flushEdits();
          return history.refetch();
        }}
      />
    </Screen>
  );
}
