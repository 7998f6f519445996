import { createContext } from 'react';

import { useRequiredContext } from './required-context';

/** Shows a short message about an action that has no place of its own on the screen. */
export type ShowToast = (message: string, tone?: 'success' | 'danger') => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
