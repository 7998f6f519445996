import { getBonusMonth, getBonusYear } from '@/domain/rides/bonus-year';
import type { Ride } from '@/domain/rides/ride';
import type { RideReference } from '@/domain/rides/ride-edits';
import type { AccountScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

import {
  getFirstRideStartResource,
  getMonthRidesResource,
  getMovingSecondsResource,
} from './ride-resources';

/** Puts the server's `ride` into its month, which is read first if it is not cached yet. */
export async function cacheRide(scope: AccountScope, ride: Ride): Promise<void> {
  const resource = getMonthRidesResource(scope, getBonusMonth(ride.startedAt));
  if (!(await scope.cache.getCachedData(resource))) await scope.cache.getFreshData(resource);
  await scope.cache.updateData(resource, (rides) => [...omitRide(rides, ride.id), ride]);
}

export function cacheRideNotes(
  scope: AccountScope,
  { rideId, startedAt }: RideReference,
  notes: string | null,
): Promise<void> {
  return scope.cache.updateData(getMonthRidesResource(scope, getBonusMonth(startedAt)), (rides) =>
    rides.map((ride) => (ride.id === rideId ? { ...ride, notes } : ride)),
  );
}

export function removeCachedRide(scope: AccountScope, reference: RideReference): Promise<void> {
  const resource = getMonthRidesResource(scope, getBonusMonth(reference.startedAt));
  return scope.cache.updateData(resource, (rides) => omitRide(rides, reference.rideId));
}

/** Rereads the values that depend on all rides, after one that began at `startedAt` has changed. */
export async function refreshRideTotals(scope: AccountScope, startedAt: number): Promise<void> {
  await Promise.all([
    restartQuery(scope, getMovingSecondsResource(scope, getBonusYear(startedAt))),
    restartQuery(scope, getFirstRideStartResource(scope)),
  ]);
}

/** A read that is already in flight may have started before the write. */
async function restartQuery<Data>(
  { cache }: AccountScope,
  resource: Resource<Data>,
): Promise<void> {
  await cache.client.cancelQueries({ queryKey: resource.key, exact: true });
  await cache.refreshData(resource);
}

function omitRide(rides: Ride[], rideId: string): Ride[] {
  return rides.filter((ride) => ride.id !== rideId);
}
