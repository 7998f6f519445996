import { createPreviewSetting } from '@/dev/preview/preview-setting';
import type { Clock } from '@/types/adapters';

/** How far the app's clock is ahead of the browser's. The server's clock is not affected. */
export const clockOffsetSetting = createPreviewSetting('clockOffsetMs', 0);

export const simulatedClock: Clock = { getNow: () => Date.now() + clockOffsetSetting.getState() };
