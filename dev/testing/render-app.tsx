import { cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app-providers';
import { createAppServices, type AppServices } from '@/services/app-services';

import type { TestAccount } from './fixtures';
import { createTestAdapters, type TestAdapters } from './test-adapters';

interface RenderAppOptions {
  path?: string;
  /** Signs in before the first render. */
  account?: TestAccount;
  /** Pass an earlier app's adapters to restart it on the same storage. */
  adapters?: TestAdapters;
}

export interface RenderedApp {
  adapters: TestAdapters;
  services: AppServices;
}

const routes = getMockContext('./app');
// Loaded here, because compiling them on a cold cache would exceed the first test's timeout.
routes.keys().forEach((routePath) => routes(routePath));

let runningServices: AppServices | null = null;

function stopApp(): void {
  cleanup();
  runningServices?.memberServices.getState()?.close();
  runningServices = null;
}

// Responses from the emulators update the app at any time, which `act` cannot wrap.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
afterEach(stopApp);

/** Launches the real routes and services with stand-in adapters, against the emulators. */
export async function renderApp({
  path = '/',
  account,
  adapters = createTestAdapters(),
}: RenderAppOptions = {}): Promise<RenderedApp> {
  stopApp();
  const services = createAppServices(adapters);
  runningServices = services;
  // In-memory storage answers within the current task.
  await new Promise((resolve) => setImmediate(resolve));
  if (account) await services.session.signIn(account);

  // `renderRouter` would install fake timers, under which no request completes.
  render(
    <AppProviders services={services}>
      <ExpoRoot context={routes} location={path} />
    </AppProviders>,
  );
  return { adapters, services };
}
