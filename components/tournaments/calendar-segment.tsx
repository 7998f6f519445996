import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreshnessLabel } from '@/components/ui/freshness-label';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useCalendar } from '@/hooks/tournaments/use-calendar';
import type { CalendarState } from '@/hooks/tournaments/use-calendar-state';
import { useNow } from '@/hooks/use-now';

import { CalendarFilterBar } from './calendar-filter-bar';
import { CalendarList } from './calendar-list';
import { TabSegments } from './tab-segments';

export function CalendarSegment({ state }: { state: CalendarState }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const calendar = useCalendar(state.filter, nowMs);
  const { isMonthView, isSearchOpen } = state;

  return (
    <>
      <TabHeader
        title={t('tournaments.title')}
        subtitle={<FreshnessLabel query={calendar} />}
        actions={
          <>
            <IconButton
              icon={isSearchOpen ? 'close' : 'search'}
              label={t(isSearchOpen ? 'tournaments.closeSearch' : 'tournaments.openSearch')}
              onPress={state.toggleSearch}
            />
            <IconButton
              icon={isMonthView ? 'list' : 'calendar-outline'}
              label={t(isMonthView ? 'tournaments.showList' : 'tournaments.showMonth')}
              onPress={state.toggleView}
            />
          </>
        }
      />
      <TabSegments segment="calendar">
        {isSearchOpen && (
          <SearchField
            autoFocus={state.filter.searchText === ''}
            label={t('tournaments.search')}
            value={state.filter.searchText}
            onChangeText={(searchText) => state.changeFilter({ searchText })}
          />
        )}
      </TabSegments>
      <CalendarFilterBar state={state} />
      <CalendarList state={state} calendar={calendar} nowMs={nowMs} />
    </>
  );
}
