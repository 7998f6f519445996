import 'i18next';

import type { ENGLISH_MESSAGES } from '@/constants/locales/en/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}
