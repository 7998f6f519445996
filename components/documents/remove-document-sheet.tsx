import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDataScope } from '@/context/data-scope-context';
import { useAppServices } from '@/context/services-context';
import type { StoredDocument } from '@/domain/documents/stored-document';

interface RemoveDocumentSheetProps {
  stored: StoredDocument;
  onClose(): void;
}

export function RemoveDocumentSheet({ stored, onClose }: RemoveDocumentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { documents: library } = useAppServices();
  const { account } = useDataScope();
  const bookmarkCount = stored.bookmarkedPageNumbers.length;
  const sentences = [t('documents.removal.message', { title: stored.document.title })];
  if (bookmarkCount > 0) sentences.push(t('documents.removal.bookmarks', { count: bookmarkCount }));

  return (
    <ConfirmSheet
      title={t('documents.removal.title')}
      message={sentences.join(' ')}
      confirmLabel={t('documents.actions.remove')}
      onConfirm={() => library.removeDocument(stored, account)}
      onClose={onClose}
    />
  );
}
