import { SECOND_MS } from '@/domain/dates';
import { MAX_DOCUMENT_BYTES } from '@/domain/documents/document';
import { isCompletePdf, PDF_PROBE_BYTES } from '@/domain/documents/pdf-completeness';
import type { DownloadOptions, FileAdapter } from '@/types/document-adapters';

export const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

export type DownloadFailure = 'network' | 'invalid-file' | 'too-large' | 'storage';

export class DownloadError extends Error {
  override readonly name = 'DownloadError';

  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
  }
}

/**
 * Downloads `url` to a temporary file, and moves it to `fileName` once it is verified as a complete
 * PDF. Returns its size in bytes. No file remains after a rejection.
 */
export async function downloadPdf(
  files: FileAdapter,
  url: string,
  fileName: string,
  options: DownloadOptions,
): Promise<number> {
  const temporaryName = `${fileName}.part`;
  try {
    const reportedBytes = await transferFile(files, url, temporaryName, options);
    const sizeBytes = (await files.getSizeBytes(temporaryName)) ?? 0;
    if (sizeBytes > MAX_DOCUMENT_BYTES) throw createTooLargeError(sizeBytes);
    if (sizeBytes < reportedBytes || !(await isCompleteFile(files, temporaryName, sizeBytes))) {
      throw new DownloadError('invalid-file', `${url} did not deliver a complete PDF.`);
    }
    await files.move(temporaryName, fileName);
    return sizeBytes;
  } finally {
    await files.remove(temporaryName);
  }
}

export function createTooLargeError(sizeBytes: number): DownloadError {
  return new DownloadError('too-large', `${sizeBytes} bytes exceed ${MAX_DOCUMENT_BYTES} bytes.`);
}

/** Returns the length that the server reported, or 0. Aborts a stalled or oversized transfer. */
async function transferFile(
  files: FileAdapter,
  url: string,
  fileName: string,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  signal.addEventListener('abort', abortTransfer);
  if (signal.aborted) abortTransfer();
  let idleTimer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
  let reportedBytes = 0;
  let knownBytes = 0;

  try {
    await files.download(url, fileName, {
      signal: controller.signal,
      onProgress(receivedBytes, totalBytes) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
        reportedBytes = totalBytes ?? 0;
        knownBytes = Math.max(receivedBytes, reportedBytes);
        if (knownBytes > MAX_DOCUMENT_BYTES) abortTransfer();
        else onProgress(receivedBytes, totalBytes);
      },
    });
    return reportedBytes;
  } catch (error) {
    if (knownBytes > MAX_DOCUMENT_BYTES) throw createTooLargeError(knownBytes);
    // The native download reports a full disk only in its message.
    const isDiskFull = /ENOSPC|no space left|enough space/i.test(String(error));
    throw new DownloadError(isDiskFull ? 'storage' : 'network', String(error));
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

async function isCompleteFile(
  files: FileAdapter,
  fileName: string,
  sizeBytes: number,
): Promise<boolean> {
  if (sizeBytes === 0) return false;
  const length = Math.min(PDF_PROBE_BYTES, sizeBytes);
  return isCompletePdf(
    await files.readBytes(fileName, 0, length),
    await files.readBytes(fileName, sizeBytes - length, length),
  );
}
