import type { reminders as english } from '@/constants/locales/en/reminders';
import type { TranslationOf } from '@/types/messages';

export const reminders: TranslationOf<typeof english> = {
  title: 'Erinnerungen',
};
