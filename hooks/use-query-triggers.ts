import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useForegroundEffect } from './use-foreground-effect';
import { useIsOnline } from './use-is-online';

/** Makes React Query refetch stale data on foreground and on reconnect. */
export function useQueryTriggers(): void {
  const isOnline = useIsOnline();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useForegroundEffect(() => focusManager.onFocus());
}
