import type { rides as english } from '@/constants/locales/en/rides';
import type { TranslationOf } from '@/types/messages';

export const rides: TranslationOf<typeof english> = {
  title: 'Ausritt',
};
