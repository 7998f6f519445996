import type { animals as english } from '@/constants/locales/en/animals';
import type { TranslationOf } from '@/types/messages';

export const animals: TranslationOf<typeof english> = {
  title: 'Tiere',
};
