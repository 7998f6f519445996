import { LOOPBACK_HOST, PORTS } from '@/dev/emulators';

import { getPackageBinary } from './paths';
import type { Command } from './processes';

export const APP_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;

/** Returns an Expo CLI command that needs no internet, asks nothing and opens no window. */
export function createExpoCommand(command: Omit<Command, 'executable'>): Command {
  return {
    ...command,
    executable: getPackageBinary('expo'),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...command.env,
    },
  };
}

export function isMetroRunning(): Promise<boolean> {
  return fetch(`${APP_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );
}
