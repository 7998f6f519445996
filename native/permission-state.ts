import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/types/adapters';

/**
 * Returns a function that maps the responses for one permission. `isRequestResult` marks a
 * response to a system prompt.
 *
 * Android reports `denied` with `canAskAgain` for notifications that were never requested and for
 * an expired one-time grant. Both need a prompt, not a link to the settings, so that response is
 * `undetermined` until the user refuses a prompt in this process.
 */
export function createPermissionMapper(): (
  response: PermissionResponse,
  options?: { isRequestResult: boolean },
) => PermissionState {
  let wasPromptRefused = false;

  return ({ status, canAskAgain }, options) => {
    const isGranted = status === 'granted';
    if (options?.isRequestResult) wasPromptRefused = !isGranted;
    if (isGranted) return 'granted';
    return canAskAgain && !wasPromptRefused ? 'undetermined' : 'denied';
  };
}
