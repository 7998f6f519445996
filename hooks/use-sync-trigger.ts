import { useEffect, useEffectEvent } from 'react';

import { useForegroundEffect } from './use-foreground-effect';
import { useIsOnline } from './use-is-online';
import { useSessionState } from './use-session';

/** Calls `callback` at launch, on foreground, on reconnect and after signing in again. */
export function useSyncTrigger(callback: () => void): void {
  const isOnline = useIsOnline();
  const { needsPassword } = useSessionState();
  const canSync = isOnline && !needsPassword;
  const handleReconnect = useEffectEvent(callback);

  useEffect(() => {
    if (canSync) handleReconnect();
  }, [canSync]);
  useForegroundEffect(callback);
}
