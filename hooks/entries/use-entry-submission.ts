import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters, useMemberServices } from '@/context/services-context';
import { getLocalDate } from '@/domain/dates';
import type { FeeChangeDetails } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { isActiveEntry } from '@/domain/entry-rules';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { submitEntryDraft, type SubmissionOutcome } from '@/services/entries/entry-submission';
import { toRemoteError } from '@/services/remote-error';

export interface FeeChange {
  draft: EntryDraft;
  fees: FeeChangeDetails;
}

export interface EntrySubmission {
  /** Offline, this only stores the draft. It does nothing while the draft's call is in flight. */
  submitDraft(draft: EntryDraft): void;
  /** Also true for a call that another screen has started. */
  isSubmitting: boolean;
  outcome: SubmissionOutcome | undefined;
  feeChange: FeeChange | null;
  errorMessage: string | null;
  clearOutcome(): void;
}

/** Calls `onOutcome` also after an unmount: an answered draft's card is gone by then. */
export function useEntrySubmission(
  draftId: string,
  onOutcome?: (outcome: SubmissionOutcome) => void,
): EntrySubmission {
  const { t } = useTranslation();
  const services = useMemberServices();
  const { clock, device } = useAdapters();
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const mutationKey = ['submitEntry', draftId];

  const { mutate, reset, data, variables, error } = useMutation({
    mutationKey,
    mutationFn: async (draft: EntryDraft): Promise<SubmissionOutcome> => {
      if (isOnline) return submitEntryDraft(services, draft, getLocalDate(clock.getNow()));
      await services.entryDrafts.putItem(draft);
      return { kind: 'unanswered' };
    },
    onSuccess: (outcome) => {
      if (outcome.kind !== 'answered') device.playHaptic('impact');
      else device.playHaptic(isActiveEntry(outcome.entry) ? 'success' : 'error');
      onOutcome?.(outcome);
    },
    onError: () => device.playHaptic('error'),
  });
  const describeError = (cause: Error): string =>
    toRemoteError(cause).code === 'not-found'
      ? t('tournaments.missing.message')
      : getErrorMessage(cause);

  return {
    submitDraft: (draft) => {
      if (client.isMutating({ mutationKey }) === 0) mutate(draft);
    },
    isSubmitting: useIsMutating({ mutationKey }) > 0,
    outcome: data,
    feeChange:
      data?.kind === 'feesChanged' && variables ? { draft: variables, fees: data.fees } : null,
    errorMessage: error && describeError(error),
    clearOutcome: reset,
  };
}
