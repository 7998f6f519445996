import { useRouter, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/context/services-context';
import { DRAFTS_PATH } from '@/utils/reminder-notification';

/** Opens the screen of a tapped reminder. Use it only beside a mounted member navigator. */
export function useReminderTaps(): void {
  const router = useRouter();
  const { notifications } = useAdapters();
  const segments: string[] = useSegments();

  const openPath = useEffectEvent((path: string) => {
    // From a screen above the tabs, `navigate` would push a second copy of them.
    if (path === DRAFTS_PATH && !segments.includes('(tabs)')) router.dismissTo(path);
    else router.navigate(path);
  });
  useEffect(() => notifications.subscribeToTaps((path) => openPath(path)), [notifications]);
}
