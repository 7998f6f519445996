import type { MemberServices } from './member-services';
import { prefetchMemberData } from './profile/prefetch';
import { prefetchRideData } from './rides/ride-prefetch';
import { prefetchTournamentData } from './tournaments/prefetch';

/** Stores what the member may open without a connection. Never rejects. */
export async function prefetchOfflineData(services: MemberServices, nowMs: number): Promise<void> {
  // The profile is the first screen, so its data loads before the rest competes with it.
  await prefetchMemberData(services);
  await Promise.all([prefetchTournamentData(services, nowMs), prefetchRideData(services, nowMs)]);
}
