import {
  createInMemoryNotifications,
  type InMemoryNotifications,
} from '@/dev/in-memory-notifications';
import { ReminderScheduler, type ReminderPlan } from '@/services/reminders/reminder-scheduler';
import type { LocalNotification, PermissionState } from '@/types/adapters';

const NOW_MS = 1_000_000;
const ACCOUNT = { uid: 'uid-a', memberId: 'member-a' };

function createNotification(id: string, triggerAtMs = NOW_MS + 60_000): LocalNotification {
  return { id, triggerAtMs, title: 'Title', body: 'Body', path: '/' };
}

function createPlan(notifications: LocalNotification[], ...unloaded: string[]): ReminderPlan {
  return { notifications, unloadedIdPrefixes: unloaded, channelName: 'Reminders' };
}

const DOSE = createNotification('influenza/whiskey/30');
const DRAFT = createNotification('draft/entry/deadline');

let notifications: InMemoryNotifications;
let scheduler: ReminderScheduler;

/** Starts a process on a phone that has `scheduled` from an earlier one. */
function launch(
  scheduled: LocalNotification[],
  permission: PermissionState = 'granted',
  account: typeof ACCOUNT | null = ACCOUNT,
): Promise<void> {
  notifications = createInMemoryNotifications();
  notifications.store.setState({ scheduled, permission });
  scheduler = new ReminderScheduler(notifications, { getNow: () => NOW_MS });
  return scheduler.setAccount(account);
}

const getScheduled = (): LocalNotification[] => notifications.store.getState().scheduled;

afterEach(() => jest.restoreAllMocks());

describe('applyPlan', () => {
  it('schedules what is missing and cancels what is stale', async () => {
    await launch([DOSE]);
    await scheduler.applyPlan(ACCOUNT, createPlan([DRAFT]));
    expect(getScheduled()).toEqual([DRAFT]);
  });

  it('does not schedule an unchanged notification again', async () => {
    await launch([DOSE]);
    const schedule = jest.spyOn(notifications, 'schedule');
    await scheduler.applyPlan(ACCOUNT, createPlan([{ ...DOSE }]));
    expect(schedule).not.toHaveBeenCalled();
  });

  it.each([{ title: 'Titel' }, { triggerAtMs: NOW_MS + 90_000 }])(
    'replaces a notification after the change %j',
    async (change) => {
      await launch([DOSE]);
      await scheduler.applyPlan(ACCOUNT, createPlan([{ ...DOSE, ...change }]));
      expect(getScheduled()).toEqual([{ ...DOSE, ...change }]);
    },
  );

  it('keeps a notification whose data has not loaded', async () => {
    await launch([DOSE, DRAFT]);
    await scheduler.applyPlan(ACCOUNT, createPlan([], 'influenza/'));
    expect(getScheduled()).toEqual([DOSE]);
  });

  it('counts kept notifications towards the limit', async () => {
    await launch(
      Array.from({ length: 60 }, (_, index) => createNotification(`influenza/${index}/7`)),
    );
    const sooner = createNotification('ride/ride/long', NOW_MS + 10_000);

    await scheduler.applyPlan(ACCOUNT, createPlan([sooner], 'influenza/'));

    expect(getScheduled()).toHaveLength(60);
    expect(getScheduled()).toContainEqual(sooner);
  });

  it('does not schedule a time that iOS would reject', async () => {
    await launch([]);
    await scheduler.applyPlan(ACCOUNT, createPlan([createNotification('soon', NOW_MS + 900)]));
    expect(getScheduled()).toEqual([]);
  });

  it('leaves a due notification that is not yet delivered', async () => {
    const due = createNotification('due', NOW_MS - 60_000);
    await launch([due]);
    await scheduler.applyPlan(ACCOUNT, createPlan([due]));
    expect(getScheduled()).toEqual([due]);
  });

  it('ends with the latest of overlapping plans', async () => {
    await launch([]);
    await Promise.all([
      scheduler.applyPlan(ACCOUNT, createPlan([DOSE])),
      scheduler.applyPlan(ACCOUNT, createPlan([DRAFT])),
    ]);
    expect(getScheduled()).toEqual([DRAFT]);
  });

  it('schedules the rest when one notification is rejected', async () => {
    await launch([]);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('rejected'));
    await scheduler.applyPlan(ACCOUNT, createPlan([DOSE, DRAFT]));
    expect(getScheduled()).toEqual([DRAFT]);
  });
});

describe('the permission', () => {
  it('is not requested, and nothing is scheduled, by a plan alone', async () => {
    await launch([], 'undetermined');
    await scheduler.applyPlan(ACCOUNT, createPlan([DOSE]));
    expect(notifications.store.getState()).toMatchObject({
      permission: 'undetermined',
      scheduled: [],
    });
  });

  it('schedules the latest plan once it is granted', async () => {
    await launch([], 'undetermined');
    await scheduler.applyPlan(ACCOUNT, createPlan([DOSE]));
    await scheduler.requestPermission('Reminders');
    expect(getScheduled()).toEqual([DOSE]);
  });
});

describe('setAccount', () => {
  it('keeps the notifications at a signed-in launch, until there is a plan', async () => {
    await launch([DOSE]);
    await scheduler.reconcile();
    expect(getScheduled()).toEqual([DOSE]);
  });

  it('cancels the notifications at a signed-out launch', async () => {
    await launch([DOSE], 'granted', null);
    expect(getScheduled()).toEqual([]);
  });

  it.each([null, { uid: 'uid-b', memberId: 'member-b' }])(
    'cancels the notifications when the account becomes %j',
    async (account) => {
      await launch([DOSE]);
      await scheduler.setAccount(account);
      expect(getScheduled()).toEqual([]);
    },
  );

  it('dismisses the delivered notifications at sign-out', async () => {
    await launch([]);
    notifications.store.setState({ delivered: [DOSE] });
    await scheduler.setAccount(null);
    expect(notifications.store.getState().delivered).toEqual([]);
  });

  it('ignores a plan that arrives after sign-out', async () => {
    await launch([]);
    await scheduler.setAccount(null);
    await scheduler.applyPlan(ACCOUNT, createPlan([DOSE]));
    expect(getScheduled()).toEqual([]);
  });
});
