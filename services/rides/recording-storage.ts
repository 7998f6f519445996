import { z } from 'zod';

import type { LocationFix } from '@/domain/location-fix';
import { recordingSchema, type Recording } from '@/domain/rides/recording';
import { decodeFixes, encodeFixes } from '@/domain/rides/track-encoding';
import type { ScopedStorage } from '@/services/scoped-storage';
import { logWarning } from '@/utils/logger';

const HEADER_NAME = 'header';
const CHUNK_NAME = 'fixes-';

/** Each batch rewrites only the last chunk, so the bytes written for a fix never grow. */
const MAX_CHUNK_FIX_COUNT = 32;

const chunkSchema = z.string().transform((text) => decodeFixes(text));

export interface StoredRecording {
  recording: Recording;
  fixes: LocationFix[];
  writer: RecordingWriter;
}

/** Writes one recording. What a failed `flush` has not written stays queued for the next one. */
export class RecordingWriter {
  private queuedHeader: Recording | null = null;
  /** The fixes of the last chunk, and then those that no chunk holds yet. */
  private tailFixes: LocationFix[] = [];
  private writtenTailCount = 0;

  /** `ownedKeys` are the readable keys of an earlier process, in the account's scope. */
  constructor(
    private readonly storage: ScopedStorage,
    private readonly rideId: string,
    private readonly ownedKeys = new Set([`${rideId}/${HEADER_NAME}`]),
    private chunkIndex = 0,
  ) {}

  queueHeader(recording: Recording): void {
    this.queuedHeader = recording;
  }

  queueFixes(fixes: readonly LocationFix[]): void {
    for (const fix of fixes) this.tailFixes.push(fix);
  }

  async flush(): Promise<void> {
    if (this.queuedHeader) {
      await this.storage.writeValue(`${this.rideId}/${HEADER_NAME}`, this.queuedHeader);
      this.queuedHeader = null;
    }
    while (this.writtenTailCount < this.tailFixes.length) await this.writeTailChunk();
  }

  /** The header is the first key, so an interrupted removal never leaves a shortened ride. */
  remove(): Promise<void> {
    return this.storage.removeValues([...this.ownedKeys]);
  }

  private async writeTailChunk(): Promise<void> {
    const key = `${this.rideId}/${CHUNK_NAME}${this.chunkIndex}`;
    const fixes = this.tailFixes.slice(0, MAX_CHUNK_FIX_COUNT);
    await this.storage.writeValue(key, encodeFixes(fixes));
    this.ownedKeys.add(key);
    this.writtenTailCount = fixes.length;
    if (fixes.length < MAX_CHUNK_FIX_COUNT) return;
    this.tailFixes.splice(0, MAX_CHUNK_FIX_COUNT);
    this.writtenTailCount = 0;
    this.chunkIndex++;
  }
}

/**
 * Reads the latest unsaved recording in `storage`. A value that cannot be read is skipped and
 * reported. No writer uses its key, because keys hold the ride id and an unused chunk index.
 */
export async function readRecording(
  storage: ScopedStorage,
): Promise<{ stored: StoredRecording | null; hasUnreadableData: boolean }> {
  let hasUnreadableData = false;
  function reportUnreadable(error: unknown): null {
    logWarning('Could not read part of a stored recording.', error);
    hasUnreadableData = true;
    return null;
  }

  const keys = (await storage.listKeys().catch(reportUnreadable)) ?? [];
  const headers = await Promise.all(
    keys
      .filter((key) => key.endsWith(`/${HEADER_NAME}`))
      .map((key) => storage.readValue(key, recordingSchema).catch(reportUnreadable)),
  );
  const [recording] = headers
    .flatMap((header) => header ?? [])
    .sort((first, second) => second.startedAt - first.startedAt);
  if (!recording) return { stored: null, hasUnreadableData };

  const chunkPrefix = `${recording.rideId}/${CHUNK_NAME}`;
  const chunkKeys = keys.filter((key) => key.startsWith(chunkPrefix));
  const chunks = await Promise.all(
    chunkKeys.map((key) => storage.readValue(key, chunkSchema).catch(reportUnreadable)),
  );
  const readableKeys = chunkKeys.filter((_, index) => chunks[index]);
  const lastChunkIndex = chunkKeys.reduce(
    (maxIndex, key) => Math.max(maxIndex, Number(key.slice(chunkPrefix.length))),
    -1,
  );
  const ownedKeys = new Set([`${recording.rideId}/${HEADER_NAME}`, ...readableKeys]);
  const writer = new RecordingWriter(storage, recording.rideId, ownedKeys, lastChunkIndex + 1);
  const fixes = chunks.flatMap((chunk) => chunk ?? []);
  return { stored: { recording, fixes, writer }, hasUnreadableData };
}
