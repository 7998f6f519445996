import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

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

let runningServices: AppServices | null = null;

function stopApp(): void {
  cleanup();
  runningServices?.memberServices.getState()?.close();
  runningServices = null;
}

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

  function Providers({ children }: { children: ReactNode }): ReactNode {
    return <AppProviders services={services}>{children}</AppProviders>;
  }
  renderRouter('./app', { initialUrl: path, wrapper: Providers });
  // renderRouter installs fake timers, under which no request would complete.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  return { adapters, services };
}
