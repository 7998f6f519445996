import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { useShowToast } from '@/context/toast-context';
import type { StoredDocument } from '@/domain/documents/stored-document';
import { useToggleBookmark } from '@/hooks/documents/use-toggle-bookmark';
import { useErrorMessage } from '@/hooks/use-error-message';

import { BookmarksSheet } from './bookmarks-sheet';
import { GoToPageSheet } from './go-to-page-sheet';

interface PageToolbarProps {
  stored: StoredDocument;
  pageNumber: number;
  /** `null` until the file has loaded. */
  pageCount: number | null;
  onGoToPage(pageNumber: number): void;
}

export function PageToolbar({
  stored,
  pageNumber,
  pageCount,
  onGoToPage,
}: PageToolbarProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { toggleBookmark } = useToggleBookmark(stored, (error) =>
    showToast(getErrorMessage(error), 'danger'),
  );
  const [openSheet, setOpenSheet] = useState<'bookmarks' | 'go-to-page' | null>(null);
  const isBookmarked = stored.bookmarkedPageNumbers.includes(pageNumber);
  const isLoading = pageCount === null;
  const pageLabel = isLoading
    ? t('common.loading')
    : t('documents.viewer.pageOf', { pageNumber, pageCount });

  const sheetProps = {
    onClose: () => setOpenSheet(null),
    onSelect: (selectedPageNumber: number) => {
      setOpenSheet(null);
      onGoToPage(selectedPageNumber);
    },
  };

  return (
    <Row gap="sm" justify="space-between">
      <IconButton
        icon="bookmarks-outline"
        label={t('documents.bookmarks.title')}
        isDisabled={isLoading}
        onPress={() => setOpenSheet('bookmarks')}
      />
      <Button
        size="small"
        variant="secondary"
        label={pageLabel}
        accessibilityLabel={`${pageLabel}. ${t('documents.viewer.goToPage')}`}
        isBusy={isLoading}
        onPress={() => setOpenSheet('go-to-page')}
        style={styles.pageButton}
      />
      <IconButton
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        label={t(isBookmarked ? 'documents.bookmarks.remove' : 'documents.bookmarks.add')}
        isDisabled={isLoading}
        onPress={() => toggleBookmark(pageNumber)}
      />
      {!isLoading && openSheet === 'go-to-page' && (
        <GoToPageSheet pageCount={pageCount} {...sheetProps} />
      )}
      {!isLoading && openSheet === 'bookmarks' && (
        <BookmarksSheet
          stored={stored}
          pageNumber={pageNumber}
          pageCount={pageCount}
          {...sheetProps}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ pageButton: { flex: 1 } });
