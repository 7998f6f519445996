import type { entries as english } from '@/constants/locales/en/entries';
import type { TranslationOf } from '@/types/messages';

export const entries: TranslationOf<typeof english> = {
  title: 'Meine Nennungen',
};
