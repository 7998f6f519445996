import { configure } from '@testing-library/react-native';

import { connectivity } from './connectivity';

declare const nodeFetchGlobals: { fetch: typeof fetch };

// jest-expo replaces these with stubs.
Object.assign(globalThis, nodeFetchGlobals);
// Installed before any test imports Firebase Auth, which keeps the `fetch` that it finds.
globalThis.fetch = (...request) =>
  connectivity.getState()
    ? nodeFetchGlobals.fetch(...request)
    : Promise.reject(new TypeError('fetch failed'));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Jest has no layout engine. FlashList's own jestSetup.js mocks the same measurements, but it also
// replaces FlashList with an export that version 2.0.2 no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2_000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2_000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

configure({ asyncUtilTimeout: 20_000 });
