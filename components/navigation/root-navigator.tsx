import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { ToastProvider } from '@/components/ui/toast-provider';
import { useAdapters } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import { useQueryTriggers } from '@/hooks/use-query-triggers';
import { useSessionState } from '@/hooks/use-session';

/** A guarded route, deep links included, falls back to the first route that the session allows. */
export function RootNavigator(): ReactNode {
  const { device } = useAdapters();
  const { colors, colorScheme } = useAppTheme();
  const { login, needsPassword } = useSessionState();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  useQueryTriggers();
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={login !== null && login.memberId !== null}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={login !== null && login.memberId === null}>
            <Stack.Screen name="claim" />
          </Stack.Protected>
          <Stack.Protected guard={login === null}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={needsPassword}>
            <Stack.Screen name="sign-in-again" />
          </Stack.Protected>
          <Stack.Protected guard={login === null || needsPassword}>
            <Stack.Screen name="forgot-password" />
          </Stack.Protected>
          <Stack.Protected guard={login !== null}>
            <Stack.Screen name="delete-account" />
          </Stack.Protected>
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}
