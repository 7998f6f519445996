import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useAppServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { deleteAccountFormSchema } from '@/domain/credentials';
import { useReauthenticatedMutation } from '@/hooks/account/use-reauthenticated-mutation';

import { PasswordField } from './credential-fields';

interface DeleteAccountSheetProps {
  /** Names what is lost. */
  message: string;
  onClose(): void;
}

export function DeleteAccountSheet({ message, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const showToast = useShowToast();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(deleteAccountFormSchema),
    defaultValues: { password: '' },
  });
  const { submitValues, isPending, errorMessage } = useReauthenticatedMutation({
    mutationFn: ({ password }) => session.deleteAccount(password),
    setError,
    onSuccess: () => showToast(t('account.delete.done')),
  });
  const submitForm = handleSubmit(submitValues);

  // A started deletion cannot be cancelled, so the sheet stays open until it has an outcome.
  function closeIfIdle(): void {
    if (!isPending) onClose();
  }

  return (
    <Sheet title={t('account.delete.confirmTitle')} onClose={closeIfIdle}>
      <AppText color="muted">{message}</AppText>
      <PasswordField control={control} name="password" returnKeyType="done" />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Column gap="sm">
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('account.delete.confirm')}
          isBusy={isPending}
          onPress={submitForm}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isPending}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
