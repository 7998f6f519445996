import type { FetchFile } from '@/dev/documents/file-adapter';
import { createPreviewSetting } from '@/dev/preview/preview-setting';

export const DOWNLOAD_MODES = {
  normal: 'Succeed',
  slow: 'Succeed slowly',
  interrupted: 'Fail halfway',
  captivePortal: 'Hit a Wi-Fi login page',
  corrupt: 'Deliver a corrupt PDF',
};
export type DownloadMode = keyof typeof DOWNLOAD_MODES;

export const downloadModeSetting = createPreviewSetting<DownloadMode>('downloadMode', 'normal');

const PART_COUNT = 40;
const PART_INTERVALS_MS = { slow: 400, interrupted: 40 };

export const fetchWithSimulatedFault: FetchFile = async (url, { signal }) => {
  const mode = downloadModeSetting.getState();
  const response = await fetch(url, { signal });
  if (mode === 'normal' || !response.ok) return response;
  if (mode === 'captivePortal') return new Response('<html>Log in to use this Wi-Fi.</html>');
  if (mode === 'corrupt') return new Response('%PDF-1.7\nno objects\nstartxref\n9\n%%EOF\n');

  const bytes = new Uint8Array(await response.arrayBuffer());
  const partLength = Math.ceil(bytes.length / PART_COUNT);
  let offset = 0;
  const body = new ReadableStream({
    async pull(controller) {
      await new Promise((resolve) => setTimeout(resolve, PART_INTERVALS_MS[mode]));
      if (mode === 'interrupted' && offset > bytes.length / 2) throw new Error('Connection lost.');
      controller.enqueue(bytes.subarray(offset, offset + partLength));
      offset += partLength;
      if (offset >= bytes.length) controller.close();
    },
  });
  return new Response(body, { headers: response.headers });
};
