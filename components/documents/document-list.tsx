import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ListBody } from '@/components/ui/list-body';
import { QueryFallback } from '@/components/ui/query-fallback';
import { ScrollBody } from '@/components/ui/scroll-body';
import type { DocumentListItem, StoredDocument } from '@/domain/documents/stored-document';
import type { CachedQuery } from '@/hooks/use-cached-query';

import { DocumentCard } from './document-card';
import { RemoveDocumentSheet } from './remove-document-sheet';

export function DocumentList({ list }: { list: CachedQuery<DocumentListItem[]> }): ReactNode {
  const { t } = useTranslation();
  const [documentToRemove, setDocumentToRemove] = useState<StoredDocument | null>(null);
  const { data: items, refetch } = list;

  return (
    <>
      {items?.length ? (
        <ListBody
          data={items}
          keyExtractor={({ document }) => document.id}
          renderItem={({ item }) => (
            <DocumentCard item={item} onRemove={() => setDocumentToRemove(item.stored)} />
          )}
          onRefresh={refetch}
        />
      ) : (
        <ScrollBody onRefresh={refetch}>
          {items ? (
            <EmptyState
              icon="book-outline"
              title={t('documents.empty.title')}
              message={t('documents.empty.message')}
              action={{ label: t('documents.empty.action'), onPress: () => void refetch() }}
            />
          ) : (
            <QueryFallback query={list} rowCount={3} />
          )}
        </ScrollBody>
      )}
      {documentToRemove && (
        <RemoveDocumentSheet stored={documentToRemove} onClose={() => setDocumentToRemove(null)} />
      )}
    </>
  );
}
