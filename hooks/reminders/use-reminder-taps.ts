import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/context/services-context';
import { DRAFTS_PATH } from '@/utils/reminder-notification';

/** Opens the screen of a tapped reminder. Use it only beside a mounted member navigator. */
export function useReminderTaps(): void {
  const router = useRouter();
  const { notifications } = useAdapters();

  useEffect(
    () =>
      notifications.subscribeToTaps((path) => {
        // From a detail screen, `navigate` would push a second copy of the tabs.
        if (path === DRAFTS_PATH && router.canDismiss()) router.dismissTo(path);
        else router.navigate(path);
      }),
    [notifications, router],
  );
}
