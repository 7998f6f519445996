import type { IconName } from '@/components/ui/icon';
import type { ReminderKind } from '@/domain/reminders';

export const REMINDER_ICONS: Record<ReminderKind, IconName> = {
  influenza: 'needle',
  tournament: 'star-outline',
  draft: 'create-outline',
  ride: 'navigate-outline',
};
