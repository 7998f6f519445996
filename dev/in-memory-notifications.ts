import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalNotification, NotificationAdapter, PermissionState } from '@/types/adapters';

export interface InMemoryNotifications extends NotificationAdapter {
  store: StoreApi<{
    permission: PermissionState;
    scheduled: LocalNotification[];
    delivered: LocalNotification[];
  }>;
  tapNotification(path: string): void;
}

/** Stands in for the phone's notification centre. Its permission prompt is always accepted. */
export function createInMemoryNotifications(): InMemoryNotifications {
  const store: InMemoryNotifications['store'] = createStore(() => ({
    permission: 'undetermined' as PermissionState,
    scheduled: [] as LocalNotification[],
    delivered: [] as LocalNotification[],
  }));
  const tapListeners = new Set<(path: string) => void>();
  const getScheduledExcept = (id: string): LocalNotification[] =>
    store.getState().scheduled.filter((notification) => notification.id !== id);

  return {
    store,
    tapNotification: (path) => tapListeners.forEach((listener) => listener(path)),
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') store.setState({ permission: 'granted' });
      return store.getState().permission;
    },
    getScheduled: async () => store.getState().scheduled,
    schedule: async (notification) =>
      store.setState({ scheduled: [...getScheduledExcept(notification.id), notification] }),
    cancel: async (id) => store.setState({ scheduled: getScheduledExcept(id) }),
    dismissDelivered: async () => store.setState({ delivered: [] }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
