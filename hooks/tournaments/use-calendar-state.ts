import { useState } from 'react';

import { EMPTY_CALENDAR_FILTER, type CalendarFilter } from '@/domain/calendar-filter';
import { getIsoMonth, type IsoDate } from '@/domain/dates';
import { useToday } from '@/hooks/use-now';

export interface CalendarState {
  isMonthView: boolean;
  /** In the month view, its `month` is never `null`. */
  filter: CalendarFilter;
  /** A day of the month view. */
  selectedDate: IsoDate | null;
  isSearchOpen: boolean;
  toggleView(): void;
  toggleSearch(): void;
  changeFilter(changes: Partial<CalendarFilter>): void;
  /** Keeps the month view on its month. */
  clearFilter(): void;
  showUpcoming(): void;
  selectDate(date: IsoDate | null): void;
}

/** Holds what the member has chosen in the calendar. Both views share the filter. */
export function useCalendarState(): CalendarState {
  const today = useToday();
  const [isMonthView, setIsMonthView] = useState(false);
  const [filter, setFilter] = useState(EMPTY_CALENDAR_FILTER);
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const month = filter.month ?? (isMonthView ? getIsoMonth(today) : null);
  const isDateShown = isMonthView && selectedDate !== null && getIsoMonth(selectedDate) === month;
  const changeFilter = (changes: Partial<CalendarFilter>): void =>
    setFilter((current) => ({ ...current, ...changes }));

  return {
    isMonthView,
    filter: { ...filter, month },
    selectedDate: isDateShown ? selectedDate : null,
    isSearchOpen,
    toggleView: () => setIsMonthView(!isMonthView),
    toggleSearch: () => {
      setIsSearchOpen(!isSearchOpen);
      changeFilter({ searchText: '' });
    },
    changeFilter,
    clearFilter: () =>
      setFilter({ ...EMPTY_CALENDAR_FILTER, month: isMonthView ? filter.month : null }),
    showUpcoming: () => {
      setIsMonthView(false);
      changeFilter({ month: null });
    },
    selectDate: setSelectedDate,
  };
}
