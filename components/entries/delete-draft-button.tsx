import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useMemberServices } from '@/context/services-context';
import type { EntryDraft } from '@/domain/entry-draft';

interface DeleteDraftButtonProps {
  draft: EntryDraft;
  isDisabled: boolean;
}

export function DeleteDraftButton({ draft, isDisabled }: DeleteDraftButtonProps): ReactNode {
  const { t } = useTranslation();
  const { entryDrafts } = useMemberServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const messageKey = draft.wasSent ? 'deleteSentMessage' : 'deleteMessage';

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('entries.draft.delete')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('entries.draft.deleteTitle')}
          message={t(`entries.draft.${messageKey}`, {
            name: draft.tournament.name,
            horse: draft.horseName,
          })}
          confirmLabel={t('entries.draft.delete')}
          onConfirm={() => entryDrafts.removeItem(draft.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
