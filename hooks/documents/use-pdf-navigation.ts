import { useRef, useState, type RefObject } from 'react';

import { useAppServices } from '@/context/services-context';
import type { StoredDocument } from '@/domain/documents/stored-document';
import type { PdfViewHandle } from '@/types/document-adapters';
import { logWarning } from '@/utils/logger';

export interface PdfNavigation {
  viewRef: RefObject<PdfViewHandle | null>;
  initialPageNumber: number;
  pageNumber: number;
  goToPage(pageNumber: number): void;
  handlePageChange(pageNumber: number): void;
}

/** Tracks and stores the visible page. It starts at `requestedPageNumber`, or else the last one. */
export function usePdfNavigation(
  stored: StoredDocument,
  requestedPageNumber: number | null,
): PdfNavigation {
  const { documents: library } = useAppServices();
  const viewRef = useRef<PdfViewHandle>(null);
  const [initialPageNumber] = useState(requestedPageNumber ?? stored.lastPageNumber);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);

  function handlePageChange(visiblePageNumber: number): void {
    setPageNumber(visiblePageNumber);
    library.saveLastPage(stored, visiblePageNumber).catch((error: unknown) => {
      logWarning(`Could not store the last page of document ${stored.document.id}.`, error);
    });
  }

  function goToPage(targetPageNumber: number): void {
    viewRef.current?.goToPage(targetPageNumber);
    handlePageChange(targetPageNumber);
  }

  return { viewRef, initialPageNumber, pageNumber, goToPage, handlePageChange };
}
