import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './app-text';
import { Button } from './button';
import { Column } from './layout';
import { Sheet, type SheetProps } from './sheet';

/**
 * A sheet that asks before it closes while `hasChanges` is true. The question replaces the
 * children, so the form's state must live in the parent.
 */
export function FormSheet({
  hasChanges,
  title,
  onClose,
  children,
}: SheetProps & { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const keepEditing = (): void => setIsConfirming(false);

  if (!isConfirming) {
    return (
      <Sheet title={title} onClose={hasChanges ? () => setIsConfirming(true) : onClose}>
        {children}
      </Sheet>
    );
  }
  return (
    <Sheet title={t('common.discard.title')} onClose={keepEditing}>
      <AppText color="muted">{t('common.discard.message')}</AppText>
      <Column gap="sm">
        <Button variant="danger" label={t('common.discard.confirm')} onPress={onClose} />
        <Button variant="secondary" label={t('common.discard.cancel')} onPress={keepEditing} />
      </Column>
    </Sheet>
  );
}
