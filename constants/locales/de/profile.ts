import type { profile as english } from '@/constants/locales/en/profile';
import type { TranslationOf } from '@/types/messages';

export const profile: TranslationOf<typeof english> = {
  title: 'Profil',
};
