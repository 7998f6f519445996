import { randomUUID } from 'node:crypto';

import { createStoreFileAdapter } from '@/dev/documents/file-adapter';
import { createInMemoryNotifications } from '@/dev/in-memory-notifications';
import { SAMPLE_ASSOCIATION } from '@/dev/sample-association';
import type { Adapters } from '@/types/adapters';
import type { LocationAdapter } from '@/types/ride-adapters';

import type { SimulatedPhone } from './simulated-phone';

export type RunWrite = (operation: string, write: () => unknown) => Promise<void>;

function throwViewOnlyError(): never {
  throw new Error('Only views use this adapter, and the fault tests mount none.');
}

/** Returns the adapters of one process. Every storage and file write goes through `runWrite`. */
export function createProcessAdapters(
  phone: SimulatedPhone,
  location: LocationAdapter,
  runWrite: RunWrite,
): Adapters {
  const { storage, files } = phone;
  return {
    config: { ...SAMPLE_ASSOCIATION, appVersion: '1.0.0' },
    firebase: phone.firebase,
    clock: { getNow: () => phone.nowMs },
    storage: {
      ...storage,
      setItem: (key, value) => runWrite(`set ${key}`, () => storage.setItem(key, value)),
      multiRemove: (keys) => runWrite(`remove ${keys[0]}`, () => storage.multiRemove(keys)),
    },
    files: createStoreFileAdapter(
      {
        get: async (name) => files.get(name),
        set: (name, bytes) => runWrite(`write ${name}`, () => files.set(name, bytes)),
        delete: (name) => runWrite(`delete ${name}`, () => files.delete(name)),
        getKeys: async () => [...files.keys()],
        getUri: (name) => name,
      },
      (url, options) => fetch(url, options),
    ),
    location,
    notifications: createInMemoryNotifications(),
    network: { subscribe: () => () => undefined },
    device: {
      createUuid: randomUUID,
      getLanguageTags: throwViewOnlyError,
      copyText: throwViewOnlyError,
      openUrl: throwViewOnlyError,
      openAppSettings: throwViewOnlyError,
      playHaptic: throwViewOnlyError,
      setColorScheme: throwViewOnlyError,
      hideSplashScreen: throwViewOnlyError,
    },
    calendar: { addAllDayEvent: throwViewOnlyError },
    sharing: { shareTextFile: throwViewOnlyError },
    DatePicker: throwViewOnlyError,
    PdfView: throwViewOnlyError,
    RouteMap: null,
  };
}
