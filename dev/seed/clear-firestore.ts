import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/emulators';

import { runWithoutTriggers } from './triggers';

export function clearFirestore(): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  return runWithoutTriggers(async () => {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} failed with status ${response.status}.`);
  });
}
