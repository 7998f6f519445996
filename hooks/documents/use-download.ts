import { useStore } from 'zustand';

import { useDataScope } from '@/context/data-scope-context';
import { useAppServices } from '@/context/services-context';
import type { AssociationDocument } from '@/domain/documents/document';
import { getDownloadKey, type DownloadState } from '@/services/documents/document-library';

export interface Download {
  /** `undefined` unless a download is running or has failed. */
  state: DownloadState | undefined;
  start(): void;
  cancel(): void;
}

export function useDownload(document: AssociationDocument): Download {
  const { documents: library } = useAppServices();
  const scope = useDataScope();
  const downloadKey = getDownloadKey(document.id, scope.account);
  return {
    state: useStore(library.downloads, (downloads) => downloads[downloadKey]),
    start: () => void library.downloadDocument(document, scope),
    cancel: () => library.cancelDownload(downloadKey),
  };
}
