import type { settings as english } from '@/constants/locales/en/settings';
import type { TranslationOf } from '@/types/messages';

export const settings: TranslationOf<typeof english> = {
  title: 'Einstellungen',
};
