// Lets this file import TypeScript modules and config plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { THEMES } from './constants/theme';
import { assertVariablesSet, readBuildConfig } from './native/build-config';
import {
  BLOCKED_ANDROID_PERMISSIONS,
  IOS_PERMISSION_TEXTS,
} from './native/permission-declarations';
import { version } from './package.json';

const APPLICATION_ID = 'de.concho.app';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const APP_VARIANT = process.env.APP_VARIANT;
const EAS_PROJECT_ID = process.env.EAS_PROJECT_ID;
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const GOOGLE_MAPS_IOS_API_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;

// eas.json sets APP_VARIANT. A development build gets its JavaScript from a dev server, so it
// needs no variable; every other variant fails here instead of on a member's phone.
if (APP_VARIANT && APP_VARIANT !== 'development') {
  readBuildConfig();
  assertVariablesSet({ GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY });
}

// Expo CLI's option that leaves out the 1 MB icon font of the native tabs, which the app does not
// use. It is set here so that it applies to every build and export.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config: ExpoConfig = {
  name: 'Concho',
  slug: 'concho',
  version,
  scheme: 'concho',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: THEMES.light.colors.accent,
  updates: { enabled: false },
  experiments: { typedRoutes: true, reactCompiler: true },
  locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, de: { ios: IOS_PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_PERMISSION_TEXTS.en,
      // Plain HTTP reaches only the local network, where a development build finds the emulators.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would hold the refresh token and location tracks, and restore a stale edit queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // expo-task-manager schedules persisted jobs, and crashes on the first fix without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_API_KEY),
    },
    ...(EAS_PROJECT_ID && { eas: { projectId: EAS_PROJECT_ID } }),
  },
  plugins: [
    // Mods run in reverse order, so these two come first to remove what later plugins add.
    './plugins/with-local-notifications-only.ts',
    './plugins/without-background-fetch.ts',
    ['./plugins/with-async-storage-size.ts', { sizeMb: 256 }],
    [
      './plugins/with-android-accent-color.ts',
      { light: THEMES.light.colors.accent, dark: THEMES.dark.colors.accent },
    ],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(IOS_PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: THEMES.light.colors.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: THEMES.dark.colors.background },
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        // Read only by iOS 10 and earlier.
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // Leaves only NSCalendarsUsageDescription, which the event editor needs on iOS 16.
    [
      'expo-calendar',
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: THEMES.light.colors.accent }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
