import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FormBody } from '@/components/ui/form-body';
import { PageIntro } from '@/components/ui/page-intro';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useAppServices } from '@/context/services-context';
import { passwordResetFormSchema } from '@/domain/credentials';
import { useAuthErrorMessage } from '@/hooks/account/use-auth-error-message';
import { useGoBack } from '@/hooks/use-go-back';

import { LoginEmailField } from './credential-fields';

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const goBack = useGoBack();
  const { session } = useAppServices();
  const getAuthErrorMessage = useAuthErrorMessage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: { email: initialEmail },
  });
  const reset = useMutation({
    mutationFn: (email: string) => session.sendPasswordReset(email, i18n.language),
  });
  const submitForm = handleSubmit(({ email }) => reset.mutate(email));

  const footer = (
    <>
      {reset.error && <Banner tone="danger" message={getAuthErrorMessage(reset.error)} />}
      <Button label={t('account.reset.submit')} isBusy={reset.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen>
      <StackHeader />
      {reset.isSuccess ? (
        <ScrollBody>
          <EmptyState
            icon="mail-open-outline"
            title={t('account.reset.sentTitle')}
            message={t('account.reset.sentMessage', { email: reset.variables })}
            action={{ label: t('account.reset.backToSignIn'), onPress: goBack }}
          />
        </ScrollBody>
      ) : (
        <FormBody footer={footer}>
          <PageIntro title={t('account.reset.title')} message={t('account.reset.message')} />
          <LoginEmailField
            control={control}
            name="email"
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
        </FormBody>
      )}
    </Screen>
  );
}
