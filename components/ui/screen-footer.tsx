import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { Column } from './layout';

interface ScreenFooterProps {
  /** Sets the footer off from the body, for a footer that holds more than buttons. */
  isRaised?: boolean;
  children: ReactNode;
}

/** The actions that stay at the bottom of a `Screen`, below its body. */
export function ScreenFooter({ isRaised = false, children }: ScreenFooterProps): ReactNode {
  const { colors } = useAppTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const surface = isRaised
    ? { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 }
    : { backgroundColor: colors.background };
  return (
    <Column gap="sm" style={[styles.footer, surface, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
