import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppServices, useMemberServices } from '@/context/services-context';
import type { ReminderKind } from '@/domain/reminders';
import { usePreferences } from '@/hooks/settings/use-preferences';
import { subscribeToReminderOccasions } from '@/services/reminders/reminder-occasions';
import { RECORDING_PATH } from '@/utils/reminder-notification';

import { useNotificationPermission } from './use-notification-permission';

/** The action's own sheet or screen closes first: iOS cannot present two modals at once. */
const OFFER_DELAY_MS = 800;

interface ReminderOffer {
  /** The kind to explain now, or `null`. */
  kind: ReminderKind | null;
  dismiss(): void;
}

/** Offers reminders after an action that calls for one, and never on top of the live ride. */
export function useReminderOffer(): ReminderOffer {
  const { recorder, reminders } = useAppServices();
  const memberServices = useMemberServices();
  const { wereRemindersOffered, disabledReminderKinds } = usePreferences();
  const permission = useNotificationPermission();
  const pathname = usePathname();
  const [queuedKind, setQueuedKind] = useState<ReminderKind | null>(null);
  const [isDue, setIsDue] = useState(false);
  const isBlocked = pathname === RECORDING_PATH;

  const queueOffer = useEffectEvent((kind: ReminderKind) => {
    if (wereRemindersOffered || disabledReminderKinds.includes(kind)) return;
    void reminders.reconcile();
    setQueuedKind(kind);
  });
  useEffect(
    () => subscribeToReminderOccasions(memberServices, recorder, (kind) => queueOffer(kind)),
    [memberServices, recorder],
  );
  useEffect(() => {
    if (queuedKind === null || isBlocked) return;
    const timer = setTimeout(() => setIsDue(true), OFFER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDue(false);
    };
  }, [queuedKind, isBlocked]);

  const isVisible = isDue && !wereRemindersOffered && permission === 'undetermined';
  return { kind: isVisible ? queuedKind : null, dismiss: () => setQueuedKind(null) };
}
