import { DAY_MS } from '@/domain/dates';
import { getBonusMonth, getBonusYear } from '@/domain/rides/bonus-year';
import { getElapsedMonths } from '@/domain/rides/history';
import type { Ride } from '@/domain/rides/ride';
import { getRideReference } from '@/domain/rides/ride-edits';
import type { MemberServices } from '@/services/member-services';
import { RemoteError } from '@/services/remote-error';
import { logWarning } from '@/utils/logger';

import { getFirstRideStartResource, getMonthRidesResource } from './ride-resources';
import { queueMissingUploads } from './saved-rides';

const PREFETCHED_TRACK_COUNT = 5;

/**
 * Queues uploads that a kill left out, and copies this year's rides and the latest tracks to the
 * phone, at most daily. Never rejects.
 */
export async function prefetchRideData(services: MemberServices, nowMs: number): Promise<void> {
  try {
    await queueMissingUploads(services);
    await prefetchLatestTracks(services, await prefetchYear(services, nowMs));
  } catch (error) {
    if (!(error instanceof RemoteError)) logWarning('Could not prefetch the rides.', error);
  }
}

/** One month at a time, so that a long history does not hold up the screen. */
async function prefetchYear(services: MemberServices, nowMs: number): Promise<Ride[]> {
  const { cache } = services;
  const rides: Ride[] = [];
  await cache.prefetchData({ ...getFirstRideStartResource(services), freshMs: DAY_MS });
  for (const month of getElapsedMonths(getBonusYear(nowMs), getBonusMonth(nowMs))) {
    const resource = getMonthRidesResource(services, month);
    await cache.prefetchData({ ...resource, freshMs: DAY_MS });
    rides.push(...((await cache.getCachedData(resource)) ?? []));
  }
  return rides;
}

async function prefetchLatestTracks(services: MemberServices, rides: Ride[]): Promise<void> {
  const { tracks } = services.rides;
  const references = [...rides]
    .sort((first, second) => second.startedAt - first.startedAt)
    .slice(0, PREFETCHED_TRACK_COUNT)
    .map(getRideReference);
  for (const reference of references) {
    if (!(await tracks.hasCachedTrack(reference))) await tracks.downloadTrack(reference);
  }
}
