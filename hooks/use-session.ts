import { useStore } from 'zustand';

import { useAppServices } from '@/context/services-context';
import type { SessionState } from '@/services/account/login';

export function useSessionState(): SessionState {
  return useStore(useAppServices().session.store);
}
