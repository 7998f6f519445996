import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters, FirebaseClients } from '@/types/adapters';

import { createNativeAdapters } from '../native-adapters';
import { NativeRouteMap } from '../route-map';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf', () => ({}));

const ASSOCIATION = {
  officeEmail: 'office@example.org',
  officePhone: '+49 221 4710 100',
  privacyUrl: 'https://example.org/privacy',
  imprintUrl: 'https://example.org/imprint',
};

function createAdapters({ hasKey }: { hasKey: boolean }): Adapters {
  // The other platform has the opposite value.
  const hasGoogleMapsKey = { android: !hasKey, ios: !hasKey, [Platform.OS]: hasKey };
  Object.assign(Constants, { expoConfig: { version: '1.4.0', extra: { hasGoogleMapsKey } } });
  return createNativeAdapters({ firebase: {} as FirebaseClients, config: ASSOCIATION });
}

it("provides the map with this platform's key", () => {
  expect(createAdapters({ hasKey: true }).RouteMap).toBe(NativeRouteMap);
});

it("provides no map without this platform's key", () => {
  expect(createAdapters({ hasKey: false }).RouteMap).toBeNull();
});

it("adds the app's version to the configuration", () => {
  expect(createAdapters({ hasKey: true }).config).toEqual({ ...ASSOCIATION, appVersion: '1.4.0' });
});
