import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './app-text';
import { FieldMessage } from './field-message';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';
import { Column } from './layout';

export interface TextFieldProps extends InputBoxProps {
  label: string;
  error?: string;
  hint?: string;
  isPassword?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isPassword = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    accessory: (
      <IconButton
        variant="plain"
        color="muted"
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Column gap="xs">
      <AppText variant="label" color="muted" aria-hidden>
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(error)}
        {...(isPassword && passwordProps)}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
