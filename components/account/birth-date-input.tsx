import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Column, Row } from '@/components/ui/layout';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import type { BirthDateFields } from '@/domain/claim-form';

interface BirthDateInputProps {
  fields: BirthDateFields;
  error: string | undefined;
  onChange(fields: BirthDateFields): void;
  onSubmit(): void;
}

/** Separate day, month and year fields, so that a date is never ambiguous. */
export function BirthDateInput({
  fields,
  error,
  onChange,
  onSubmit,
}: BirthDateInputProps): ReactNode {
  const { t } = useTranslation();
  const monthInput = useRef<TextInput>(null);
  const yearInput = useRef<TextInput>(null);
  const getFieldProps = (name: keyof BirthDateFields): TextFieldProps => ({
    variant: 'underline',
    label: t(`account.claim.${name}`),
    placeholder: t(`account.claim.${name}Placeholder`),
    value: fields[name],
    isInvalid: error !== undefined,
    keyboardType: 'number-pad',
    autoComplete: 'off',
    selectTextOnFocus: true,
    onSubmitEditing: onSubmit,
  });

  return (
    <Column gap="sm">
      <Row gap="lg" align="flex-start">
        <Column fill>
          <TextField
            {...getFieldProps('day')}
            autoFocus
            onChangeText={(day) => {
              onChange({ ...fields, day });
              if (day.trim().length === 2) monthInput.current?.focus();
            }}
          />
        </Column>
        <Column fill>
          <TextField
            {...getFieldProps('month')}
            ref={monthInput}
            onChangeText={(month) => {
              onChange({ ...fields, month });
              if (month.trim().length === 2) yearInput.current?.focus();
            }}
          />
        </Column>
        <Column style={{ flex: 1.5 }}>
          <TextField
            {...getFieldProps('year')}
            ref={yearInput}
            onChangeText={(year) => onChange({ ...fields, year })}
          />
        </Column>
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
}
