import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

import { PUBLIC_VARIABLES } from '@/dev/testing/build-variables';
import { readConfig, readLibraryPermissions } from '@/dev/testing/expo-config';

const RELEASE_VARIABLES = {
  APP_VARIANT: 'production',
  ...PUBLIC_VARIABLES,
  GOOGLE_MAPS_ANDROID_API_KEY: 'demo-android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'demo-ios-maps-key',
};

interface ModResults {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
  ios: { infoPlist: InfoPlist; entitlements: object; expoPlist: object };
}

let config: ExpoConfig;
let android: ModResults['android'];
let ios: ModResults['ios'];

beforeAll(async () => {
  config = await readConfig('introspect', RELEASE_VARIABLES);
  ({ android, ios } = config._internal?.modResults as ModResults);
});

describe('Android', () => {
  function getApplication(): AndroidConfig.Manifest.ManifestApplication {
    return AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  }

  it("has exactly the permissions in use, after merging the libraries' manifests", async () => {
    const declarations = android.manifest.manifest['uses-permission'] ?? [];
    const merged = new Set(await readLibraryPermissions());
    for (const { $: attributes } of declarations) {
      if (attributes['tools:node'] === 'remove') merged.delete(attributes['android:name']);
      else merged.add(attributes['android:name']);
    }
    expect([...merged].sort()).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('has no backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['com.google.android.geo.API_KEY', 'demo-android-maps-key'],
    ['expo.modules.updates.ENABLED', 'false'],
  ])('sets %s to %s', (name, value) => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:value': value },
    });
  });

  it.each([
    ['colors', '#6528C4'],
    ['colorsNight', '#C9A2FF'],
  ] as const)('sets the accent in %s to %s', (resourceName, value) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: value,
    });
  });

  it("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  const PERMISSION_KEYS = [
    'NSCalendarsUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];

  it('has exactly the usage descriptions in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // A build phase of expo-dev-launcher strips the local network key from release builds.
    expect(keys.sort()).toEqual([...PERMISSION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  it.each(PERMISSION_KEYS)("has the app's own text for %s", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Concho /);
  });

  it.each(['en', 'de'])('translates every usage description into %s', (language) => {
    const { ios: texts } = config.locales?.[language] as { ios: object };
    expect(Object.keys(texts).sort()).toEqual(PERMISSION_KEYS);
  });

  it('declares English and German', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'de']);
  });

  it('runs in the background only for location', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no over-the-air updates', () => {
    expect(ios.expoPlist).toMatchObject({ EXUpdatesEnabled: false });
  });

  it('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('passes the Google Maps key to the plugin', () => {
    expect(config.plugins).toContainEqual([
      'react-native-maps',
      expect.objectContaining({ iosGoogleMapsApiKey: 'demo-ios-maps-key' }),
    ]);
  });
});

describe('variables', () => {
  it('tells the app that it has the Google Maps keys', () => {
    expect(config.extra?.hasGoogleMapsKey).toEqual({ android: true, ios: true });
  });

  it('configures a development build, with no map, from no variables', async () => {
    const { extra } = await readConfig('public', { APP_VARIANT: 'development' });
    expect(extra?.hasGoogleMapsKey).toEqual({ android: false, ios: false });
  });

  it.each([
    ['production', 'EXPO_PUBLIC_FIREBASE_API_KEY'],
    ['preview', 'GOOGLE_MAPS_IOS_API_KEY'],
  ])('fails a %s build without %s by that name', async (variant, name) => {
    const variables = { ...RELEASE_VARIABLES, APP_VARIANT: variant, [name]: '' };
    await expect(readConfig('public', variables)).rejects.toThrow(`variables: ${name}.`);
  });
});
