import { useMemberServices } from '@/context/services-context';
import { useRefreshEssentials } from '@/hooks/use-refresh-essentials';
import { useSyncTrigger } from '@/hooks/use-sync-trigger';

/** The member's background work. It is a component, so that its updates render no screen. */
export function BackgroundSync(): null {
  const { cache, editQueue } = useMemberServices();
  const refreshEssentials = useRefreshEssentials();

  useSyncTrigger(() => {
    void editQueue.flushEdits();
    refreshEssentials();
    void cache.client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  });

  return null;
}
