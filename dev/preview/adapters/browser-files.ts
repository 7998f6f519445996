import { createStore, del, get, keys, set } from 'idb-keyval';

import { createStoreFileAdapter } from '@/dev/documents/file-adapter';
import type { FileAdapter } from '@/types/document-adapters';

import { fetchWithSimulatedFault } from './simulated-downloads';

const URI_PREFIX = 'indexeddb:';
const fileStore = createStore('concho-files', 'files');

export async function readFileAtUri(uri: string): Promise<Uint8Array> {
  const bytes = await get<Uint8Array>(uri.slice(URI_PREFIX.length), fileStore);
  if (!bytes) throw new Error(`No file exists at ${uri}.`);
  return bytes;
}

export function createBrowserFiles(): FileAdapter {
  return createStoreFileAdapter(
    {
      get: (fileName) => get<Uint8Array>(fileName, fileStore),
      set: (fileName, bytes) => set(fileName, bytes, fileStore),
      delete: (fileName) => del(fileName, fileStore),
      getKeys: () => keys<string>(fileStore),
      getUri: (fileName) => URI_PREFIX + fileName,
    },
    fetchWithSimulatedFault,
  );
}
