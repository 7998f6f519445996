import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';

import { AppText } from './app-text';
import { Banner } from './banner';
import { Button } from './button';
import { Column } from './layout';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends SheetProps {
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown> | void;
  /** Returns the message for an error that needs more than the general one. */
  describeError?(error: Error): string | undefined;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'danger',
  onConfirm,
  describeError,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => onConfirm() });

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      {children}
      {error && <Banner tone="danger" message={describeError?.(error) ?? getErrorMessage(error)} />}
      <Column gap="sm">
        <Button
          variant={confirmVariant}
          label={confirmLabel}
          isBusy={isPending}
          onPress={() => mutate(undefined, { onSuccess: () => onClose() })}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
