import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDataScope } from '@/context/data-scope-context';
import { useAppServices } from '@/context/services-context';
import { createDocumentList, type DocumentListItem } from '@/domain/documents/stored-document';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { createDocumentListResource } from '@/services/documents/document-list-resource';
import { logWarning } from '@/utils/logger';

import { usePageTextSync } from './use-page-text-sync';

/** Returns the published and the downloaded documents, and fetches page text that is missing. */
export function useDocumentList(): CachedQuery<DocumentListItem[]> {
  const { documents: library } = useAppServices();
  const { account, backend } = useDataScope();
  const query = useCachedQuery(createDocumentListResource(backend, account ? 'member' : 'visitor'));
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

/** Returns the label of the Documents tab's badge, or `undefined` if it has none. */
export function useDocumentsBadgeLabel(): string | undefined {
  const { t } = useTranslation();
  const hasUpdate = useDocumentList().data?.some((item) => item.hasUpdate);
  return hasUpdate ? t('documents.status.hasUpdate') : undefined;
}
