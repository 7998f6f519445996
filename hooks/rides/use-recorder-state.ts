import { useStore } from 'zustand';

import { useAppServices } from '@/context/services-context';
import type { RecorderState } from '@/services/rides/recording-state';

/** Returns the recorder's phase and recording. A GPS fix does not change them. */
export function useRecorderState(): RecorderState {
  return useStore(useAppServices().recorder.store);
}
