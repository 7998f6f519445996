import { useStore } from 'zustand';

import { useAppServices } from '@/context/services-context';

/** Returns the phone's connectivity signal. A request can fail while it is true. */
export function useIsOnline(): boolean {
  return useStore(useAppServices().connectivity, (state) => state.isOnline);
}
