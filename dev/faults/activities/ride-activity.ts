import { adminFirestore } from '@/dev/emulator-admin';
import type { AppProcess } from '@/dev/faults/app-process';
import { PathBuilder } from '@/dev/rides/path-builder';
import { SERVICE_NOTICE } from '@/dev/testing/recorder-harness';
import { SECOND_MS } from '@/domain/dates';
import { isRideEdit } from '@/domain/edits';
import { getBonusMonth } from '@/domain/rides/bonus-year';
import { mergeHistory, type HistoryRide } from '@/domain/rides/history';
import { getTrackPath } from '@/domain/rides/ride';
import { encodeTrack, type EncodedTrack } from '@/domain/rides/track-encoding';
import { getMonthRidesResource } from '@/services/rides/ride-resources';
import {
  queueMissingUploads,
  queueRideDeletion,
  queueRideNotes,
  releaseSavedRecording,
  saveRide,
} from '@/services/rides/saved-rides';

import { ExpectedState, type Action, type Activity } from './activity';

/** More fixes than one stored chunk holds. */
const BATCH_SECONDS = 200;
const FIX_INTERVAL_MS = 5 * SECOND_MS;

interface RideState {
  hasRecording: boolean;
  /** Oldest first. */
  rides: { id: string; notes: string | null }[];
}

async function readHistory({ member, phone }: AppProcess): Promise<HistoryRide[]> {
  const resource = getMonthRidesResource(member, getBonusMonth(phone.nowMs));
  const { items: localRides } = await member.rides.localRides.getState();
  const { items: pendingEdits } = await member.editQueue.pendingEdits.getState();
  const edits = pendingEdits.map(({ edit }) => edit).filter(isRideEdit);
  return mergeHistory((await member.cache.getCachedData(resource)) ?? [], localRides, edits);
}

/** Records and saves rides, edits their notes, and deletes them. */
export class RideActivity implements Activity {
  private readonly expected = new ExpectedState<RideState>({ hasRecording: false, rides: [] });
  /** The current recording's fixes whose batch the app has acknowledged. */
  private confirmedFixTimesMs: number[] = [];
  private readonly summaryTracks = new Map<string, EncodedTrack>();

  async restore({ member, services }: AppProcess): Promise<void> {
    await services.recorder.setAccount(member.account);
    await releaseSavedRecording(member, services.recorder);
    await queueMissingUploads(member);
  }

  async listActions(app: AppProcess): Promise<Action[]> {
    const { recorder } = app.services;
    const stop = { name: 'stop the ride', perform: () => recorder.stop() };
    const move = { name: 'ride on', perform: () => this.deliverBatch(app) };
    switch (recorder.store.getState().phase) {
      case 'idle': {
        const start = { name: 'start a ride', perform: () => this.startRide(app) };
        const [ride] = await readHistory(app);
        if (!ride) return [start];
        return [
          start,
          { name: 'edit the ride notes', perform: () => this.editNotes(app, ride) },
          { name: 'delete the ride', perform: () => this.deleteRide(app, ride) },
        ];
      }
      case 'recording':
        return [move, move, stop, stop, { name: 'pause', perform: () => recorder.pause() }];
      case 'stopped':
        return [{ name: 'save the ride', perform: () => this.saveRecording(app) }];
      default:
        return [stop, { name: 'resume', perform: () => recorder.resume(SERVICE_NOTICE) }];
    }
  }

  async verifyPhone(app: AppProcess): Promise<void> {
    const { phase, hasUnreadableData } = app.services.recorder.store.getState();
    const rides = (await readHistory(app)).reverse().map(({ id, notes }) => ({ id, notes }));
    expect(hasUnreadableData).toBe(false);
    this.expected.verifyState({ hasRecording: phase !== 'idle', rides });
  }

  async finish(app: AppProcess): Promise<void> {
    await app.services.recorder.stop();
    await this.saveRecording(app);
  }

  async verifyServer({ member }: AppProcess): Promise<void> {
    const { docs } = await adminFirestore
      .collection('rides')
      .where('memberId', '==', member.account.memberId)
      .orderBy('startedAt')
      .get();
    const rides = docs.map((ride) => ({ id: ride.id, notes: ride.get('notes') }));
    expect(rides).toEqual(this.expected.confirmed.rides);
    for (const { id } of rides) {
      const track = await adminFirestore.doc(getTrackPath(id)).get();
      expect(track.data()).toEqual(this.summaryTracks.get(id));
    }
    expect((await member.rides.localRides.getState()).items).toEqual([]);
  }

  private startRide({ services }: AppProcess): Promise<void> {
    this.confirmedFixTimesMs = [];
    return this.expected.applyChange({ ...this.expected.confirmed, hasRecording: true }, () =>
      services.recorder.start(null, SERVICE_NOTICE),
    );
  }

  private async deliverBatch({ phone, location }: AppProcess): Promise<void> {
    const startMs = phone.nowMs + FIX_INTERVAL_MS;
    const { fixes } = new PathBuilder({ startMs }).move(BATCH_SECONDS, 2);
    phone.nowMs = startMs + BATCH_SECONDS * SECOND_MS;
    await location.deliverFixes(fixes);
    this.confirmedFixTimesMs.push(...fixes.map(({ timestampMs }) => timestampMs));
  }

  private async saveRecording({ member, services: { recorder } }: AppProcess): Promise<void> {
    const state = recorder.store.getState();
    if (state.phase !== 'stopped') return;
    const sampleTimesMs = state.track.segments.flat().map(({ timestampMs }) => timestampMs);
    expect(sampleTimesMs.filter((timeMs) => this.confirmedFixTimesMs.includes(timeMs))).toEqual(
      this.confirmedFixTimesMs,
    );

    const ride = { id: state.recording.rideId, notes: 'Saved' };
    this.summaryTracks.set(ride.id, encodeTrack(state.track));
    const rides = [...this.expected.confirmed.rides, ride];
    await this.expected.applyChange({ hasRecording: false, rides }, () =>
      recorder.save((finished) => saveRide(member, finished, ride.notes)),
    );
  }

  private editNotes({ member, phone }: AppProcess, ride: HistoryRide): Promise<void> {
    const notes = `Edited at ${phone.nowMs}`;
    const rides = this.expected.confirmed.rides.map((other) =>
      other.id === ride.id ? { ...other, notes } : other,
    );
    return this.expected.applyChange({ hasRecording: false, rides }, () =>
      queueRideNotes(member, ride, notes),
    );
  }

  private deleteRide({ member }: AppProcess, ride: HistoryRide): Promise<void> {
    const rides = this.expected.confirmed.rides.filter(({ id }) => id !== ride.id);
    return this.expected.applyChange({ hasRecording: false, rides }, () =>
      queueRideDeletion(member, ride),
    );
  }
}
