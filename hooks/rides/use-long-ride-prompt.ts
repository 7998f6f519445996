import { useTranslation } from 'react-i18next';

import { getLongRidePromptAt } from '@/domain/rides/recording';
import { useNow } from '@/hooks/use-now';
import type { RecorderPhase } from '@/services/rides/recording-state';
import type { LocalNotification } from '@/types/adapters';

import { useRecorderState } from './use-recorder-state';

export const LONG_RIDE_NOTIFICATION_ID = 'longRide';

/** Returns when the member is asked whether the ride is still running; `null` if none is. */
function getPromptAt(state: RecorderPhase): number | null {
  const isRunning = state.phase === 'recording' || state.phase === 'paused';
  return isRunning ? getLongRidePromptAt(state.recording) : null;
}

export function useIsLongRidePromptDue(): boolean {
  const promptAt = getPromptAt(useRecorderState()) ?? Infinity;
  return useNow({ boundariesMs: [promptAt] }) >= promptAt;
}

/** Returns the same question for a locked phone, or `undefined` while the recorder is loading. */
export function useLongRideNotifications(): LocalNotification[] | undefined {
  const { t } = useTranslation();
  const state = useRecorderState();
  const triggerAtMs = getPromptAt(state);
  if (state.phase === 'loading') return undefined;
  if (triggerAtMs === null) return [];
  const text = { title: t('rides.longRide.title'), body: t('rides.longRide.notification') };
  return [{ id: LONG_RIDE_NOTIFICATION_ID, ...text, triggerAtMs, path: '/recording' }];
}
