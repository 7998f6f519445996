import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useMemberServices } from '@/context/services-context';
import type { RideReference } from '@/domain/rides/ride-edits';
import { analyzeTrack, type TrackAnalysis } from '@/domain/rides/statistics';
import type { Track } from '@/domain/rides/track';
import { decodeTrack } from '@/domain/rides/track-encoding';

export interface AnalyzedTrack {
  track: Track;
  analysis: TrackAnalysis;
}

/** Loads a ride's full track. `data` is `null` if the ride has none. */
export function useRideTrack(reference: RideReference): UseQueryResult<AnalyzedTrack | null> {
  const { tracks } = useMemberServices().rides;
  return useQuery({
    queryKey: ['rideTrack', reference.rideId],
    queryFn: async () => {
      const encodedTrack = await tracks.getTrack(reference);
      if (!encodedTrack) return null;
      const track = decodeTrack(encodedTrack);
      return { track, analysis: analyzeTrack(track) };
    },
    // A track never changes, and is too large to stay in memory after its screen has closed.
    staleTime: Infinity,
    gcTime: 0,
  });
}
