import { useAdapters, useMemberServices } from '@/context/services-context';
import { useRefreshEssentials } from '@/hooks/use-refresh-essentials';
import { useSyncTrigger } from '@/hooks/use-sync-trigger';
import { prefetchOfflineData } from '@/services/offline-prefetch';

/** The member's background work. It is a component, so that its updates render no screen. */
export function BackgroundSync(): null {
  const services = useMemberServices();
  const { clock } = useAdapters();
  const refreshEssentials = useRefreshEssentials();

  useSyncTrigger(() => {
    void services.editQueue.flushEdits();
    refreshEssentials();
    void services.cache.client.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false },
    );
    void prefetchOfflineData(services, clock.getNow());
  });

  return null;
}
