import { useMutation } from '@tanstack/react-query';

import { useAuthErrorMessage } from './use-auth-error-message';

export interface AuthMutation<Values> {
  /** Does nothing while a request is pending: the keyboard's return key stays enabled. */
  submitValues(values: Values): void;
  isPending: boolean;
  /** `null` until a request has succeeded. */
  acceptedValues: Values | null;
  error: Error | null;
  errorMessage: string | null;
}

interface AuthMutationOptions<Values> {
  mutationFn(values: Values): Promise<void>;
  /** Also runs if the request has closed the screen. */
  onSuccess?(): void;
  onError?(error: Error): void;
}

/** Submits a form to Firebase Auth. */
export function useAuthMutation<Values>(
  options: AuthMutationOptions<Values>,
): AuthMutation<Values> {
  const getAuthErrorMessage = useAuthErrorMessage();
  const { mutate, isPending, isSuccess, variables, error } = useMutation(options);

  return {
    submitValues: (values) => {
      if (!isPending) mutate(values);
    },
    isPending,
    acceptedValues: isSuccess ? variables : null,
    error,
    errorMessage: error && getAuthErrorMessage(error),
  };
}
