import { setTimeout as delay } from 'node:timers/promises';

import { SECOND_MS } from '@/domain/dates';
import { MAX_DOCUMENT_BYTES } from '@/domain/documents/document';

import { IndexingError } from './indexing-error';

const ATTEMPT_TIMEOUT_MS = 90 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = SECOND_MS;

/** Downloads the file, and retries network and server faults. Rejects with an `IndexingError`. */
export async function fetchPdf(fileUrl: string): Promise<Uint8Array> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await fetchWithinLimit(fileUrl);
    } catch (error) {
      if (error instanceof IndexingError) throw error;
      if (attemptNumber === MAX_ATTEMPT_COUNT) {
        throw new IndexingError('download-failed', String(error));
      }
      await delay(attemptNumber * RETRY_DELAY_MS);
    }
  }
}

async function fetchWithinLimit(fileUrl: string): Promise<Uint8Array> {
  const response = await fetch(fileUrl, { signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS) });
  const reader = response.body?.getReader();
  try {
    const statusMessage = `fileUrl answered with HTTP ${response.status}.`;
    if (response.status >= 500) throw new Error(statusMessage);
    if (!response.ok || !reader) throw new IndexingError('download-failed', statusMessage);
    assertWithinSizeLimit(Number(response.headers.get('content-length')));

    const parts: Uint8Array[] = [];
    let receivedBytes = 0;
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      receivedBytes += result.value.length;
      assertWithinSizeLimit(receivedBytes);
      parts.push(result.value);
    }
    return Buffer.concat(parts);
  } finally {
    await reader?.cancel();
  }
}

function assertWithinSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new IndexingError('too-large', `The file exceeds ${MAX_DOCUMENT_BYTES} bytes.`);
  }
}
