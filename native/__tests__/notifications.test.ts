import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationAdapter } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const PAYLOAD = { path: '/horses/whiskey', triggerAtMs: 1_800_000_000_000 };
const REMINDER = { id: 'influenza', title: 'Whiskey', body: 'Due in 7 days', ...PAYLOAD };
const REQUEST = {
  identifier: 'influenza',
  content: { title: 'Whiskey', body: 'Due in 7 days', data: PAYLOAD },
};
const TAP = { notification: { date: 1_800_000_000_000, request: REQUEST } };

function emitTap(): void {
  library.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);
}

beforeEach(() => {
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expected) => {
    library.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotificationAdapter().getPermission()).toBe(expected);
  });

  it('is undetermined for the denied status that Android 13 has before any prompt', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expect(await createNotificationAdapter().getPermission()).toBe('undetermined');
  });

  it('is denied when the prompt is refused', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expect(await createNotificationAdapter().requestPermission('Reminders')).toBe('denied');
  });

  it('has a channel before the prompt, on Android only', async () => {
    let channelCalls: unknown[] = [];
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCalls = [...library.setNotificationChannelAsync.mock.calls];
      return { status: 'granted' };
    });
    await createNotificationAdapter().requestPermission('Erinnerungen');
    expect(channelCalls).toEqual(
      Platform.select({
        android: [['reminders', { name: 'Erinnerungen', importance: 5 }]],
        ios: [],
      }),
    );
  });
});

describe('schedule', () => {
  it('uses the id, a date trigger and the reminder channel', async () => {
    await createNotificationAdapter().schedule(REMINDER, 'Reminders');
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'influenza',
      content: { title: 'Whiskey', body: 'Due in 7 days', sound: true, data: PAYLOAD },
      trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
    });
  });

  it('reads the trigger time from the payload', async () => {
    const trigger = { type: 'timeInterval', seconds: 86_400 };
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ ...REQUEST, trigger }]);
    expect(await createNotificationAdapter().getScheduled()).toEqual([REMINDER]);
  });

  it('skips a request that has no payload', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'other', content: { data: null } },
    ]);
    expect(await createNotificationAdapter().getScheduled()).toEqual([]);
  });

  it('cancels by id', async () => {
    await createNotificationAdapter().cancel('influenza');
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('influenza');
  });

  it('dismisses the delivered notifications', async () => {
    await createNotificationAdapter().dismissDelivered();
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('shows a notification while the app is open', async () => {
    createNotificationAdapter();
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('taps', () => {
  it('reports the path of a tapped notification', () => {
    const listener = jest.fn();
    createNotificationAdapter().subscribeToTaps(listener);
    emitTap();
    expect(listener.mock.calls).toEqual([['/horses/whiskey']]);
  });

  it('reports the launching tap once when it also arrives as an event', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(TAP);
    createNotificationAdapter().subscribeToTaps(listener);
    emitTap();
    expect(listener.mock.calls).toEqual([['/horses/whiskey']]);
  });

  it('does not report the launching tap to a later subscriber', () => {
    library.getLastNotificationResponse.mockReturnValue(TAP);
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
    const [firstListener, laterListener] = [jest.fn(), jest.fn()];
    const adapter = createNotificationAdapter();
    adapter.subscribeToTaps(firstListener);
    adapter.subscribeToTaps(laterListener);
    expect(firstListener).toHaveBeenCalledTimes(1);
    expect(laterListener).not.toHaveBeenCalled();
  });

  it('removes the listener on unsubscribe', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    createNotificationAdapter().subscribeToTaps(jest.fn())();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
