import { useTranslation } from 'react-i18next';

import { getFormatters, type Formatters } from '@/utils/formatters';
import { selectLanguage } from '@/utils/translator';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return getFormatters(selectLanguage([i18n.language]));
}
