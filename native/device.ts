import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import type { DeviceAdapter, HapticKind } from '@/types/adapters';
import { logWarning } from '@/utils/logger';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Keeps the splash screen visible until `hideSplashScreen`, so call it before the first render. */
export function createDeviceAdapter(): DeviceAdapter {
  SplashScreen.preventAutoHideAsync().catch((error: unknown) =>
    logWarning('preventAutoHideAsync failed', error),
  );

  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    createUuid: () => randomUUID(),
    async copyText(text) {
      const isCopied = await Clipboard.setStringAsync(text);
      if (!isCopied) throw new Error('Clipboard.setStringAsync returned false');
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    playHaptic(kind) {
      HAPTIC_PLAYERS[kind]().catch((error: unknown) => logWarning(`Haptic ${kind} failed`, error));
    },
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
