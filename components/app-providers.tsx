import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DataScopeProvider } from '@/context/data-scope-context';
import { PreferredLocaleProvider } from '@/context/locale-context';
import { AppServicesContext } from '@/context/services-context';
import { PreferredThemeProvider } from '@/context/theme-context';
import type { AppServices } from '@/services/app-services';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders `children` once the stored session and preferences are read, behind the splash screen. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const isSessionLoaded = useStore(services.session.store, (state) => state.isLoaded);
  const arePreferencesLoaded = useStore(services.preferences.store, (state) => state.isLoaded);

  if (!isSessionLoaded || !arePreferencesLoaded) return null;
  return (
    <AppServicesContext value={services}>
      <PreferredLocaleProvider>
        <PreferredThemeProvider>
          <DataScopeProvider scope={services.publicScope}>{children}</DataScopeProvider>
        </PreferredThemeProvider>
      </PreferredLocaleProvider>
    </AppServicesContext>
  );
}
