import type { Href } from 'expo-router';

import { getBonusMonth } from '@/domain/rides/bonus-year';
import type { RideReference } from '@/domain/rides/ride-edits';

/** The route names the ride's month, so that the detail finds its cache entry offline. */
export function getRideRoute({ rideId, startedAt }: RideReference): Href {
  return `/rides/${rideId}?month=${getBonusMonth(startedAt)}`;
}
