import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditFormBody } from '@/components/sync/edit-form-body';
import { useAdapters, useMemberServices } from '@/context/services-context';
import type { Horse, Vaccination } from '@/domain/animals';
import { getChangedFields } from '@/domain/record-edits';
import { createVaccinationFormSchema } from '@/domain/vaccination-form';
import { useEditBase } from '@/hooks/sync/use-edit-base';
import { useEditSubmission } from '@/hooks/sync/use-edit-submission';
import { useToday } from '@/hooks/use-now';

import { DeleteDoseButton } from './delete-dose-button';
import { DoseFields } from './dose-fields';

/** `dose` is `null` for a new dose. */
export function DoseForm({ horse, dose }: { horse: Horse; dose: Vaccination | null }): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { memberId } = useMemberServices().account;
  const submission = useEditSubmission();
  // One id for the form's lifetime makes a repeated Save the same edit, not a second dose.
  const [vaccinationId] = useState(() => dose?.id ?? device.createUuid());
  const range = { horseBirthDate: horse.birthDate, today: useToday() };
  const savedDose: Vaccination = dose ?? {
    id: vaccinationId,
    vaccine: 'influenza',
    date: range.today,
    vet: null,
    createdBy: memberId,
  };
  const savedInput = { vaccine: savedDose.vaccine, date: savedDose.date, vet: savedDose.vet ?? '' };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createVaccinationFormSchema(range)),
    mode: 'onChange',
    values: savedInput,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const changes = getChangedFields(savedInput, useWatch({ control }));
  const hasChanges = Object.keys(changes).length > 0;
  const baseDose = useEditBase(savedDose, changes);

  function submitDose(after: Vaccination | null): void {
    const { id, name } = horse;
    const before = dose && baseDose;
    submission.submitEdit(
      { kind: 'vaccination', horse: { id, name }, vaccinationId, before, after },
      t(after ? 'animals.dose.saved' : 'animals.dose.deleted'),
    );
  }
  const saveDose = handleSubmit((values) => submitDose({ ...baseDose, ...values }));

  return (
    <EditFormBody submission={submission} hasChanges={hasChanges} onSave={() => void saveDose()}>
      <DoseFields control={control} range={range} />
      {dose && (
        <DeleteDoseButton dose={dose} horseName={horse.name} onDelete={() => submitDose(null)} />
      )}
    </EditFormBody>
  );
}
