import { getTrackPath } from '@/domain/rides/ride';
import type { RideReference } from '@/domain/rides/ride-edits';
import { encodedTrackSchema, type EncodedTrack } from '@/domain/rides/track-encoding';
import type { AccountScope } from '@/services/data-scope';
import { CACHE_SCOPE_NAME } from '@/services/query-cache';
import type { ScopedStorage } from '@/services/scoped-storage';
import { logWarning } from '@/utils/logger';

const MAX_CACHED_TRACK_COUNT = 30;

/** `null` records that the server has no track for the ride. */
const cachedTrackSchema = encodedTrackSchema.nullable();

/** Keys sort by the ride's start, so the oldest track is evicted first. */
function getCacheKey({ startedAt, rideId }: RideReference): string {
  return `${startedAt}-${rideId}`;
}

/** Full tracks: the only copy of each local ride's, and a cache of the latest synced ones. */
export class TrackStore {
  private readonly localTracks: ScopedStorage;
  private readonly cachedTracks: ScopedStorage;
  private isClosed = false;

  constructor(private readonly scope: AccountScope) {
    this.localTracks = scope.storage.createScope('localTracks');
    this.cachedTracks = scope.storage.createScope(CACHE_SCOPE_NAME).createScope('rideTracks');
  }

  readLocalTrack(rideId: string): Promise<EncodedTrack | null> {
    return this.localTracks.readValue(rideId, encodedTrackSchema);
  }

  writeLocalTrack(rideId: string, track: EncodedTrack): Promise<void> {
    return this.localTracks.writeValue(rideId, track);
  }

  removeLocalTrack(rideId: string): Promise<void> {
    return this.localTracks.removeValues([rideId]);
  }

  /** Reads from the server only if the track is not on the phone. */
  async getTrack(reference: RideReference): Promise<EncodedTrack | null> {
    const track =
      (await this.readLocalTrack(reference.rideId)) ?? (await this.readCachedTrack(reference));
    return track ?? this.downloadTrack(reference);
  }

  async hasCachedTrack(reference: RideReference): Promise<boolean> {
    return (await this.cachedTracks.listKeys()).includes(getCacheKey(reference));
  }

  async downloadTrack(reference: RideReference): Promise<EncodedTrack | null> {
    const path = getTrackPath(reference.rideId);
    const track = await this.scope.backend.getRecord(path, encodedTrackSchema);
    await this.cacheTrack(reference, track);
    return track;
  }

  /** Never rejects, because the server has the track. */
  async cacheTrack(reference: RideReference, track: EncodedTrack | null): Promise<void> {
    if (this.isClosed) return;
    try {
      await this.cachedTracks.writeValue(getCacheKey(reference), track);
      const keys = await this.cachedTracks.listKeys();
      await this.cachedTracks.removeValues(keys.slice(0, -MAX_CACHED_TRACK_COUNT));
    } catch (error) {
      logWarning(`Could not cache the track of ride ${reference.rideId}.`, error);
    }
  }

  removeCachedTrack(reference: RideReference): Promise<void> {
    return this.cachedTracks.removeValues([getCacheKey(reference)]);
  }

  /** Stops requests that are still in flight from filling the cache after a sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private readCachedTrack(reference: RideReference): Promise<EncodedTrack | null> {
    return this.cachedTracks
      .readValue(getCacheKey(reference), cachedTrackSchema)
      .catch((error: unknown) => {
        logWarning(`Could not read the cached track of ride ${reference.rideId}.`, error);
        return null;
      });
  }
}
