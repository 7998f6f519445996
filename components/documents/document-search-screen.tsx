import { useRouter } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useDocumentList } from '@/hooks/documents/use-document-list';
import { useDocumentRoutes } from '@/hooks/documents/use-document-routes';
import type { SearchResult } from '@/hooks/documents/use-search-results';
import { useGoBack } from '@/hooks/use-go-back';

import { SearchHeader } from './search-header';
import { SearchResults } from './search-results';

/** Searches all stored documents. */
export function DocumentSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { getViewerRoute } = useDocumentRoutes();
  const { data: items = [] } = useDocumentList();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  function openResult({ document, pageNumber }: SearchResult): void {
    Keyboard.dismiss();
    router.navigate(getViewerRoute({ id: document.id, page: String(pageNumber), query }));
  }

  if (!items.some(({ stored }) => stored)) {
    return (
      <Screen>
        <StackHeader title={t('documents.search.all')} />
        <ScrollBody>
          <EmptyState
            icon="cloud-download-outline"
            title={t('documents.search.nothingStoredTitle')}
            message={t('documents.search.nothingStoredMessage')}
            action={{ label: t('documents.search.nothingStoredAction'), onPress: goBack }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <SearchHeader
        label={t('documents.search.all')}
        query={query}
        onChangeQuery={setQuery}
        onBack={goBack}
      />
      <SearchResults
        showsDocumentTitles
        items={items}
        query={deferredQuery}
        onClear={() => setQuery('')}
        onSelect={openResult}
      />
    </Screen>
  );
}
