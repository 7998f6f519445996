import { useNavigation, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/context/toast-context';

import { useEntrySubmission, type EntrySubmission } from './use-entry-submission';

/** Submits a stored draft from a list, and opens the receipt if the member is still there. */
export function useDraftSubmission(draftId: string): EntrySubmission {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const showToast = useShowToast();
  return useEntrySubmission(draftId, (outcome) => {
    if (outcome.kind === 'unanswered') showToast(t('entries.draft.unanswered'), 'danger');
    if (outcome.kind === 'answered' && navigation.isFocused()) {
      router.navigate({ pathname: '/entry/[id]/receipt', params: { id: draftId } });
    }
  });
}
