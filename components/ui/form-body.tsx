import { useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, TextInput } from 'react-native';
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

/**
 * The body of a `Screen` with text fields. It must be a direct child of the `Screen`, because the
 * keyboard's overlap is measured from its position in its parent.
 */
export function FormBody({ footer, keyboardClearance = 0, children }: FormBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.body}
    >
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        onLayout={({ nativeEvent }) => {
          const hiddenHeight =
            keyboardClearance + TARGET_SIZE.minimum + (footer ? 0 : insets.bottom);
          revealFocusedInput(scrollView.current, nativeEvent.layout.height - hiddenHeight);
        }}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

/** While the keyboard is open, scrolls the focused input's bottom edge to `visibleHeight`. */
function revealFocusedInput(scrollView: ScrollView | null, visibleHeight: number): void {
  if (!scrollView || !Keyboard.isVisible()) return;
  const viewport = scrollView.getNativeScrollRef();
  if (!viewport) return;
  // `measureLayout` ignores the scroll offset, so `top` is a position in the content.
  TextInput.State.currentlyFocusedInput()?.measureLayout(viewport, (_left, top, _width, height) => {
    scrollView.scrollTo({ y: Math.max(0, Math.min(top, top + height - visibleHeight)) });
  });
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
