import type { Ref } from 'react';

export interface DownloadOptions {
  signal: AbortSignal;
  /** `totalBytes` is `null` if the server does not report it. */
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

/** Files in one private directory, addressed by name because its path can change. */
export interface FileAdapter {
  /** Rejects on a non-2xx status or an abort, and can leave a partial file. */
  download(url: string, fileName: string, options: DownloadOptions): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Returns `null` if the file does not exist. */
  getSizeBytes(fileName: string): Promise<number | null>;
  readBytes(fileName: string, offset: number, length: number): Promise<Uint8Array>;
  readText(fileName: string): Promise<string>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Rejects if `targetName` exists. */
  move(sourceName: string, targetName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(fileName: string): Promise<void>;
  getUri(fileName: string): string;
}

export interface PdfViewHandle {
  goToPage(pageNumber: number): void;
}

/** The view fills its parent. Page numbers start at 1. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  uri: string;
  initialPageNumber: number;
  onLoad(pageCount: number): void;
  onPageChange(pageNumber: number): void;
  onError(error: unknown): void;
}
