import { LOOPBACK_HOST } from '@/dev/emulators';
import firebaseJson from '@/firebase.json';

async function sendHubCommand(command: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${firebaseJson.emulators.hub.port}/functions/${command}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} failed with status ${response.status}.`);
}

/** The emulator starts a process for each concurrent trigger, which a bulk write cannot afford. */
export async function runWithoutTriggers(writeData: () => Promise<unknown>): Promise<void> {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    await writeData();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
