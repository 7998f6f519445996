import { createContext } from 'react';

import type { AppServices } from '@/services/app-services';
import type { MemberServices } from '@/services/member-services';
import type { Adapters } from '@/types/adapters';

import { useRequiredContext } from './required-context';

export const AppServicesContext = createContext<AppServices | null>(null);
export const MemberServicesContext = createContext<MemberServices | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

export function useAdapters(): Adapters {
  return useAppServices().adapters;
}

/** Available in the routes under `app/(member)`. */
export function useMemberServices(): MemberServices {
  return useRequiredContext(MemberServicesContext, 'MemberServicesContext');
}
