import { randomUUID } from 'node:crypto';

import { PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { isRideEdit } from '@/domain/edits';
import { getBonusMonth } from '@/domain/rides/bonus-year';
import { mergeHistory, type HistoryRide } from '@/domain/rides/history';
import { buildContinuousTrack } from '@/domain/rides/track';
import type { MemberServices } from '@/services/member-services';
import type { FinishedRide } from '@/services/rides/recording-state';
import { getMonthRidesResource } from '@/services/rides/ride-resources';

/** Returns a ride of 20 moving minutes and 2,400 m. */
export function createFinishedRide(
  startMs = PATH_START_MS,
  horseId: string | null = null,
): FinishedRide {
  const { fixes } = new PathBuilder({ startMs }).move(1_200, 2);
  return { rideId: randomUUID(), horseId, track: buildContinuousTrack(fixes) };
}

/** Returns what the history shows of the month of `instantMs`, without a request. */
export async function readHistory(
  services: MemberServices,
  instantMs = PATH_START_MS,
): Promise<HistoryRide[]> {
  const resource = getMonthRidesResource(services, getBonusMonth(instantMs));
  const { items: pendingEdits } = await services.editQueue.pendingEdits.getState();
  return mergeHistory(
    (await services.cache.getCachedData(resource)) ?? [],
    (await services.rides.localRides.getState()).items,
    pendingEdits.map(({ edit }) => edit).filter(isRideEdit),
  );
}

export async function readOnlyRide(services: MemberServices): Promise<HistoryRide> {
  const [ride, ...others] = await readHistory(services);
  if (!ride || others.length > 0) throw new Error('The history does not hold exactly one ride.');
  return ride;
}
