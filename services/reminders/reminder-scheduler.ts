import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getAccountScopeName, type Account } from '@/domain/account';
import { SECOND_MS } from '@/domain/dates';
import { MAX_REMINDER_COUNT } from '@/domain/reminders';
import type {
  Clock,
  LocalNotification,
  NotificationAdapter,
  PermissionState,
} from '@/types/adapters';
import { logWarning } from '@/utils/logger';

/** iOS rejects a trigger time that is less than a second ahead when the call reaches it. */
const MIN_LEAD_MS = 3 * SECOND_MS;

export interface ReminderPlan {
  notifications: readonly LocalNotification[];
  /** Scheduled ids that begin with one of these are kept, because their data has not loaded. */
  unloadedIdPrefixes: readonly string[];
  channelName: string;
}

const EMPTY_PLAN: ReminderPlan = { notifications: [], unloadedIdPrefixes: [], channelName: '' };

/** Keeps the phone's scheduled notifications equal to the latest plan. No method rejects. */
export class ReminderScheduler {
  /** `permission` is `null` until it has been read. */
  readonly store = createStore<{ permission: PermissionState | null }>(() => ({
    permission: null,
  }));
  private readonly serialize = pLimit(1);
  /** An account scope name. `undefined` is not known yet, and `null` is signed out. */
  private owner: string | null | undefined;
  /** `null` until the first plan of this process. The notifications stay as they are until then. */
  private plan: ReminderPlan | null = null;

  constructor(
    private readonly notifications: NotificationAdapter,
    private readonly clock: Clock,
  ) {}

  /** Call this once the session is known, and on each change. It removes an earlier account's. */
  async setAccount(account: Account | null): Promise<void> {
    const owner = account && getAccountScopeName(account);
    const isRestoredAccount = this.owner === undefined && owner !== null;
    if (owner === this.owner) return;
    this.owner = owner;
    if (isRestoredAccount) return;
    this.plan = EMPTY_PLAN;
    await this.reconcile();
    await this.notifications
      .dismissDelivered()
      .catch((error: unknown) => logWarning('Could not dismiss the delivered reminders.', error));
  }

  /** Ignores the plan of an account that is no longer signed in. */
  async applyPlan(account: Account, plan: ReminderPlan): Promise<void> {
    if (getAccountScopeName(account) !== this.owner) return;
    this.plan = plan;
    await this.reconcile();
  }

  async requestPermission(channelName: string): Promise<void> {
    await this.notifications
      .requestPermission(channelName)
      .catch((error: unknown) => logWarning('Could not request the permission to notify.', error));
    await this.reconcile();
  }

  /** Reads the permission, which can change in the system settings, and applies the latest plan. */
  reconcile(): Promise<void> {
    return this.serialize(async () => {
      const permission = await this.notifications.getPermission();
      this.store.setState({ permission });
      if (this.plan) await this.updateNotifications(this.plan, permission === 'granted');
    }).catch((error: unknown) => logWarning('Could not update the reminders.', error));
  }

  private async updateNotifications(plan: ReminderPlan, canSchedule: boolean): Promise<void> {
    const scheduled = await this.notifications.getScheduled();
    const expected = getExpectedNotifications(plan, scheduled);
    for (const stale of excludeEqual(scheduled, expected))
      await this.notifications.cancel(stale.id);
    if (!canSchedule) return;
    for (const missing of excludeEqual(expected, scheduled)) {
      if (missing.triggerAtMs < this.clock.getNow() + MIN_LEAD_MS) continue;
      await this.notifications
        .schedule(missing, plan.channelName)
        .catch((error: unknown) => logWarning(`Could not schedule ${missing.id}.`, error));
    }
  }
}

function getExpectedNotifications(
  { notifications, unloadedIdPrefixes }: ReminderPlan,
  scheduled: readonly LocalNotification[],
): LocalNotification[] {
  const plannedIds = new Set(notifications.map(({ id }) => id));
  const kept = scheduled.filter(
    ({ id }) => !plannedIds.has(id) && unloadedIdPrefixes.some((prefix) => id.startsWith(prefix)),
  );
  return [...notifications, ...kept]
    .sort((left, right) => left.triggerAtMs - right.triggerAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}

function excludeEqual(
  notifications: readonly LocalNotification[],
  others: readonly LocalNotification[],
): LocalNotification[] {
  const othersById = new Map(others.map((other) => [other.id, other]));
  return notifications.filter((item) => !shallow(item, othersById.get(item.id)));
}
