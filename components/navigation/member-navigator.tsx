import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ReminderSync } from '@/components/reminders/reminder-sync';
import { DataScopeProvider } from '@/context/data-scope-context';
import { MemberServicesContext, useAppServices } from '@/context/services-context';
import { getAccountScopeName } from '@/domain/account';

import { BackgroundSync } from './background-sync';

export function MemberNavigator(): ReactNode {
  const services = useStore(useAppServices().memberServices);

  if (!services) return null;
  return (
    <MemberServicesContext key={getAccountScopeName(services.account)} value={services}>
      <DataScopeProvider scope={services}>
        <Stack screenOptions={{ headerShown: false }} />
        <BackgroundSync />
        <ReminderSync />
      </DataScopeProvider>
    </MemberServicesContext>
  );
}
