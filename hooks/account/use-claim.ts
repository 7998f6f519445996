import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/context/services-context';
import { claimLockDetailsSchema, type ClaimInput } from '@/domain/claim';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { toRemoteError } from '@/services/remote-error';

interface Claim {
  submitClaim(input: ClaimInput): void;
  isPending: boolean;
  errorMessage: string | null;
}

/** An HTTP 429 has the same code as the claim lock, so the lock is recognised by its details. */
function getLockEndMs(error: Error | null): number | undefined {
  return claimLockDetailsSchema.safeParse(toRemoteError(error).details).data?.lockedUntil;
}

export function useClaim(): Claim {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { session, adapters } = useAppServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: ClaimInput) => session.claimMembership(input),
    onSuccess: () => adapters.device.playHaptic('success'),
  });
  const lockEndMs = getLockEndMs(error);
  const nowMs = useNow({ boundariesMs: lockEndMs === undefined ? [] : [lockEndMs] });

  function describeError(): string | null {
    if (!error) return null;
    const { officeEmail } = adapters.config;
    if (lockEndMs !== undefined) {
      const time = formatDate(lockEndMs, 'dayMonthTime');
      return nowMs > lockEndMs ? null : t('account.claim.locked', { time, officeEmail });
    }
    if (toRemoteError(error).code === 'not-found')
      return t('account.claim.notFound', { officeEmail });
    return getErrorMessage(error);
  }

  return { submitClaim: mutate, isPending, errorMessage: describeError() };
}
