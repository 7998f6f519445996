import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TEXT_LENGTH } from '@/domain/limits';

import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';

interface SearchFieldProps extends InputBoxProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      variant="compact"
      icon="search"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      accessory={
        inputProps.value !== '' && (
          <IconButton
            variant="plain"
            color="muted"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
