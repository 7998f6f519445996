import type { LocationFix } from '@/domain/location-fix';
import type { PermissionState } from '@/types/adapters';
import type { LocationAccess, LocationAdapter, LocationFixHandler } from '@/types/ride-adapters';

export interface FakeLocationAdapter extends LocationAdapter {
  access: LocationAccess;
  backgroundPermission: PermissionState;
  /** The member's answers to the two system prompts. */
  accessAfterPrompt: LocationAccess;
  backgroundPermissionAfterPrompt: PermissionState;
  isUpdating: boolean;
  openedSettingsCount: number;
  /** Delivers one batch even while `isUpdating` is false, as the OS does with a late batch. */
  deliverFixes(fixes: LocationFix[]): Promise<void>;
}

export function createFakeLocationAdapter(): FakeLocationAdapter {
  let fixHandler: LocationFixHandler | null = null;
  const adapter: FakeLocationAdapter = {
    access: 'granted',
    backgroundPermission: 'granted',
    accessAfterPrompt: 'granted',
    backgroundPermissionAfterPrompt: 'granted',
    isUpdating: false,
    openedSettingsCount: 0,
    getAccess: async () => adapter.access,
    requestAccess: async () => (adapter.access = adapter.accessAfterPrompt),
    getBackgroundPermission: async () => adapter.backgroundPermission,
    requestBackgroundPermission: async () =>
      (adapter.backgroundPermission = adapter.backgroundPermissionAfterPrompt),
    openLocationSettings: async () => {
      adapter.openedSettingsCount++;
    },
    setFixHandler: (handler) => {
      fixHandler = handler;
    },
    startUpdates: async () => {
      if (adapter.access !== 'granted') throw new Error(`Location access is ${adapter.access}.`);
      adapter.isUpdating = true;
    },
    stopUpdates: async () => {
      adapter.isUpdating = false;
    },
    deliverFixes: async (fixes) => {
      if (!fixHandler) throw new Error('deliverFixes was called before setFixHandler.');
      await fixHandler(fixes);
    },
  };
  return adapter;
}
