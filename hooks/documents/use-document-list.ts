import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useDataScope } from '@/context/data-scope-context';
import { useAppServices } from '@/context/services-context';
import { createDocumentList, type DocumentListItem } from '@/domain/documents/stored-document';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { getDocumentListResource } from '@/services/documents/document-list-resource';
import { logWarning } from '@/utils/logger';

import { usePageTextSync } from './use-page-text-sync';

/** Returns the published and the downloaded documents, and fetches page text that is missing. */
export function useDocumentList(): CachedQuery<DocumentListItem[]> {
  const { documents: library } = useAppServices();
  const scope = useDataScope();
  const { account } = scope;
  const query = useCachedQuery(getDocumentListResource(scope));
  const records = useStore(library.repository.store, (state) => state.records);
  const serverDocuments = query.data;

  useEffect(() => void library.repository.load(), [library]);
  useEffect(() => {
    if (!account || !serverDocuments) return;
    library.updateOwners(serverDocuments, account).catch((error: unknown) => {
      logWarning('Could not update the owners of the stored documents.', error);
    });
  }, [library, serverDocuments, account]);

  const items = useMemo(() => {
    if (records === null) return undefined;
    const list = createDocumentList(serverDocuments ?? [], records, account);
    return serverDocuments === undefined && list.length === 0 ? undefined : list;
  }, [serverDocuments, records, account]);
  usePageTextSync(items ?? []);

  return { ...query, data: items };
}

/** Returns the number on the Documents tab's badge. */
export function useDocumentUpdateCount(): number {
  return useDocumentList().data?.filter(({ hasUpdate }) => hasUpdate).length ?? 0;
}
