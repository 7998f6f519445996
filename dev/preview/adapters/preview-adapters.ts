import { browserLocalPersistence } from 'firebase/auth';

import { createEmulatorClients } from '@/dev/emulators';
import { createInMemoryNotifications } from '@/dev/in-memory-notifications';
import { SAMPLE_ASSOCIATION } from '@/dev/sample-association';
import { version } from '@/package.json';
import type { Adapters } from '@/types/adapters';

import { BrowserDatePicker } from './browser-date-picker';
import { createBrowserDeviceAdapter, createLoggingCalendarAdapter } from './browser-device';
import { createBrowserStorage } from './browser-storage';
import { createDocumentStandIns } from './document-stand-ins';
import { createRideStandIns } from './ride-stand-ins';
import { simulatedClock } from './simulated-clock';
import { createSimulatedNetworkAdapter, installAirplaneMode } from './simulated-network';

export const previewNotifications = createInMemoryNotifications();

export function createPreviewAdapters(): Adapters {
  installAirplaneMode();
  return {
    config: { ...SAMPLE_ASSOCIATION, appVersion: version },
    firebase: createEmulatorClients({ persistence: browserLocalPersistence }),
    clock: simulatedClock,
    storage: createBrowserStorage(),
    network: createSimulatedNetworkAdapter(),
    device: createBrowserDeviceAdapter(),
    calendar: createLoggingCalendarAdapter(),
    notifications: previewNotifications,
    DatePicker: BrowserDatePicker,
    ...createRideStandIns(),
    ...createDocumentStandIns(),
  };
}
