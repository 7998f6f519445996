import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getAccountScopeName, type Account } from '@/domain/account';
import type { LocationFix } from '@/domain/location-fix';
import { createRecording } from '@/domain/rides/recording';
import { trimTrack } from '@/domain/rides/track';
import type { ScopedStorage } from '@/services/scoped-storage';
import type { Clock } from '@/types/adapters';
import type { LocationAdapter, ServiceNotice } from '@/types/ride-adapters';
import { logWarning } from '@/utils/logger';

import { RecordingRepository } from './recording-repository';
import type { RecordingSession } from './recording-session';
import {
  EMPTY_LIVE_RIDE,
  NO_STORAGE_PROBLEMS,
  type FinishedRide,
  type LiveRideState,
  type RecorderPhase,
  type RecorderState,
} from './recording-state';

const LOADING_STATE: RecorderState = { phase: 'loading', ...NO_STORAGE_PROBLEMS };

interface RideRecorderDependencies {
  /** The root scope. */
  storage: ScopedStorage;
  location: LocationAdapter;
  clock: Clock;
  createUuid(): string;
}

/**
 * Records one ride at a time. Commands and batches run in order, one at a time, and a command
 * that does not apply to the current phase does nothing, so a double tap is harmless.
 */
export class RideRecorder {
  readonly store = createStore<RecorderState>(() => LOADING_STATE);
  readonly liveStore = createStore<LiveRideState>(() => EMPTY_LIVE_RIDE);

  private readonly serialize = pLimit(1);
  private readonly repository: RecordingRepository;
  /** The account's scope name. `undefined` is not known yet, and `null` is signed out. */
  private signedInOwner: string | null | undefined;

  constructor(private readonly dependencies: RideRecorderDependencies) {
    this.repository = new RecordingRepository(dependencies.storage);
    dependencies.location.setFixHandler((fixes) => this.run(() => this.handleFixes(fixes)));
  }

  /** Call this once the session is known, and on each change. Signing out pauses the ride. */
  setAccount(account: Account | null): Promise<void> {
    const owner = account && getAccountScopeName(account);
    if (owner !== this.signedInOwner) {
      this.store.setState(LOADING_STATE, true);
      this.liveStore.setState(EMPTY_LIVE_RIDE, true);
    }
    this.signedInOwner = owner;
    return this.run(async () => {
      if (owner === this.repository.owner && this.session) return;
      if (this.getPhase() === 'recording') this.session?.pause(this.getNow());
      await this.repository.flushSession();
      await this.repository.loadSession(owner);
      await this.stopUnneededUpdates();
    });
  }

  /** Rejects, and stays idle, if the GPS does not start or the storage cannot be written. */
  start(horseId: string | null, serviceNotice: ServiceNotice): Promise<void> {
    return this.runInPhases(['idle'], async () => {
      const owner = this.repository.owner;
      if (!owner) throw new Error('RideRecorder.start needs a signed-in account.');
      const recording = createRecording(this.dependencies.createUuid(), horseId, this.getNow());
      await this.startUpdates(serviceNotice);
      await this.repository.createSession(owner, recording);
    });
  }

  pause(): Promise<void> {
    return this.runInPhases(['recording'], () => this.session?.pause(this.getNow()));
  }

  /** Starts a new segment, or stops a ride that is past a limit. Rejects as `start` does. */
  resume(serviceNotice: ServiceNotice): Promise<void> {
    return this.runInPhases(['paused', 'interrupted'], async () => {
      const nowMs = this.getNow();
      const limitReason = this.session?.getReachedLimit(nowMs);
      if (limitReason) return this.session?.stop(nowMs, limitReason);
      await this.startUpdates(serviceNotice);
      this.session?.resume(nowMs);
    });
  }

  /** Leads to the summary. A paused ride ends at its pause, an interrupted one at its last fix. */
  stop(): Promise<void> {
    return this.runInPhases(['recording', 'paused', 'interrupted'], () => {
      const reason = this.getPhase() === 'interrupted' ? 'interruption' : 'member';
      this.session?.stop(this.getNow(), reason);
    });
  }

  /** Defers the question whether the ride is still running; see `getLongRidePromptAt`. */
  acknowledgeLongRide(): Promise<void> {
    return this.runInPhases(['recording', 'paused', 'interrupted'], () =>
      this.session?.acknowledgeLongRide(this.getNow()),
    );
  }

  /**
   * Hands the stopped ride, up to `endedAt`, to `storeRide`, and removes the recording once that
   * has resolved. After a kill in between, the summary returns with the same `rideId`.
   */
  save(storeRide: (ride: FinishedRide) => Promise<void>, endedAt = Infinity): Promise<void> {
    return this.run(async () => {
      const state = this.session?.getState();
      if (state?.phase !== 'stopped') return;
      const { rideId, horseId } = state.recording;
      await storeRide({ rideId, horseId, track: trimTrack(state.track, endedAt) });
      await this.repository.removeSession();
    });
  }

  discard(): Promise<void> {
    return this.runInPhases(['recording', 'paused', 'interrupted', 'stopped'], () =>
      this.repository.removeSession(),
    );
  }

  /** Retries the write that `hasStorageError` reports. */
  retryStorage(): Promise<void> {
    return this.run(() => this.repository.flushSession());
  }

  /** Removes what `hasUnreadableData` reports, once the member has agreed. Applies when idle. */
  discardUnreadableData(): Promise<void> {
    return this.runInPhases(['idle'], async () => {
      const { owner } = this.repository;
      if (owner) await this.repository.removeRecordings(owner);
    });
  }

  /** Removes the recordings of a deleted account, unreadable ones included. */
  removeAccountData(account: Account): Promise<void> {
    return this.run(async () => {
      await this.repository.removeRecordings(getAccountScopeName(account));
      await this.stopUnneededUpdates();
    });
  }

  private get session(): RecordingSession | null {
    return this.repository.session;
  }

  private run(task: () => Promise<void>): Promise<void> {
    return this.serialize(() => task().finally(() => this.publishState()));
  }

  private runInPhases(
    phases: RecorderPhase['phase'][],
    command: () => Promise<void> | void,
  ): Promise<void> {
    return this.run(async () => {
      if (!phases.includes(this.getPhase())) return;
      try {
        await command();
      } finally {
        await this.repository.flushSession();
        await this.stopUnneededUpdates();
      }
    });
  }

  private async handleFixes(fixes: LocationFix[]): Promise<void> {
    const { repository } = this;
    if (repository.owner === undefined)
      await repository.loadSession(await repository.readGpsOwner());
    this.session?.addFixes(fixes, this.getNow());
    await repository.flushSession();
    await this.stopUnneededUpdates();
  }

  private async startUpdates(serviceNotice: ServiceNotice): Promise<void> {
    await this.repository.writeGpsOwner();
    await this.dependencies.location.startUpdates(serviceNotice);
  }

  /** If this fails, the next batch leads here again. */
  private async stopUnneededUpdates(): Promise<void> {
    if (this.session?.needsUpdates(this.getNow())) return;
    await this.dependencies.location
      .stopUpdates()
      .catch((error: unknown) => logWarning('Could not stop the location updates.', error));
  }

  private publishState(): void {
    if (this.signedInOwner === undefined || this.signedInOwner !== this.repository.owner) return;
    const state: RecorderState = {
      ...(this.session?.getState() ?? { phase: 'idle' }),
      ...this.repository.problems,
    };
    this.liveStore.setState(this.session?.getLiveState() ?? EMPTY_LIVE_RIDE, true);
    if (!shallow(state, this.store.getState())) this.store.setState(state, true);
  }

  private getPhase(): RecorderPhase['phase'] {
    return this.session?.getState().phase ?? 'idle';
  }

  private getNow(): number {
    return this.dependencies.clock.getNow();
  }
}
