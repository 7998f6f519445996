import { randomUUID } from 'node:crypto';

import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';

import { createEmulatorClients } from '@/dev/emulators';
import { BackendClient } from '@/services/backend-client';
import type { FirebaseClients } from '@/types/adapters';

import type { TestAccount } from './fixtures';

// The SDK logs each request that a test fails on purpose.
setLogLevel('silent');

export function createSignedOutClients(): FirebaseClients {
  return createEmulatorClients({ persistence: inMemoryPersistence, appName: randomUUID() });
}

export async function createSignedInClients(account: TestAccount): Promise<FirebaseClients> {
  const clients = createSignedOutClients();
  await signInWithEmailAndPassword(clients.auth, account.email, account.password);
  return clients;
}

export async function createSignedInBackend(account: TestAccount): Promise<BackendClient> {
  return new BackendClient(await createSignedInClients(account), account.uid);
}
