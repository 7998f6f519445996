import type { EditOutcome } from '@/domain/edits';
import type { LocalRide } from '@/domain/rides/history';
import {
  deleteRideResultSchema,
  rideRefusalSchema,
  rideSchema,
  syncRideResultSchema,
  type SyncRideInput,
} from '@/domain/rides/ride';
import {
  getRideReference,
  type RideEdit,
  type RideNotesEdit,
  type RideReference,
} from '@/domain/rides/ride-edits';
import type { EncodedTrack } from '@/domain/rides/track-encoding';
import type { AccountScope } from '@/services/data-scope';
import { compareAndWrite } from '@/services/edits/compare-and-write';
import { RemoteError } from '@/services/remote-error';
import { logWarning } from '@/utils/logger';

import type { LocalRideCollection } from './local-ride-collection';
import { cacheRide, cacheRideNotes, refreshRideTotals, removeCachedRide } from './ride-cache';
import type { TrackStore } from './track-store';

/** Sends ride edits. Each can be repeated after a kill between any two of its writes. */
export class RideEditSender {
  constructor(
    private readonly scope: AccountScope,
    private readonly localRides: LocalRideCollection,
    private readonly tracks: TrackStore,
  ) {}

  async sendEdit(edit: RideEdit): Promise<EditOutcome> {
    if (edit.kind === 'rideNotes') return this.sendNotes(edit);
    await (edit.kind === 'rideUpload' ? this.sendUpload(edit) : this.sendDeletion(edit));
    return 'applied';
  }

  private async sendUpload({ rideId }: RideReference): Promise<void> {
    // An unreadable ride keeps its track, and is queued again once it can be read.
    if ((await this.localRides.getState()).unreadableIds.includes(rideId)) return;
    const localRide = await this.localRides.getItem(rideId);
    if (localRide) {
      await this.uploadRide(localRide).catch((error: unknown) => this.storeRefusal(rideId, error));
      await this.localRides.removeItem(rideId);
    }
    await this.tracks.removeLocalTrack(rideId);
  }

  private async uploadRide({ id: rideId, horseId, notes }: LocalRide): Promise<void> {
    const { scope } = this;
    const track = await this.requireLocalTrack(rideId);
    const input: SyncRideInput = { rideId, horseId, notes, track };
    const { ride } = await scope.backend.callFunction('syncRide', input, syncRideResultSchema);
    await this.tracks.cacheTrack(getRideReference(ride), track);
    await cacheRide(scope, ride);
    await refreshRideTotals(scope, ride.startedAt);
  }

  /** Stores the reason of a refusal with the ride, and rethrows `error` for the edit queue. */
  private async storeRefusal(rideId: string, error: unknown): Promise<never> {
    if (error instanceof RemoteError && error.kind === 'refused') {
      const refusal = rideRefusalSchema.safeParse(error.details).data?.reason ?? 'other';
      await this.localRides.updateRide(rideId, { refusal });
    }
    throw error;
  }

  /** An unreadable track counts as a refusal, because it would block every later edit. */
  private async requireLocalTrack(rideId: string): Promise<EncodedTrack> {
    const track = await this.tracks
      .readLocalTrack(rideId)
      .catch((error: unknown) => logWarning(`Could not read the track of ride ${rideId}.`, error));
    if (track) return track;
    const message = `Ride ${rideId} has no readable track.`;
    throw new RemoteError('invalid-argument', message, { reason: 'invalidTrack' });
  }

  private async sendNotes(edit: RideNotesEdit): Promise<EditOutcome> {
    // The upload was ahead in the queue, so a ride that is still local has been refused.
    if (await this.localRides.updateRide(edit.rideId, { notes: edit.after })) return 'applied';
    const { outcome, record } = await compareAndWrite(this.scope.backend, {
      path: `rides/${edit.rideId}`,
      schema: rideSchema.pick({ notes: true }),
      before: { notes: edit.before },
      after: { notes: edit.after },
    });
    await (record
      ? cacheRideNotes(this.scope, edit, record.notes)
      : removeCachedRide(this.scope, edit));
    return outcome;
  }

  private async sendDeletion(reference: RideReference): Promise<void> {
    const { rideId } = reference;
    if (await this.localRides.getItem(rideId)) {
      await this.tracks.removeLocalTrack(rideId);
      await this.localRides.removeItem(rideId);
      return;
    }
    const { scope } = this;
    const result = await scope.backend.callFunction(
      'deleteRide',
      { rideId },
      deleteRideResultSchema,
    );
    for (const ride of result.updatedRides) await cacheRide(scope, ride);
    await removeCachedRide(scope, reference);
    await this.tracks.removeCachedTrack(reference);
    await refreshRideTotals(scope, reference.startedAt);
  }
}
