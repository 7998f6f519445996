import { createStoreFileAdapter, type FetchFile } from '@/dev/documents/file-adapter';
import type { FileAdapter } from '@/types/document-adapters';

export interface InMemoryFiles extends FileAdapter {
  contents: Map<string, Uint8Array>;
  /** The start of every URI. iOS changes it when the app is updated or restored. */
  directoryUri: string;
  /** Answers downloads; the default is the real `fetch`. */
  fetchFile: FetchFile;
}

export function createInMemoryFiles(): InMemoryFiles {
  const contents = new Map<string, Uint8Array>();
  const files: InMemoryFiles = {
    contents,
    directoryUri: 'file:///documents/',
    fetchFile: (url, options) => fetch(url, options),
    ...createStoreFileAdapter(
      {
        get: async (fileName) => contents.get(fileName),
        set: async (fileName, bytes) => void contents.set(fileName, bytes),
        delete: async (fileName) => void contents.delete(fileName),
        getKeys: async () => [...contents.keys()],
        getUri: (fileName) => files.directoryUri + fileName,
      },
      (url, options) => files.fetchFile(url, options),
    ),
  };
  return files;
}
