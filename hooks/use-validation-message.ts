import { useTranslation } from 'react-i18next';

import { validation } from '@/constants/locales/en/validation';

function isValidationKey(key: string): key is keyof typeof validation {
  return key in validation;
}

/** Returns a function that translates the message of a form schema's issue. */
export function useValidationMessage(): (messageKey: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (messageKey) => {
    if (messageKey === undefined) return undefined;
    return t(`validation.${isValidationKey(messageKey) ? messageKey : 'invalid'}`);
  };
}
