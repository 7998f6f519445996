import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { PageIntro } from '@/components/ui/page-intro';
import { Screen, StackHeader } from '@/components/ui/screen';
import { useAppServices } from '@/context/services-context';
import { createAccountFormSchema, type Credentials } from '@/domain/credentials';
import { useAuthErrorMessage } from '@/hooks/account/use-auth-error-message';

import { LoginEmailField, PasswordField } from './credential-fields';

export function CreateAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const getAuthErrorMessage = useAuthErrorMessage();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createAccountFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (credentials: Credentials) => session.createAccount(credentials),
  });
  const submitForm = handleSubmit((credentials) => mutate(credentials));

  const footer = (
    <>
      {error && <Banner tone="danger" message={getAuthErrorMessage(error)} />}
      <Button label={t('account.createAccount')} isBusy={isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen>
      <StackHeader />
      <FormBody footer={footer}>
        <PageIntro title={t('account.create.title')} message={t('account.create.message')} />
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
      </FormBody>
    </Screen>
  );
}
