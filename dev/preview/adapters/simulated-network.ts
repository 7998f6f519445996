import { createPreviewSetting } from '@/dev/preview/preview-setting';
import type { NetworkAdapter } from '@/types/adapters';

export const airplaneModeSetting = createPreviewSetting('airplaneMode', false);

/** In airplane mode every request fails, except those for the preview's own assets. */
export function installAirplaneMode(): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const url = new URL(input instanceof Request ? input.url : input, location.href);
    const isBlocked = airplaneModeSetting.getState() && url.origin !== location.origin;
    return isBlocked ? Promise.reject(new TypeError('Failed to fetch')) : browserFetch(input, init);
  };
}

export function createSimulatedNetworkAdapter(): NetworkAdapter {
  return {
    subscribe(listener) {
      const reportState = (): void => listener(navigator.onLine && !airplaneModeSetting.getState());
      const unsubscribeSetting = airplaneModeSetting.subscribe(reportState);
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      reportState();
      return () => {
        unsubscribeSetting();
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
  };
}
