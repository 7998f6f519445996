import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/context/services-context';
import { createAccountFormSchema, type Credentials } from '@/domain/credentials';
import { useAuthMutation } from '@/hooks/account/use-auth-mutation';

import { AccountFormScreen } from './account-form-screen';
import { LoginEmailField, PasswordField } from './credential-fields';

export function CreateAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createAccountFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitValues, isPending, errorMessage } = useAuthMutation({
    mutationFn: (credentials: Credentials) => session.createAccount(credentials),
  });
  const submitForm = handleSubmit(submitValues);

  return (
    <AccountFormScreen
      title={t('account.create.title')}
      message={t('account.create.message')}
      submit={{
        label: t('account.createAccount'),
        isBusy: isPending,
        onPress: submitForm,
        errorMessage,
      }}
    >
      <LoginEmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t('account.create.passwordHint')}
        onSubmitEditing={() => submitForm()}
      />
    </AccountFormScreen>
  );
}
