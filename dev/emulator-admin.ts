import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulators';

// Set here, so that no script or test that imports this module can reach a real project.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

/** Writes without rules, as the association's office tool does. */
export const adminFirestore = getFirestore(app);
export const adminAuth = getAuth(app);
