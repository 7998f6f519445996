import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  DEFAULT_MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TARGET_SIZE,
  TYPOGRAPHY,
} from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Row } from './layout';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** `underline` is the large input of a page that asks one question. */
  variant?: 'box' | 'compact' | 'underline';
  icon?: IconName;
  /** A button at the end of the box. */
  accessory?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({
  variant = 'box',
  icon,
  accessory,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, colorScheme } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const isUnderlined = variant === 'underline';

  return (
    <Row
      gap="sm"
      style={[
        isUnderlined ? styles.underline : [styles.box, { backgroundColor: colors.surface }],
        { borderColor: isInvalid ? colors.danger : validBorderColor },
      ]}
    >
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          variant === 'compact' && styles.compactInput,
          isUnderlined && styles.largeInput,
          inputProps.multiline && styles.multilineInput,
          { color: colors.text },
        ]}
        {...inputProps}
      />
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  underline: { borderBottomWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.button,
    padding: 0,
    fontSize: TYPOGRAPHY.section.fontSize,
  },
  compactInput: { minHeight: TARGET_SIZE.minimum },
  largeInput: { fontSize: TYPOGRAPHY.hero.fontSize, fontWeight: TYPOGRAPHY.label.fontWeight },
  multilineInput: {
    minHeight: 2 * TARGET_SIZE.button,
    maxHeight: 4 * TARGET_SIZE.button,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
