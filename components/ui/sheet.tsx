import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { useSlideIn } from './use-slide-in';

export interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/** The margins of a sheet's scrolling content. */
export function useSheetPadding(): ViewStyle {
  return { paddingHorizontal: SPACING.xl, paddingBottom: useSafeAreaInsets().bottom + SPACING.xl };
}

/** A `Sheet` for content that scrolls by itself. */
export function SheetFrame({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.dismissArea} onPress={() => onClose()} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, surface, { transform: [{ translateY }] }]}
        >
          <Row gap="md" justify="space-between" style={styles.header}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A modal bottom sheet, open while it is mounted. The scrim and Android's back button close it. */
export function Sheet({ children, ...frameProps }: SheetProps): ReactNode {
  const padding = useSheetPadding();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  dismissArea: { flexGrow: 1, minHeight: 2 * SPACING.xxl },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { padding: SPACING.lg, paddingLeft: SPACING.xl, paddingBottom: SPACING.sm },
  content: { gap: SPACING.md },
});
