import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/form-field';
import type {
  DoseDateRange,
  VaccinationFormInput,
  VaccinationFormValues,
} from '@/domain/vaccination-form';
import { getInfluenzaExpiryDate } from '@/domain/vaccination-status';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidationMessage } from '@/hooks/use-validation-message';

import { DoseDateField } from './dose-date-field';
import { VaccineField } from './vaccine-field';

interface DoseFieldsProps {
  control: Control<VaccinationFormInput, unknown, VaccinationFormValues>;
  range: DoseDateRange;
}

export function DoseFields({ control, range }: DoseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getValidationMessage = useValidationMessage();
  const { field: vaccine } = useController({ control, name: 'vaccine' });
  const { field: date, fieldState } = useController({ control, name: 'date' });
  const expiryHint = t('animals.vaccinations.validUntil', {
    date: formatDate(getInfluenzaExpiryDate(date.value)),
  });

  return (
    <>
      <VaccineField value={vaccine.value} onChange={vaccine.onChange} />
      <DoseDateField
        value={date.value}
        range={range}
        error={getValidationMessage(fieldState.error?.message)}
        hint={vaccine.value === 'influenza' ? expiryHint : undefined}
        onChange={date.onChange}
      />
      <FormField
        control={control}
        name="vet"
        label={t('animals.dose.vet')}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
