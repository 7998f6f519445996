import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListBody } from '@/components/ui/list-body';
import { QueryFallback } from '@/components/ui/query-fallback';
import { GroupHeading } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { getCalendarRows, type CalendarRow } from '@/domain/calendar-filter';
import { getIsoMonth, getLocalDate } from '@/domain/dates';
import { getEnteredTournamentIds } from '@/domain/entry-list';
import { useAllEntries } from '@/hooks/entries/use-entries';
import type { CalendarQuery } from '@/hooks/tournaments/use-calendar';
import type { CalendarState } from '@/hooks/tournaments/use-calendar-state';
import { useFollowedTournamentIds } from '@/hooks/tournaments/use-followed-tournament-ids';
import { getRegionName, useRegions } from '@/hooks/tournaments/use-regions';
import { useFormatters } from '@/hooks/use-formatters';

import { CalendarEmptyState } from './calendar-empty-state';
import { IncompleteListFooter } from './incomplete-list-footer';
import { MonthGrid } from './month-grid';
import { TournamentCard } from './tournament-card';

interface CalendarListProps {
  state: CalendarState;
  calendar: CalendarQuery;
  nowMs: number;
}

export function CalendarList({ state, calendar, nowMs }: CalendarListProps): ReactNode {
  const { formatDate } = useFormatters();
  const { isMonthView, selectedDate } = state;
  const { month, regionId, isOpenOnly, isFollowedOnly, searchText } = state.filter;
  const today = getLocalDate(nowMs);
  const regions = useRegions();
  const followedIds = useFollowedTournamentIds();
  const entries = useAllEntries({ includesHistory: month !== null && month <= getIsoMonth(today) });
  const enteredIds = getEnteredTournamentIds(entries.data ?? []);
  const rows = getCalendarRows(calendar.tournaments, { month, date: selectedDate }, today);

  const listRef = useRef<FlashListRef<CalendarRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isMonthView, month, regionId, isOpenOnly, isFollowedOnly, searchText]);

  const renderRow = ({ period, tournament }: CalendarRow): ReactElement =>
    tournament ? (
      <TournamentCard
        tournament={tournament}
        regionName={getRegionName(regions, tournament.regionId)}
        isEntered={enteredIds.has(tournament.id)}
        isFollowed={followedIds.includes(tournament.id)}
        nowMs={nowMs}
      />
    ) : (
      <GroupHeading
        title={formatDate(period, selectedDate ? 'longWeekdayDayMonth' : 'monthYear')}
      />
    );

  return (
    <ListBody
      ref={listRef}
      data={rows}
      keyExtractor={({ period, tournament }) => `${period}/${tournament?.id ?? ''}`}
      getItemType={({ tournament }) => (tournament ? 'tournament' : 'heading')}
      renderItem={({ item }) => renderRow(item)}
      onRefresh={() => Promise.all([calendar.refetch(), entries.refetch()])}
      onEndReached={calendar.loadLaterMonths}
      ListHeaderComponentStyle={isMonthView && styles.grid}
      ListHeaderComponent={
        isMonthView && month ? (
          <MonthGrid
            month={month}
            today={today}
            tournaments={calendar.tournaments}
            selectedDate={selectedDate}
            onSelectDate={state.selectDate}
            onChangeMonth={(nextMonth) => state.changeFilter({ month: nextMonth })}
          />
        ) : null
      }
      ListEmptyComponent={
        calendar.isIncomplete ? (
          <QueryFallback query={calendar} />
        ) : (
          <CalendarEmptyState state={state} isEmptyDay={calendar.tournaments.length > 0} />
        )
      }
      ListFooterComponent={
        calendar.isIncomplete && rows.length > 0 ? <IncompleteListFooter query={calendar} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({ grid: { paddingBottom: SPACING.sm } });
