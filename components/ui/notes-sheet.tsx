import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/services-context';
import { MAX_NOTES_LENGTH } from '@/domain/limits';
import { notesFormSchema } from '@/domain/notes-form';
import { useEditBase } from '@/hooks/sync/use-edit-base';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';

import { Banner } from './banner';
import { Button } from './button';
import { FormField } from './form-field';
import { FormSheet } from './form-sheet';

interface NotesSheetProps {
  title: string;
  /** A newer value replaces the field's text only until the member has typed. */
  notes: string | null;
  placeholder?: string;
  /**
   * Called only for a change; `baseNotes` is the value that the member typed over. The sheet closes
   * when it resolves, and stays when it rejects.
   */
  onSave(notes: string | null, baseNotes: string | null): Promise<unknown>;
  onClose(): void;
}

export function NotesSheet({
  title,
  notes,
  placeholder,
  onSave,
  onClose,
}: NotesSheetProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(notesFormSchema),
    mode: 'onChange',
    values: { notes: notes ?? '' },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const text = useWatch({ control, name: 'notes' });
  const hasChanges = text !== (notes ?? '');
  const base = useEditBase({ notes }, hasChanges ? { notes: text } : {});
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (newNotes: string | null) => {
      if (hasChanges && newNotes !== base.notes) await onSave(newNotes, base.notes);
    },
    onSuccess: () => {
      device.playHaptic('success');
      onClose();
    },
  });

  return (
    <FormSheet title={title} hasChanges={hasChanges} onClose={onClose}>
      <FormField
        control={control}
        name="notes"
        label={t('animals.notes.title')}
        placeholder={placeholder}
        hint={`${formatNumber(text.length)} / ${formatNumber(MAX_NOTES_LENGTH)}`}
        multiline
        autoFocus
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('common.save')}
        isBusy={isPending}
        onPress={() => void handleSubmit((values) => mutate(values.notes))()}
      />
    </FormSheet>
  );
}
