import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING, TARGET_SIZE } from '@/constants/theme';

import { ScreenFooter } from './screen-footer';

interface FormBodyProps {
  /** The submit button and what belongs to it. It stays above the keyboard. */
  footer?: ReactNode;
  /** Without a footer: the height below the focused field that must stay above the keyboard. */
  keyboardClearance?: number;
  children: ReactNode;
}

/** The body of a `Screen` with text fields. It scrolls the focused field clear of the keyboard. */
export function FormBody({ footer, keyboardClearance = 0, children }: FormBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);

  return (
    <>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + keyboardClearance + TARGET_SIZE.minimum}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
