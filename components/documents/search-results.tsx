import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { ListBody } from '@/components/ui/list-body';
import { SPACING } from '@/constants/theme';
import type { DocumentListItem } from '@/domain/documents/stored-document';
import { useSearchResults, type SearchResult } from '@/hooks/documents/use-search-results';

import { EmptyResults } from './empty-results';
import { SearchResultCard } from './search-result-card';
import { UnsearchableNotice } from './unsearchable-notice';

interface SearchResultsProps {
  items: DocumentListItem[];
  query: string;
  showsDocumentTitles: boolean;
  onClear(): void;
  onSelect(result: SearchResult): void;
}

export function SearchResults({
  items,
  query,
  showsDocumentTitles,
  onClear,
  onSelect,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { results, isLoading } = useSearchResults(items, query);
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <ListBody
      ref={listRef}
      data={results}
      // The keyboard would cover the last results.
      onScrollBeginDrag={Keyboard.dismiss}
      renderItem={({ item: result }) => (
        <SearchResultCard
          result={result}
          showsDocumentTitle={showsDocumentTitles}
          onPress={() => onSelect(result)}
        />
      )}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {items.map((item) => (
            <UnsearchableNotice key={item.document.id} item={item} variant="banner" />
          ))}
          {results.length > 0 && (
            <AppText variant="overline" color="muted" aria-live="polite">
              {t('documents.search.pageCount', { count: results.length })}
            </AppText>
          )}
        </Column>
      }
      ListFooterComponent={
        items.some(({ stored }) => !stored) ? (
          <AppText variant="caption" color="muted" align="center" style={styles.footer}>
            {t('documents.search.onlyStored')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={<EmptyResults query={query} isLoading={isLoading} onClear={onClear} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
});
