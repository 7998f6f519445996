import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { LocalNotification, NotificationAdapter } from '@/types/adapters';

import { createPermissionMapper } from './permission-state';

const CHANNEL_ID = 'reminders';

// iOS turns a date trigger into a relative interval, so the trigger time is stored in the payload.
const payloadSchema = z.object({ path: z.string(), triggerAtMs: z.number() });

/** Creates Android's notification channel, or renames it after a change of language. */
async function upsertChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function parseRequest(request: Notifications.NotificationRequest): LocalNotification | null {
  const { title, body, data } = request.content;
  const payload = payloadSchema.safeParse(data);
  if (!payload.success) return null;
  return { id: request.identifier, title: title ?? '', body: body ?? '', ...payload.data };
}

export function createNotificationAdapter(): NotificationAdapter {
  const mapPermission = createPermissionMapper();

  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),

    async requestPermission(channelName) {
      // Android 13 shows the prompt only once a channel exists.
      await upsertChannel(channelName);
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return mapPermission(response, { isRequestResult: true });
    },

    async getScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(parseRequest).filter((notification) => notification !== null);
    },

    async schedule({ id, title, body, triggerAtMs, path }, channelName) {
      await upsertChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path, triggerAtMs } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToTaps(listener) {
      let lastTapKey: string | null = null;

      function reportTap({ notification }: Notifications.NotificationResponse): void {
        // The library keeps the last response, which the next subscriber would receive again.
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        const tapped = parseRequest(notification.request);
        if (tapped) listener(tapped.path);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
