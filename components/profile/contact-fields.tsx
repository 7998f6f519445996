import type { ReactNode } from 'react';
import type { Control, UseFormSetFocus } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import type { ProfileFormInput, ProfileFormValues } from '@/domain/profile-form';

type FieldName = keyof ProfileFormInput;

interface ContactFieldsProps {
  control: Control<ProfileFormInput, unknown, ProfileFormValues>;
  setFocus: UseFormSetFocus<ProfileFormInput>;
  onSubmit(): void;
}

export function ContactFields({ control, setFocus, onSubmit }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation();

  function getFieldProps(
    name: FieldName,
    nextName?: FieldName,
  ): FormFieldProps<ProfileFormInput, ProfileFormValues> {
    return {
      control,
      name,
      label: t(`profile.fields.${name}`),
      autoCorrect: false,
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (nextName ? setFocus(nextName) : onSubmit()),
    };
  }

  return (
    <>
      <FormField
        {...getFieldProps('street', 'zip')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <FormField {...getFieldProps('zip', 'city')} autoComplete="postal-code" inputMode="numeric" />
      <FormField
        {...getFieldProps('city', 'phone')}
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <FormField
        {...getFieldProps('phone', 'email')}
        placeholder={t('profile.form.optional')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormField
        {...getFieldProps('email', 'club')}
        hint={t('profile.form.emailHint')}
        autoComplete="email"
        autoCapitalize="none"
        inputMode="email"
      />
      <FormField
        {...getFieldProps('club')}
        placeholder={t('profile.form.optional')}
        autoComplete="off"
        autoCapitalize="words"
      />
    </>
  );
}
