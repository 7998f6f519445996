import type { DownloadOptions, FileAdapter } from '@/types/document-adapters';

export interface ByteStore {
  get(fileName: string): Promise<Uint8Array | undefined>;
  set(fileName: string, bytes: Uint8Array): Promise<void>;
  delete(fileName: string): Promise<void>;
  getKeys(): Promise<string[]>;
  getUri(fileName: string): string;
}

export type FetchFile = (url: string, options: { signal: AbortSignal }) => Promise<Response>;

/** Stands in for the phone's file system. Like Android, it leaves a partial file after a failure. */
export function createStoreFileAdapter(store: ByteStore, fetchFile: FetchFile): FileAdapter {
  async function readFile(fileName: string): Promise<Uint8Array> {
    const bytes = await store.get(fileName);
    if (!bytes) throw new Error(`The file ${fileName} does not exist.`);
    return bytes;
  }

  async function download(url: string, fileName: string, options: DownloadOptions): Promise<void> {
    const response = await fetchFile(url, { signal: options.signal });
    if (!response.ok || !response.body) throw new Error(`${url} gave HTTP ${response.status}.`);
    const totalBytes = Number(response.headers.get('content-length')) || null;
    const parts: Uint8Array<ArrayBuffer>[] = [];
    let receivedBytes = 0;
    await store.set(fileName, new Uint8Array());
    const reader = response.body.getReader();
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      parts.push(result.value);
      receivedBytes += result.value.length;
      options.onProgress(receivedBytes, totalBytes);
      if (options.signal.aborted) throw new Error(`The download of ${url} was aborted.`);
    }
    await store.set(fileName, concatenateBytes(parts, receivedBytes));
  }

  return {
    download,
    listFileNames: () => store.getKeys(),
    getSizeBytes: async (fileName) => (await store.get(fileName))?.length ?? null,
    readBytes: async (fileName, offset, length) =>
      (await readFile(fileName)).slice(offset, offset + length),
    readText: async (fileName) => new TextDecoder().decode(await readFile(fileName)),
    writeText: (fileName, text) => store.set(fileName, new TextEncoder().encode(text)),
    move: async (sourceName, targetName) => {
      if (await store.get(targetName)) throw new Error(`The file ${targetName} exists.`);
      await store.set(targetName, await readFile(sourceName));
      await store.delete(sourceName);
    },
    remove: (fileName) => store.delete(fileName),
    getUri: (fileName) => store.getUri(fileName),
  };
}

function concatenateBytes(parts: Uint8Array[], totalBytes: number): Uint8Array {
  const bytes = new Uint8Array(totalBytes);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
