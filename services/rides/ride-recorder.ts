import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { getAccountScopeName, type Account } from '@/domain/account';
import type { LocationFix } from '@/domain/location-fix';
import { createRecording } from '@/domain/rides/recording';
import { trimTrack } from '@/domain/rides/track';
import type { ScopedStorage } from '@/services/scoped-storage';
import type { Clock } from '@/types/adapters';
import type { LocationAdapter } from '@/types/ride-adapters';
import { logWarning } from '@/utils/logger';

import { RecordingSession } from './recording-session';
import {
  EMPTY_LIVE_RIDE,
  type FinishedRide,
  type LiveRideState,
  type RecorderPhase,
  type RecorderState,
} from './recording-state';
import { readRecording, RecordingWriter } from './recording-storage';

/** Holds the scope name of the account that started the GPS, for a process with no view. */
const OWNER_KEY = 'recordingOwner';

const NO_PROBLEMS = { hasStorageError: false, hasUnreadableData: false };

type ServiceNotice = Parameters<LocationAdapter['startUpdates']>[0];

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
  readonly store = createStore<RecorderState>(() => ({ phase: 'loading', ...NO_PROBLEMS }));
  readonly liveStore = createStore<LiveRideState>(() => EMPTY_LIVE_RIDE);

  private readonly serialize = pLimit(1);
  /** Owners are account scope names. `undefined` is not known yet, and `null` is signed out. */
  private signedInOwner: string | null | undefined;
  private loadedOwner: string | null | undefined;
  private session: RecordingSession | null = null;
  private problems = NO_PROBLEMS;

  constructor(private readonly dependencies: RideRecorderDependencies) {
    dependencies.location.setFixHandler((fixes) => this.run(() => this.handleFixes(fixes)));
  }

  /** Call this once the session is known, and on each change. Signing out pauses the ride. */
  setAccount(account: Account | null): Promise<void> {
    const owner = account && getAccountScopeName(account);
    if (owner !== this.signedInOwner) {
      this.store.setState({ phase: 'loading', ...NO_PROBLEMS }, true);
      this.liveStore.setState(EMPTY_LIVE_RIDE, true);
    }
    this.signedInOwner = owner;
    return this.run(async () => {
      if (owner === this.loadedOwner && this.session) return;
      if (this.getPhase() === 'recording') this.session?.pause(this.getNow());
      await this.flushSession();
      await this.loadSession(owner);
      await this.stopUnneededUpdates();
    });
  }

  /** Rejects, and stays idle, if the GPS does not start or the storage cannot be written. */
  start(horseId: string | null, serviceNotice: ServiceNotice): Promise<void> {
    return this.runInPhases(['idle'], async () => {
      const owner = this.loadedOwner;
      if (!owner) throw new Error('RideRecorder.start needs a signed-in account.');
      const recording = createRecording(this.dependencies.createUuid(), horseId, this.getNow());
      const writer = new RecordingWriter(this.getStorage(owner), recording.rideId);
      await this.startUpdates(serviceNotice);
      writer.queueHeader(recording);
      await writer.flush();
      this.session = new RecordingSession({ recording, fixes: [], writer }, false);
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
      await this.removeSession();
    });
  }

  discard(): Promise<void> {
    return this.runInPhases(['recording', 'paused', 'interrupted', 'stopped'], () =>
      this.removeSession(),
    );
  }

  /** Retries the write that `hasStorageError` reports. */
  retryStorage(): Promise<void> {
    return this.run(() => this.flushSession());
  }

  /** Removes what `hasUnreadableData` reports, once the member has agreed. Applies when idle. */
  discardUnreadableData(): Promise<void> {
    return this.runInPhases(['idle'], async () => {
      if (this.loadedOwner) await this.getStorage(this.loadedOwner).removeAll();
      this.problems = NO_PROBLEMS;
    });
  }

  /** Removes the recordings of a deleted account, unreadable ones included. */
  removeAccountData(account: Account): Promise<void> {
    const owner = getAccountScopeName(account);
    return this.run(async () => {
      if (owner === this.loadedOwner) {
        this.session = null;
        this.problems = NO_PROBLEMS;
        await this.stopUnneededUpdates();
      }
      await this.getStorage(owner).removeAll();
      if ((await this.readOwner()) === owner) {
        await this.dependencies.storage.removeValues([OWNER_KEY]);
      }
    });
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
        await this.flushSession();
        await this.stopUnneededUpdates();
      }
    });
  }

  private async handleFixes(fixes: LocationFix[]): Promise<void> {
    if (this.loadedOwner === undefined) await this.loadSession(await this.readOwner());
    this.session?.addFixes(fixes, this.getNow());
    await this.flushSession();
    await this.stopUnneededUpdates();
  }

  private async loadSession(owner: string | null): Promise<void> {
    const result = owner === null ? null : await readRecording(this.getStorage(owner));
    this.loadedOwner = owner;
    this.session = result?.stored ? new RecordingSession(result.stored, true) : null;
    this.problems = { ...NO_PROBLEMS, hasUnreadableData: result?.hasUnreadableData ?? false };
  }

  private async flushSession(): Promise<void> {
    let hasStorageError = false;
    try {
      await this.session?.writer.flush();
    } catch (error) {
      if (!this.problems.hasStorageError) logWarning('Could not store the recording.', error);
      hasStorageError = true;
    }
    this.problems = { ...this.problems, hasStorageError };
  }

  /** Reloads afterwards, because a recording that was unreadable earlier may be readable now. */
  private async removeSession(): Promise<void> {
    await this.session?.writer.remove();
    await this.loadSession(this.loadedOwner ?? null);
  }

  private async startUpdates(serviceNotice: ServiceNotice): Promise<void> {
    await this.dependencies.storage.writeValue(OWNER_KEY, this.loadedOwner);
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
    if (this.signedInOwner === undefined || this.signedInOwner !== this.loadedOwner) return;
    const state: RecorderState = {
      ...(this.session?.getState() ?? { phase: 'idle' }),
      ...this.problems,
    };
    this.liveStore.setState(this.session?.getLiveState() ?? EMPTY_LIVE_RIDE, true);
    if (!shallow(state, this.store.getState())) this.store.setState(state, true);
  }

  private readOwner(): Promise<string | null> {
    return this.dependencies.storage.readValue(OWNER_KEY, z.string());
  }

  private getStorage(owner: string): ScopedStorage {
    return this.dependencies.storage.createScope(owner).createScope('recordings');
  }

  private getPhase(): RecorderPhase['phase'] {
    return this.session?.getState().phase ?? 'idle';
  }

  private getNow(): number {
    return this.dependencies.clock.getNow();
  }
}
