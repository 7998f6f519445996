import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createTranslator, selectLanguage } from '@/utils/translator';

import { useAppServices } from './services-context';

export function PreferredLocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferences, adapters } = useAppServices();
  const preference = useStore(preferences.store, (state) => state.value.language);
  const language =
    preference === 'system' ? selectLanguage(adapters.device.getLanguageTags()) : preference;
  const translator = useMemo(() => createTranslator(language), [language]);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
