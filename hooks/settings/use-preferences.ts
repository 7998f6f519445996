import { useStore } from 'zustand';

import { useAppServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { Preferences } from '@/services/preferences';

export function usePreferences(): Preferences {
  return useStore(useAppServices().preferences.store, (state) => state.value);
}

/** Returns a function that stores changed preferences, and shows a toast if that fails. */
export function useUpdatePreferences(): (
  getChanges: (current: Preferences) => Partial<Preferences>,
) => void {
  const { preferences } = useAppServices();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  return (getChanges) => {
    preferences
      .updateValue((current) => ({ ...current, ...getChanges(current) }))
      .catch((error: unknown) => showToast(getErrorMessage(error), 'danger'));
  };
}
