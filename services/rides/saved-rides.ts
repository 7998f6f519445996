import { isRideEdit } from '@/domain/edits';
import type { HistoryRide, LocalRide } from '@/domain/rides/history';
import { buildRide } from '@/domain/rides/ride';
import { getRideReference } from '@/domain/rides/ride-edits';
import { analyzeTrack } from '@/domain/rides/statistics';
import { encodeTrack } from '@/domain/rides/track-encoding';
import type { MemberServices } from '@/services/member-services';

import type { FinishedRide } from './recording-state';
import type { RideRecorder } from './ride-recorder';

/** Stores the track, then the ride, then its upload, so that each write finds what it refers to. */
export async function saveRide(
  services: MemberServices,
  { rideId, horseId, track }: FinishedRide,
  notes: string | null,
): Promise<void> {
  const { memberId } = services.account;
  const fields = { id: rideId, memberId, horseId, notes, syncState: 'local' } as const;
  const ride = buildRide(fields, track, analyzeTrack(track));
  await services.rides.tracks.writeLocalTrack(rideId, encodeTrack(track));
  await services.rides.localRides.putItem({ ...ride, refusal: null });
  await queueMissingUploads(services);
}

/** Removes a recording that outlived `saveRide`, because the app was killed in between. */
export async function releaseSavedRecording(
  { rides }: MemberServices,
  recorder: RideRecorder,
): Promise<void> {
  const state = recorder.store.getState();
  if (state.phase !== 'stopped') return;
  const reference = { rideId: state.recording.rideId, startedAt: state.track.startedAt };
  const isLocal = (await rides.localRides.getItem(reference.rideId)) !== undefined;
  if (isLocal || (await rides.tracks.hasCachedTrack(reference))) await recorder.discard();
}

/** Queues each local ride that is neither queued nor refused, in the order of their starts. */
export function queueMissingUploads({ rides, editQueue }: MemberServices): Promise<void> {
  return rides.serializeQueueing(async () => {
    const { items: pendingEdits } = await editQueue.pendingEdits.getState();
    const queuedIds = new Set(
      pendingEdits.flatMap(({ edit }) => (edit.kind === 'rideUpload' ? edit.rideId : [])),
    );
    const missingRides = (await rides.localRides.getState()).items
      .filter((ride) => ride.refusal === null && !queuedIds.has(ride.id))
      .sort((first, second) => first.startedAt - second.startedAt);
    for (const ride of missingRides) {
      await editQueue.enqueueEdit({ kind: 'rideUpload', ...getRideReference(ride) });
    }
  });
}

/** Queues a refused ride again, with `changes` applied. */
export async function retryRideUpload(
  services: MemberServices,
  rideId: string,
  changes: Partial<Pick<LocalRide, 'horseId'>> = {},
): Promise<void> {
  await dismissRideNotices(services, rideId);
  await services.rides.localRides.updateRide(rideId, { ...changes, refusal: null });
  await queueMissingUploads(services);
}

export async function queueRideNotes(
  { editQueue }: MemberServices,
  ride: HistoryRide,
  notes: string | null,
): Promise<void> {
  if (notes === ride.notes) return;
  const reference = getRideReference(ride);
  await editQueue.enqueueEdit({
    kind: 'rideNotes',
    ...reference,
    before: ride.notes,
    after: notes,
  });
}

export async function queueRideDeletion(
  services: MemberServices,
  ride: HistoryRide,
): Promise<void> {
  const { movingSeconds } = ride;
  await dismissRideNotices(services, ride.id);
  await services.editQueue.enqueueEdit({
    kind: 'rideDeletion',
    ...getRideReference(ride),
    movingSeconds,
  });
}

/** Keeps notices about notes, because they hold the member's text. */
async function dismissRideNotices({ editQueue }: MemberServices, rideId: string): Promise<void> {
  for (const { id, edit } of (await editQueue.notices.getState()).items) {
    const isObsolete = isRideEdit(edit) && edit.kind !== 'rideNotes' && edit.rideId === rideId;
    if (isObsolete) await editQueue.notices.removeItem(id);
  }
}
