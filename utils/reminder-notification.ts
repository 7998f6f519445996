import type { TFunction } from 'i18next';

import type { Reminder } from '@/domain/reminders';
import type { LocalNotification } from '@/types/adapters';

import type { Formatters } from './formatters';

export const DRAFTS_PATH = '/tournaments?segment=entries';
export const RECORDING_PATH = '/recording';

function getPath({ event, subjectId }: Reminder): string {
  switch (event) {
    case 'influenzaDue':
      return `/horse/${subjectId}`;
    case 'entriesOpen':
    case 'entryDeadline':
      return `/tournament/${subjectId}`;
    case 'draftDeadline':
      return DRAFTS_PATH;
    case 'longRide':
      return RECORDING_PATH;
  }
}

function getTextValues(reminder: Reminder, { formatDate }: Formatters): Record<string, string> {
  if (reminder.event === 'longRide') return {};
  if (reminder.event === 'influenzaDue') {
    const { horseName, leadDays, expiryDate } = reminder;
    return { horse: horseName, days: String(leadDays), date: formatDate(expiryDate) };
  }
  return {
    tournament: reminder.tournamentName,
    deadline: formatDate(reminder.deadlineMs, 'dayMonthTime'),
    ...(reminder.event === 'draftDeadline' && { horse: reminder.horseName }),
  };
}

/** Adds the translated text, and the route that a tap opens. */
export function formatReminder(
  reminder: Reminder,
  t: TFunction,
  formatters: Formatters,
): LocalNotification {
  const { id, event, triggerAtMs } = reminder;
  const replace = getTextValues(reminder, formatters);
  return {
    id,
    triggerAtMs,
    title: t(`reminders.${event}.title`, { replace }),
    body: t(`reminders.${event}.body`, { replace }),
    path: getPath(reminder),
  };
}
