import { useAppServices } from '@/context/services-context';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { logWarning } from '@/utils/logger';

/** Checks for a confirmed e-mail change when the member returns from their inbox. */
export function useEmailRefresh(): void {
  const { session } = useAppServices();
  useForegroundEffect(() => {
    if (session.store.getState().login?.requestedEmail === undefined) return;
    session
      .refreshEmail()
      .catch((error: unknown) => logWarning('Could not check the sign-in e-mail.', error));
  });
}
