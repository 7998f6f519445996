import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';

import type { DataScope } from '@/services/data-scope';

import { useRequiredContext } from './required-context';

const DataScopeContext = createContext<DataScope | null>(null);

interface DataScopeProviderProps {
  scope: DataScope;
  children: ReactNode;
}

export function DataScopeProvider({ scope, children }: DataScopeProviderProps): ReactNode {
  return (
    <DataScopeContext value={scope}>
      <QueryClientProvider client={scope.cache.client}>{children}</QueryClientProvider>
    </DataScopeContext>
  );
}

/** Returns the member's scope in the routes under `app/(member)`, and the public one elsewhere. */
export function useDataScope(): DataScope {
  return useRequiredContext(DataScopeContext, 'DataScopeProvider');
}
