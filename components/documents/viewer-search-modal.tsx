import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, type TextInput } from 'react-native';

import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { DocumentListItem } from '@/domain/documents/stored-document';
import type { SearchResult } from '@/hooks/documents/use-search-results';

import { SearchHeader } from './search-header';
import { SearchResults } from './search-results';
import { UnsearchableNotice } from './unsearchable-notice';

interface ViewerSearchModalProps {
  item: DocumentListItem;
  initialQuery: string;
  onSelect(result: SearchResult): void;
  onClose(): void;
}

/** Covers the PDF instead of replacing it, because mounting it again would reload the file. */
export function ViewerSearchModal({
  item,
  initialQuery,
  onSelect,
  onClose,
}: ViewerSearchModalProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(() => [item], [item]);
  const label = t('documents.search.one');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
      // Android ignores `autoFocus` until the modal's window is shown.
      onShow={() => initialQuery === '' && inputRef.current?.focus()}
    >
      {item.stored?.textStatus === 'ready' ? (
        <Screen>
          <SearchHeader
            inputRef={inputRef}
            label={label}
            query={query}
            onChangeQuery={setQuery}
            onBack={onClose}
          />
          <SearchResults
            items={items}
            query={deferredQuery}
            showsDocumentTitles={false}
            onClear={() => setQuery('')}
            onSelect={onSelect}
          />
        </Screen>
      ) : (
        <Screen>
          <StackHeader title={label} onBack={onClose} />
          <ScrollBody>
            <UnsearchableNotice item={item} variant="page" />
          </ScrollBody>
        </Screen>
      )}
    </Modal>
  );
}
