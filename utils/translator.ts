import { createInstance, type i18n } from 'i18next';

import { GERMAN_MESSAGES } from '@/constants/locales/de/messages';
import { ENGLISH_MESSAGES } from '@/constants/locales/en/messages';
import type { AppLanguage } from '@/types/messages';

/** Returns the first of `languageTags` that the app speaks, or English. */
export function selectLanguage(languageTags: string[]): AppLanguage {
  const languages = languageTags.map((tag) => tag.split('-')[0]);
  return languages.find((language) => language === 'de' || language === 'en') ?? 'en';
}

export function createTranslator(language: AppLanguage): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: ENGLISH_MESSAGES }, de: { translation: GERMAN_MESSAGES } },
    initAsync: false,
    // Text components show strings as they are, and values must not be read as templates.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return translator;
}
