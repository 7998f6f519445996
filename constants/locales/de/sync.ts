import type { sync as english } from '@/constants/locales/en/sync';
import type { TranslationOf } from '@/types/messages';

export const sync: TranslationOf<typeof english> = {
  title: 'Synchronisierung',
  pending: 'Noch nicht übertragen',
};
