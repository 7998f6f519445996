import { logSystemAction } from '@/dev/preview/system-log';
import type { CalendarAdapter, DeviceAdapter } from '@/types/adapters';

export function createBrowserDeviceAdapter(): DeviceAdapter {
  return {
    getLanguageTags: () => [...navigator.languages],
    createUuid: () => crypto.randomUUID(),
    copyText: async (text) => {
      logSystemAction(`Copied: ${text}`);
      await navigator.clipboard.writeText(text).catch(console.info);
    },
    openUrl: async (url) => logSystemAction(`Opened: ${url}`),
    openAppSettings: async () => logSystemAction('Opened the app’s system settings'),
    playHaptic: () => undefined,
    setColorScheme: () => undefined,
    hideSplashScreen: () => undefined,
  };
}

export function createLoggingCalendarAdapter(): CalendarAdapter {
  return {
    async addAllDayEvent({ title, location, startDate, endDate }) {
      logSystemAction(`Calendar event: ${title}, ${location}, ${startDate} to ${endDate}`);
      return 'saved';
    },
  };
}
