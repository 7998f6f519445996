import dayjs from 'dayjs';
// The root export of `createEventInCalendarAsync` throws.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addDays } from '@/domain/dates';
import type { AllDayEvent, CalendarAdapter } from '@/types/adapters';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

type EventOutcome = ReturnType<CalendarAdapter['addAllDayEvent']>;

async function addIosEvent(event: AllDayEvent): EventOutcome {
  if (Number.parseInt(String(Platform.Version), 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) return 'denied';
  }
  // EventKit takes local dates and an inclusive end.
  const { action } = await Calendar.createEventInCalendarAsync({
    ...event,
    allDay: true,
    startDate: dayjs(event.startDate).toDate(),
    endDate: dayjs(event.endDate).toDate(),
  });
  return action === Calendar.CalendarDialogResultActions.saved ? 'saved' : 'cancelled';
}

async function addAndroidEvent(event: AllDayEvent): EventOutcome {
  // CalendarContract takes UTC midnights and an exclusive end.
  await Calendar.createEventInCalendarAsync({
    ...event,
    allDay: true,
    timeZone: 'UTC',
    startDate: new Date(`${event.startDate}T00:00:00Z`),
    endDate: new Date(`${addDays(event.endDate, 1)}T00:00:00Z`),
  });
  return 'unknown';
}

export const nativeCalendar: CalendarAdapter = {
  addAllDayEvent: Platform.OS === 'ios' ? addIosEvent : addAndroidEvent,
};
