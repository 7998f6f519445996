import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useAppServices } from '@/context/services-context';
import { changePasswordFormSchema, type PasswordChange } from '@/domain/credentials';
import { useReauthenticatedMutation } from '@/hooks/account/use-reauthenticated-mutation';

import { AccountFormScreen } from './account-form-screen';
import { CompletionScreen } from './completion-screen';
import { PasswordField } from './credential-fields';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: zodResolver(changePasswordFormSchema),
    defaultValues: { password: '', newPassword: '' },
  });
  const { isDirty } = useFormState({ control });
  const { submitValues, isPending, acceptedValues, errorMessage } = useReauthenticatedMutation({
    mutationFn: (change: PasswordChange) => session.changePassword(change),
    setError,
  });
  const submitForm = handleSubmit(submitValues);

  if (acceptedValues) {
    return (
      <CompletionScreen
        icon="checkmark-circle"
        tone="success"
        title={t('account.changePassword.doneTitle')}
        message={t('account.changePassword.doneMessage')}
      />
    );
  }
  return (
    <AccountFormScreen
      title={t('account.changePassword.title')}
      message={t('account.changePassword.message')}
      submit={{
        label: t('account.changePassword.action'),
        isBusy: isPending,
        onPress: submitForm,
        errorMessage,
      }}
    >
      <PasswordField
        control={control}
        name="password"
        label={t('account.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('account.changePassword.newPassword')}
        icon="key-outline"
        autoComplete="new-password"
        hint={t('account.create.passwordHint')}
        onSubmitEditing={() => submitForm()}
      />
      <UnsavedChangesGuard hasChanges={isDirty} />
    </AccountFormScreen>
  );
}
