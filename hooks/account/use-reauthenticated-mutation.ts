import { useAdapters } from '@/context/services-context';
import { isCredentialRejected } from '@/services/account/login-requests';

import { useAuthMutation, type AuthMutation } from './use-auth-mutation';

interface ReauthenticatedMutationOptions<Values> {
  mutationFn(values: Values): Promise<void>;
  /** The form's `setError`, which shows a wrong password under its field. */
  setError(name: 'password', error: { message: string }, options: { shouldFocus: true }): void;
  /** Also runs if the request has closed the screen. */
  onSuccess?(): void;
}

/** Submits a form whose request first checks the form's `password` field. */
export function useReauthenticatedMutation<Values extends { password: string }>({
  mutationFn,
  setError,
  onSuccess,
}: ReauthenticatedMutationOptions<Values>): AuthMutation<Values> {
  const { device } = useAdapters();
  const mutation = useAuthMutation({
    mutationFn,
    onSuccess: () => {
      device.playHaptic('success');
      onSuccess?.();
    },
    onError: (error) => {
      if (!isCredentialRejected(error)) return;
      setError('password', { message: 'passwordWrong' }, { shouldFocus: true });
    },
  });

  return isCredentialRejected(mutation.error) ? { ...mutation, errorMessage: null } : mutation;
}
