import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { FormBody } from '@/components/ui/form-body';
import { PageIntro } from '@/components/ui/page-intro';
import { parseBirthDate, type BirthDateFields } from '@/domain/claim-form';
import { useClaim } from '@/hooks/account/use-claim';
import { useToday } from '@/hooks/use-now';
import { useValidationMessage } from '@/hooks/use-validation-message';

import { BirthDateInput } from './birth-date-input';
import { ClaimFooter } from './claim-footer';

interface BirthDateStepProps {
  memberNo: string;
  fields: BirthDateFields;
  onChange(fields: BirthDateFields): void;
}

export function BirthDateStep({ memberNo, fields, onChange }: BirthDateStepProps): ReactNode {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const { submitClaim, isPending, errorMessage } = useClaim();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { birthDate, errorKey } = parseBirthDate(fields, useToday());

  function submitForm(): void {
    setWasSubmitted(true);
    if (!birthDate || isPending) return;
    // On a small phone, the keyboard and a refusal together would hide the fields.
    Keyboard.dismiss();
    submitClaim({ memberNo, birthDate });
  }

  const footer = (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <ClaimFooter
        step={2}
        label={t('account.claim.submit')}
        isBusy={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormBody footer={footer}>
      <PageIntro
        title={t('account.claim.birthDateTitle')}
        message={t('account.claim.birthDateMessage', { memberNo })}
      />
      <BirthDateInput
        fields={fields}
        error={wasSubmitted ? getValidationMessage(errorKey) : undefined}
        onChange={onChange}
        onSubmit={submitForm}
      />
    </FormBody>
  );
}
