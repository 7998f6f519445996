import { createContext, use, useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { THEMES, type Theme } from '@/constants/theme';

import { useAppServices } from './services-context';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function PreferredThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferences, adapters } = useAppServices();
  const preference = useStore(preferences.store, (state) => state.value.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const override = preference === 'system' ? null : preference;

  useEffect(() => adapters.device.setColorScheme(override), [adapters, override]);

  return <ThemeContext value={THEMES[override ?? systemScheme]}>{children}</ThemeContext>;
}

export function useAppTheme(): Theme {
  return use(ThemeContext);
}
