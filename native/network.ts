import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '@/types/adapters';

export function createNetworkAdapter(): NetworkAdapter {
  // On iOS, NetInfo would poll a Google server every minute. The app's own requests show whether
  // the backend is reachable, so only the link state is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // `null` means unknown, which must not keep a request from being tried.
        const isOnline = isConnected !== false;
        // NetInfo also reports changes of signal strength and connection type.
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
