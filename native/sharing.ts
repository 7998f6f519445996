import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingAdapter } from '@/types/ride-adapters';

export const nativeSharing: SharingAdapter = {
  async shareTextFile({ fileName, mimeType, text }) {
    // The receiving app can read the file after shareAsync resolves, so it is left in the cache
    // directory for the system to evict.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
