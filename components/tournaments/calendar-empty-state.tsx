import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { isNarrowingFilter } from '@/domain/calendar-filter';
import type { CalendarState } from '@/hooks/tournaments/use-calendar-state';
import { useFormatters } from '@/hooks/use-formatters';

interface CalendarEmptyStateProps {
  state: CalendarState;
  /** Other days of the month have tournaments, and the selected day has none. */
  isEmptyDay: boolean;
}

export function CalendarEmptyState({ state, isEmptyDay }: CalendarEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { month } = state.filter;

  if (isEmptyDay) {
    return (
      <EmptyState
        icon="today-outline"
        title={t('tournaments.empty.dayTitle')}
        message={t('tournaments.empty.dayMessage')}
        action={{ label: t('tournaments.grid.showMonth'), onPress: () => state.selectDate(null) }}
      />
    );
  }
  if (isNarrowingFilter(state.filter)) {
    return (
      <EmptyState
        icon="search"
        title={t('tournaments.empty.filteredTitle')}
        message={t('tournaments.empty.filteredMessage')}
        action={{ label: t('tournaments.filters.clear'), onPress: state.clearFilter }}
      />
    );
  }
  if (month !== null) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('tournaments.empty.monthTitle', { month: formatDate(month, 'monthYear') })}
        message={t('tournaments.empty.monthMessage')}
        action={{ label: t('tournaments.empty.showUpcoming'), onPress: state.showUpcoming }}
      />
    );
  }
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('tournaments.empty.upcomingTitle')}
      message={t('tournaments.empty.upcomingMessage')}
    />
  );
}
