import type { tournaments as english } from '@/constants/locales/en/tournaments';
import type { TranslationOf } from '@/types/messages';

export const tournaments: TranslationOf<typeof english> = {
  title: 'Turniere',
};
