import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/context/services-context';
import { isCredentialRejected } from '@/services/account/login-requests';

import { useAuthErrorMessage } from './use-auth-error-message';

interface ReauthenticatedMutationOptions<Values> {
  mutationFn(values: Values): Promise<void>;
  /** The form's `setError`, which shows a wrong password under its field. */
  setError(name: 'password', error: { message: string }, options: { shouldFocus: true }): void;
  /** Also runs if the request has closed the screen. */
  onSuccess?(): void;
}

interface ReauthenticatedMutation<Values> {
  /** Does nothing while a request is pending. */
  submitValues(values: Values): void;
  isPending: boolean;
  /** `null` until a request has succeeded. */
  acceptedValues: Values | null;
  /** Describes any failure but a wrong password. */
  errorMessage: string | null;
}

/** Submits a form whose request first checks the form's `password` field. */
export function useReauthenticatedMutation<Values extends { password: string }>({
  mutationFn,
  setError,
  onSuccess,
}: ReauthenticatedMutationOptions<Values>): ReauthenticatedMutation<Values> {
  const { device } = useAdapters();
  const getAuthErrorMessage = useAuthErrorMessage();
  const { mutate, isPending, isSuccess, variables, error } = useMutation({
    mutationFn,
    onSuccess: () => {
      device.playHaptic('success');
      onSuccess?.();
    },
    onError: (failure) => {
      if (!isCredentialRejected(failure)) return;
      setError('password', { message: 'passwordWrong' }, { shouldFocus: true });
    },
  });

  return {
    submitValues: (values) => {
      if (!isPending) mutate(values);
    },
    isPending,
    acceptedValues: isSuccess ? variables : null,
    errorMessage: error && !isCredentialRejected(error) ? getAuthErrorMessage(error) : null,
  };
}
