import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import { isRideEdit } from '@/domain/edits';
import type { LocalRide } from '@/domain/rides/history';
import type { RideEdit } from '@/domain/rides/ride-edits';

interface LocalRideData {
  isLoaded: boolean;
  localRides: LocalRide[];
  unreadableCount: number;
  edits: RideEdit[];
}

/** Returns what the phone holds of rides and the server does not. */
export function useLocalRideData(): LocalRideData {
  const services = useMemberServices();
  const rides = useStore(services.rides.localRides.store);
  const pendingEdits = useStore(services.editQueue.pendingEdits.store);
  return {
    isLoaded: rides.isLoaded && pendingEdits.isLoaded,
    localRides: rides.items,
    unreadableCount: rides.unreadableIds.length,
    edits: pendingEdits.items.map(({ edit }) => edit).filter(isRideEdit),
  };
}
