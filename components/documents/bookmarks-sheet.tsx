import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { StoredDocument } from '@/domain/documents/stored-document';
import { useSearchIndexes } from '@/hooks/documents/use-search-indexes';
import { useToggleBookmark } from '@/hooks/documents/use-toggle-bookmark';
import { useErrorMessage } from '@/hooks/use-error-message';

const PREVIEW_LENGTH = 80;

interface BookmarksSheetProps {
  stored: StoredDocument;
  pageNumber: number;
  pageCount: number;
  onSelect(pageNumber: number): void;
  onClose(): void;
}

export function BookmarksSheet({
  stored,
  pageNumber: currentPageNumber,
  pageCount,
  onSelect,
  onClose,
}: BookmarksSheetProps): ReactNode {
  const { t } = useTranslation();
  const { toggleBookmark, error } = useToggleBookmark(stored);
  const getErrorMessage = useErrorMessage();
  const [index] = useSearchIndexes([stored]);
  // An update can be shorter than the version in which a bookmark was set.
  const pageNumbers = stored.bookmarkedPageNumbers.filter((pageNumber) => pageNumber <= pageCount);

  return (
    <Sheet title={t('documents.bookmarks.title')} onClose={onClose}>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {pageNumbers.length === 0 && (
        <EmptyState
          icon="bookmark-outline"
          title={t('documents.bookmarks.emptyTitle')}
          message={t('documents.bookmarks.emptyMessage')}
          action={{
            label: t('documents.bookmarks.add'),
            onPress: () => toggleBookmark(currentPageNumber),
          }}
        />
      )}
      {pageNumbers.map((pageNumber) => (
        <Row key={pageNumber} gap="sm">
          <Touchable role="link" onPress={() => onSelect(pageNumber)} style={styles.bookmark}>
            <IconTile icon="bookmark" />
            <Column fill>
              <AppText variant="bodyStrong">{t('documents.viewer.page', { pageNumber })}</AppText>
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {index?.[pageNumber - 1]?.text.slice(0, PREVIEW_LENGTH)}
              </AppText>
            </Column>
          </Touchable>
          <IconButton
            variant="plain"
            color="muted"
            icon="trash-outline"
            label={t('documents.bookmarks.removePage', { pageNumber })}
            onPress={() => toggleBookmark(pageNumber)}
          />
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bookmark: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
