import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppServices } from '@/services/app-services';

import { AppProviders } from './app-providers';

// The path is explicit, because the dev entries have a project root of their own.
const routes = require.context('../app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
