import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/backend';
import firebaseJson from '@/firebase.json';
import type { FirebaseClients } from '@/types/adapters';

export const PROJECT_ID = 'demo-concho';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
  preview: 8081,
  /** Serves the sample PDFs, in place of the association's web server. */
  files: 8082,
};

interface EmulatorClientOptions {
  persistence: Persistence;
  host?: string;
  /** Each name is an independent Firebase app with its own signed-in user. */
  appName?: string;
}

export function createEmulatorClients({
  persistence,
  host = LOOPBACK_HOST,
  appName,
}: EmulatorClientOptions): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-api-key' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, host, PORTS.functions);
  return { auth, firestore, functions };
}
