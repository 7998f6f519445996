import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { StackHeader } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useAppServices } from '@/context/services-context';
import { useAppTheme } from '@/context/theme-context';
import { MAX_PAGE_COUNT, parsePageNumber } from '@/domain/documents/document';
import type { DocumentListItem, StoredDocument } from '@/domain/documents/stored-document';
import { useDocumentLabels } from '@/hooks/documents/use-document-labels';
import type { ViewerParams } from '@/hooks/documents/use-document-routes';
import { usePdfNavigation } from '@/hooks/documents/use-pdf-navigation';
import { useSearchIndexes } from '@/hooks/documents/use-search-indexes';
import type { SearchResult } from '@/hooks/documents/use-search-results';

import { MatchNavigator } from './match-navigator';
import { PageToolbar } from './page-toolbar';
import { ViewerSearchModal } from './viewer-search-modal';

interface DocumentReaderProps {
  item: DocumentListItem;
  stored: StoredDocument;
  params: ViewerParams;
  onError(error: unknown): void;
}

export function DocumentReader({ item, stored, params, onError }: DocumentReaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { documents: library, adapters } = useAppServices();
  const { formatVersion } = useDocumentLabels();
  const { viewRef, initialPageNumber, pageNumber, goToPage, handlePageChange } = usePdfNavigation(
    stored,
    parsePageNumber(params.page ?? '', MAX_PAGE_COUNT),
  );
  const [index] = useSearchIndexes([stored]);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [query, setQuery] = useState(params.query ?? '');
  const [isSearching, setIsSearching] = useState(false);
  const openSearch = (): void => setIsSearching(true);

  function openResult(result: SearchResult): void {
    setIsSearching(false);
    setQuery(result.query);
    goToPage(result.pageNumber);
  }

  return (
    <>
      <StackHeader
        title={stored.document.title}
        subtitle={formatVersion(stored.document)}
        actions={
          <IconButton icon="search" label={t('documents.search.one')} onPress={openSearch} />
        }
      />
      <Column fill style={{ backgroundColor: colors.raised }}>
        <adapters.PdfView
          ref={viewRef}
          uri={library.getPdfUri(stored)}
          initialPageNumber={initialPageNumber}
          onLoad={setPageCount}
          onPageChange={handlePageChange}
          onError={onError}
        />
      </Column>
      <ScreenFooter isRaised>
        {index && query !== '' && (
          <MatchNavigator
            index={index}
            query={query}
            pageNumber={pageNumber}
            onGoToPage={goToPage}
            onShowResults={openSearch}
            onEnd={() => setQuery('')}
          />
        )}
        <PageToolbar
          stored={stored}
          pageNumber={pageNumber}
          pageCount={pageCount}
          onGoToPage={goToPage}
        />
      </ScreenFooter>
      {isSearching && (
        <ViewerSearchModal
          item={item}
          initialQuery={query}
          onSelect={openResult}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
