import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileAdapter } from '@/types/document-adapters';

const DIRECTORY_NAME = 'documents';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** Returns the directory, after creating it if it does not exist. */
function ensureDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFiles: FileAdapter = {
  async download(url, fileName, { signal, onProgress }) {
    ensureDirectory();
    await File.downloadFileAsync(url, getFile(fileName), {
      signal,
      // Overwrites the partial file that an interrupted download leaves on Android.
      idempotent: true,
      // The library reports an unknown length as -1.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(bytesWritten, totalBytes > 0 ? totalBytes : null),
    });
  },

  async listFileNames() {
    const entries = ensureDirectory().list();
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  async getSizeBytes(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.size : null;
  },

  async readBytes(fileName, offset, length) {
    // The default mode is read-write, which creates a missing file on Android.
    const handle = getFile(fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  readText: (fileName) => getFile(fileName).text(),

  async writeText(fileName, text) {
    ensureDirectory();
    getFile(fileName).write(text);
  },

  move: (sourceName, targetName) => getFile(sourceName).move(getFile(targetName)),

  async remove(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  getUri: (fileName) => getFile(fileName).uri,
};
