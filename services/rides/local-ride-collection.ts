import pLimit from 'p-limit';

import { localRideSchema, type LocalRide } from '@/domain/rides/history';
import type { ScopedStorage } from '@/services/scoped-storage';
import { StoredCollection } from '@/services/stored-collection';

/** The saved rides that the server does not have, without their tracks. */
export class LocalRideCollection extends StoredCollection<LocalRide> {
  private readonly serializeUpdate = pLimit(1);

  constructor(accountStorage: ScopedStorage) {
    super(accountStorage.createScope('localRides'), localRideSchema);
  }

  /** Returns false if the ride is not local. Concurrent updates keep each other's changes. */
  updateRide(rideId: string, changes: Partial<LocalRide>): Promise<boolean> {
    return this.serializeUpdate(async () => {
      const ride = await this.getItem(rideId);
      if (ride) await this.putItem({ ...ride, ...changes });
      return ride !== undefined;
    });
  }
}
