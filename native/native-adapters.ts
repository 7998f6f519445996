import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Adapters, FirebaseClients } from '@/types/adapters';

import type { BuildConfig } from './build-config';
import { nativeCalendar } from './calendar';
import { NativeDatePicker } from './date-picker';
import { createDeviceAdapter } from './device';
import { nativeFiles } from './files';
import { createLocationAdapter } from './location';
import { createNetworkAdapter } from './network';
import { createNotificationAdapter } from './notifications';
import { NativePdfView } from './pdf-view';
import { NativeRouteMap } from './route-map';
import { nativeSharing } from './sharing';
import { nativeStorage } from './storage';

/** The values that app.config.ts passes to the running app. */
const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ hasGoogleMapsKey: z.record(z.string(), z.boolean()) }),
});

interface NativeAdapterOptions {
  firebase: FirebaseClients;
  config: BuildConfig['association'];
}

/** Call once, at module scope of the entry file: it defines the location task. */
export function createNativeAdapters({ firebase, config }: NativeAdapterOptions): Adapters {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return {
    config: { ...config, appVersion: version },
    firebase,
    clock: { getNow: () => Date.now() },
    storage: nativeStorage,
    network: createNetworkAdapter(),
    device: createDeviceAdapter(),
    calendar: nativeCalendar,
    notifications: createNotificationAdapter(),
    location: createLocationAdapter(),
    sharing: nativeSharing,
    files: nativeFiles,
    DatePicker: NativeDatePicker,
    PdfView: NativePdfView,
    // Mounting a Google map without a key crashes the process.
    RouteMap: extra.hasGoogleMapsKey[Platform.OS] ? NativeRouteMap : null,
  };
}
