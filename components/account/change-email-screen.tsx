import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useAppServices } from '@/context/services-context';
import { createChangeEmailFormSchema, type Credentials } from '@/domain/credentials';
import { useReauthenticatedMutation } from '@/hooks/account/use-reauthenticated-mutation';
import { useSessionState } from '@/hooks/use-session';

import { AccountFormScreen } from './account-form-screen';
import { CompletionScreen } from './completion-screen';
import { LoginEmailField, PasswordField } from './credential-fields';

export function ChangeEmailScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { session } = useAppServices();
  const currentEmail = useSessionState().login?.email ?? '';
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: zodResolver(createChangeEmailFormSchema(currentEmail)),
    defaultValues: { email: '', password: '' },
  });
  const { isDirty } = useFormState({ control });
  const { submitValues, isPending, acceptedValues, errorMessage } = useReauthenticatedMutation({
    mutationFn: (change: Credentials) => session.requestEmailChange(change, i18n.language),
    setError,
  });
  const submitForm = handleSubmit(submitValues);

  if (acceptedValues) {
    const { email } = acceptedValues;
    const state = email === currentEmail ? 'done' : 'sent';
    return (
      <CompletionScreen
        icon={state === 'done' ? 'checkmark-circle' : 'mail-open-outline'}
        tone={state === 'done' ? 'success' : 'accent'}
        title={t(`account.changeEmail.${state}Title`)}
        message={t(`account.changeEmail.${state}Message`, { email })}
      />
    );
  }
  return (
    <AccountFormScreen
      title={t('account.changeEmail.title')}
      message={t('account.changeEmail.message', { email: currentEmail })}
      submit={{
        label: t('account.changeEmail.submit'),
        isBusy: isPending,
        onPress: submitForm,
        errorMessage,
      }}
    >
      <LoginEmailField
        control={control}
        name="email"
        label={t('account.changeEmail.newEmail')}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.currentPassword')}
        onSubmitEditing={() => submitForm()}
      />
      <UnsavedChangesGuard hasChanges={isDirty} />
    </AccountFormScreen>
  );
}
