import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppServices, useMemberServices } from '@/context/services-context';
import { releaseSavedRecording } from '@/services/rides/saved-rides';
import { logWarning } from '@/utils/logger';

import { useIsLongRidePromptDue } from './use-long-ride-prompt';
import { useRecorderState } from './use-recorder-state';

/** Opens the recording screen when it needs an answer: at launch, and after 8 hours. */
export function useRecordingPrompts(): void {
  const router = useRouter();
  const pathname = usePathname();
  const { recorder } = useAppServices();
  const services = useMemberServices();
  const isLoaded = useRecorderState().phase !== 'loading';
  const isPromptDue = useIsLongRidePromptDue();

  const openRecording = useEffectEvent(() => {
    if (pathname !== '/recording') router.navigate('/recording');
  });

  useEffect(() => {
    if (!isLoaded) return;
    void releaseSavedRecording(services, recorder)
      .catch((error: unknown) => logWarning('Could not release the saved recording.', error))
      .then(() => {
        const { phase } = recorder.store.getState();
        if (phase === 'interrupted' || phase === 'paused' || phase === 'stopped') openRecording();
      });
  }, [isLoaded, services, recorder]);

  useEffect(() => {
    if (isPromptDue) openRecording();
  }, [isPromptDue]);
}
