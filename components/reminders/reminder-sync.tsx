import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useAppServices, useMemberServices } from '@/context/services-context';
import { useNotificationPermission } from '@/hooks/reminders/use-notification-permission';
import { useReminderOffer } from '@/hooks/reminders/use-reminder-offer';
import { useReminderPlan } from '@/hooks/reminders/use-reminder-plan';
import { useReminderTaps } from '@/hooks/reminders/use-reminder-taps';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';

import { ReminderPermissionSheet } from './reminder-permission-sheet';

/** Leaves the first second to the first screen. */
const START_DELAY_MS = 1_000;

function PlanObserver(): null {
  const { reminders } = useAppServices();
  const { account } = useMemberServices();
  const plan = useReminderPlan();
  const applyPlan = useEffectEvent(() => void reminders.applyPlan(account, plan));
  const planJson = JSON.stringify(plan);

  useEffect(() => applyPlan(), [planJson]);
  return null;
}

function PermissionOffer(): ReactNode {
  const { kind, dismiss } = useReminderOffer();
  return kind && <ReminderPermissionSheet kind={kind} onClose={dismiss} />;
}

/** Keeps the reminders in step with the member's data, asks for permission, and opens taps. */
export function ReminderSync(): ReactNode {
  const { reminders } = useAppServices();
  const permission = useNotificationPermission();

  useReminderTaps();
  useForegroundEffect(() => void reminders.reconcile());
  useEffect(() => {
    const timer = setTimeout(() => void reminders.reconcile(), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [reminders]);

  return (
    <>
      {permission === 'granted' && <PlanObserver />}
      <PermissionOffer />
    </>
  );
}
