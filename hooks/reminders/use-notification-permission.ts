import { useStore } from 'zustand';

import { useAppServices } from '@/context/services-context';
import type { PermissionState } from '@/types/adapters';

/** Returns `null` until the permission has been read. */
export function useNotificationPermission(): PermissionState | null {
  return useStore(useAppServices().reminders.store, (state) => state.permission);
}
