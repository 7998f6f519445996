import { z } from 'zod';

import type { Recording } from '@/domain/rides/recording';
import type { ScopedStorage } from '@/services/scoped-storage';
import { logWarning } from '@/utils/logger';

import { RecordingSession } from './recording-session';
import { NO_STORAGE_PROBLEMS } from './recording-state';
import { readRecording, RecordingWriter } from './recording-storage';

/** Holds the scope name of the account that started the GPS, for a process with no view. */
const OWNER_KEY = 'recordingOwner';

/**
 * Loads, writes and removes the unsaved recording of one owner at a time. An owner is an account's
 * scope name. The caller runs one operation at a time.
 */
export class RecordingRepository {
  /** `undefined` before the first load, and `null` while signed out. */
  owner: string | null | undefined;
  session: RecordingSession | null = null;
  problems = NO_STORAGE_PROBLEMS;

  /** `storage` is the root scope. */
  constructor(private readonly storage: ScopedStorage) {}

  async loadSession(owner: string | null): Promise<void> {
    const result = owner === null ? null : await readRecording(this.getOwnerStorage(owner));
    this.owner = owner;
    this.session = result?.stored ? new RecordingSession(result.stored, true) : null;
    this.problems = { ...NO_STORAGE_PROBLEMS, hasUnreadableData: !!result?.hasUnreadableData };
  }

  /** Rejects, and leaves no session, if `recording` cannot be written. */
  async createSession(owner: string, recording: Recording): Promise<void> {
    const writer = new RecordingWriter(this.getOwnerStorage(owner), recording.rideId);
    writer.queueHeader(recording);
    await writer.flush();
    this.session = new RecordingSession({ recording, fixes: [], writer }, false);
  }

  /** Never rejects: a failure sets `hasStorageError`, and the next call retries. */
  async flushSession(): Promise<void> {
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
  async removeSession(): Promise<void> {
    await this.session?.writer.remove();
    await this.loadSession(this.owner ?? null);
  }

  /** Removes every recording of `owner`, unreadable ones included. */
  async removeRecordings(owner: string): Promise<void> {
    await this.getOwnerStorage(owner).removeAll();
    if (owner === this.owner) {
      this.session = null;
      this.problems = NO_STORAGE_PROBLEMS;
    }
    if ((await this.readGpsOwner()) === owner) await this.storage.removeValues([OWNER_KEY]);
  }

  readGpsOwner(): Promise<string | null> {
    return this.storage.readValue(OWNER_KEY, z.string());
  }

  /** Marks the loaded owner as the one that the next fixes belong to. */
  writeGpsOwner(): Promise<void> {
    return this.storage.writeValue(OWNER_KEY, this.owner);
  }

  private getOwnerStorage(owner: string): ScopedStorage {
    return this.storage.createScope(owner).createScope('recordings');
  }
}
