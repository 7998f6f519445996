import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntriesSegment } from '@/components/entries/entries-segment';
import { Screen } from '@/components/ui/screen';
import { useCalendarState } from '@/hooks/tournaments/use-calendar-state';

import { CalendarSegment } from './calendar-segment';

export function TournamentsScreen(): ReactNode {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  // Held here, so that the filters survive a look at the other segment.
  const calendarState = useCalendarState();
  return (
    <Screen>
      {segment === 'entries' ? <EntriesSegment /> : <CalendarSegment state={calendarState} />}
    </Screen>
  );
}
