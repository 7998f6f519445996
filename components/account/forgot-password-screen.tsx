import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useAppServices } from '@/context/services-context';
import { passwordResetFormSchema } from '@/domain/credentials';
import { useAuthMutation } from '@/hooks/account/use-auth-mutation';
import { useGoBack } from '@/hooks/use-go-back';

import { AccountFormScreen } from './account-form-screen';
import { LoginEmailField } from './credential-fields';

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const goBack = useGoBack();
  const { session } = useAppServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { submitValues, isPending, acceptedValues, errorMessage } = useAuthMutation({
    mutationFn: ({ email }: { email: string }) => session.sendPasswordReset(email, i18n.language),
  });
  const submitForm = handleSubmit(submitValues);

  if (acceptedValues) {
    return (
      <Screen>
        <StackHeader />
        <ScrollBody>
          <EmptyState
            icon="mail-open-outline"
            title={t('account.reset.sentTitle')}
            message={t('account.reset.sentMessage', { email: acceptedValues.email })}
            action={{ label: t('account.reset.backToSignIn'), onPress: goBack }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <AccountFormScreen
      title={t('account.reset.title')}
      message={t('account.reset.message')}
      submit={{
        label: t('account.reset.submit'),
        isBusy: isPending,
        onPress: submitForm,
        errorMessage,
      }}
    >
      <LoginEmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </AccountFormScreen>
  );
}
