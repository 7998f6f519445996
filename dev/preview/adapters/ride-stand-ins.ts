import { logSystemAction } from '@/dev/preview/system-log';
import type { Adapters } from '@/types/adapters';
import type { SharingAdapter } from '@/types/ride-adapters';

import { createSimulatedLocationAdapter } from './simulated-gps';

/** Downloads the file in place of the share sheet. */
function createDownloadingSharingAdapter(): SharingAdapter {
  return {
    async shareTextFile({ fileName, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      logSystemAction(`Shared: ${fileName}`);
    },
  };
}

export function createRideStandIns(): Pick<Adapters, 'location' | 'sharing' | 'RouteMap'> {
  return {
    location: createSimulatedLocationAdapter(),
    sharing: createDownloadingSharingAdapter(),
    RouteMap: null,
  };
}
