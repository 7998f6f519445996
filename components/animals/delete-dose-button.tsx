import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Vaccination } from '@/domain/animals';
import { useFormatters } from '@/hooks/use-formatters';

interface DeleteDoseButtonProps {
  dose: Vaccination;
  horseName: string;
  onDelete(): void;
}

export function DeleteDoseButton({ dose, horseName, onDelete }: DeleteDoseButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('animals.dose.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('animals.dose.deleteTitle')}
          message={t('animals.dose.deleteMessage', {
            vaccine: t(`animals.vaccines.${dose.vaccine}`),
            date: formatDate(dose.date),
            name: horseName,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
