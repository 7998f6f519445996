import { PATH_START_MS } from '@/dev/rides/path-builder';
import type { Account } from '@/domain/account';
import type { LocationFix } from '@/domain/location-fix';
import { analyzeTrack, type RideTotals } from '@/domain/rides/statistics';
import type { Track } from '@/domain/rides/track';
import { RideRecorder } from '@/services/rides/ride-recorder';
import { ScopedStorage } from '@/services/scoped-storage';

import { createFakeLocationAdapter } from './fake-location-adapter';
import { createInMemoryStorage } from './in-memory-storage';

export const ACCOUNT: Account = { uid: 'uid-a', memberId: 'member-a' };
export const SERVICE_NOTICE = { title: 'Ride in progress', body: 'Recording your route' };

/** A phone whose storage, GPS task and clock outlive the recorder's process. */
export class RecorderHarness {
  readonly storage = createInMemoryStorage();
  readonly location = createFakeLocationAdapter();
  nowMs = PATH_START_MS;
  private rideCount = 0;
  recorder = this.createRecorder();

  /** Returns a harness that is signed in and has started a ride at `PATH_START_MS`. */
  static async startRide(): Promise<RecorderHarness> {
    const harness = new RecorderHarness();
    await harness.recorder.setAccount(ACCOUNT);
    await harness.recorder.start('horse-1', SERVICE_NOTICE);
    return harness;
  }

  /** Kills the process. The next one has no view mounted. */
  restartHeadless(): void {
    this.recorder = this.createRecorder();
  }

  async relaunch(account: Account | null = ACCOUNT): Promise<void> {
    this.restartHeadless();
    await this.recorder.setAccount(account);
  }

  /** Advances the clock to the latest of `fixes`, and delivers them as one batch. */
  deliver(fixes: LocationFix[]): Promise<void> {
    this.nowMs = fixes.reduce((nowMs, fix) => Math.max(nowMs, fix.timestampMs), this.nowMs);
    return this.location.deliverFixes(fixes);
  }

  getPhase(): string {
    return this.recorder.store.getState().phase;
  }

  getStoppedTrack(): Track {
    const state = this.recorder.store.getState();
    if (state.phase !== 'stopped') throw new Error(`The phase is ${state.phase}, not stopped.`);
    return state.track;
  }

  async stopAndGetTotals(): Promise<RideTotals> {
    await this.recorder.stop();
    return analyzeTrack(this.getStoppedTrack()).totals;
  }

  getRecordingKeys(): string[] {
    return [...this.storage.values.keys()].filter((key) => key.includes('/recordings/'));
  }

  private createRecorder(): RideRecorder {
    return new RideRecorder({
      storage: new ScopedStorage(this.storage),
      location: this.location,
      clock: { getNow: () => this.nowMs },
      createUuid: () => `ride-${++this.rideCount}`,
    });
  }
}
