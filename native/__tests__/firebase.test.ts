import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFirebaseClients } from '../firebase';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: jest.fn() }));
// Jest resolves the Node build of firebase/auth, which has no getReactNativePersistence.
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: (storage: unknown) => ({ storage }),
  initializeAuth: (_app: unknown, options: unknown) => options,
}));

const clients = createFirebaseClients({ apiKey: 'demo-api-key', projectId: 'demo-association' });

it('persists the session in AsyncStorage', () => {
  expect(clients.auth).toEqual({ persistence: { storage: AsyncStorage } });
});

it('uses Firestore Lite', () => {
  expect(clients.firestore.type).toBe('firestore-lite');
});

it('calls the functions in europe-west3', () => {
  expect(clients.functions.region).toBe('europe-west3');
});
