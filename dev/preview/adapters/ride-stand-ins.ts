import type { Adapters } from '@/types/adapters';

export function createRideStandIns(): Pick<Adapters, 'location' | 'sharing' | 'RouteMap'> {
  return {
    RouteMap: null,
    sharing: { shareTextFile: async () => undefined },
    location: {
      getAccess: async () => 'denied',
      requestAccess: async () => 'denied',
      getBackgroundPermission: async () => 'denied',
      requestBackgroundPermission: async () => 'denied',
      openLocationSettings: async () => undefined,
      setFixHandler: () => undefined,
      startUpdates: async () => undefined,
      stopUpdates: async () => undefined,
    },
  };
}
