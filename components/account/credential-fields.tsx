import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/components/ui/form-field';

type CredentialFieldProps<Values extends FieldValues> = Omit<
  FormFieldProps<Values, Values>,
  'label'
> & {
  label?: string;
};

export function LoginEmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('account.email')}
      icon="mail-outline"
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      isPassword
      label={t('account.password')}
      icon="lock-closed-outline"
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    />
  );
}
