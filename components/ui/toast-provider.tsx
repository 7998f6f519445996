import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { ToastContext, type ShowToast } from '@/context/toast-context';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './layout';

const DURATIONS_MS = { success: 2_500, danger: 6_000 };

interface Toast {
  message: string;
  tone: keyof typeof DURATIONS_MS;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const top = useSafeAreaInsets().top + SPACING.md;
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, tone });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const surface = {
    backgroundColor: colors.raised,
    borderColor: colors.border,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top }]}>
          <Row role="status" gap="sm" style={[styles.toast, surface]}>
            <Icon
              name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
              color={toast.tone}
            />
            <AppText variant="label">{toast.message}</AppText>
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.hero,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
