import { createStore } from 'zustand/vanilla';

import { getAccountScopeName, type Account } from '@/domain/account';
import { MAX_DOCUMENT_BYTES, type AssociationDocument } from '@/domain/documents/document';
import {
  createStoredDocument,
  findStoredDocument,
  getOwnerKey,
  type StoredDocument,
} from '@/domain/documents/stored-document';
import type { ScopedStorage } from '@/services/scoped-storage';
import type { FileAdapter } from '@/types/document-adapters';
import { logWarning } from '@/utils/logger';

import type { PageTextSource } from './page-text-client';
import {
  createTooLargeError,
  DownloadError,
  downloadPdf,
  type DownloadFailure,
} from './pdf-download';
import { SearchIndexFiles } from './search-index-files';
import { getPdfFileName, StoredDocumentRepository } from './stored-document-repository';

export type DownloadState =
  | { status: 'downloading'; receivedBytes: number; totalBytes: number }
  | { status: 'failed'; failure: DownloadFailure };

/** Who downloads: a member, or a signed-out visitor if `account` is `null`. */
export interface DocumentAccess {
  account: Account | null;
  backend: PageTextSource;
}

export function getDownloadKey(documentId: string, account: Account | null): string {
  return `${account ? getAccountScopeName(account) : 'visitor'}/${documentId}`;
}

/** The documents on this phone, for all accounts. The app has one instance. */
export class DocumentLibrary {
  readonly repository: StoredDocumentRepository;
  readonly searchIndexes: SearchIndexFiles;
  /** Running and failed downloads, by `getDownloadKey`. */
  readonly downloads = createStore<Record<string, DownloadState | undefined>>(() => ({}));
  private readonly controllers = new Map<string, AbortController>();
  private readonly files: FileAdapter;

  constructor({ storage, files }: { storage: ScopedStorage; files: FileAdapter }) {
    this.files = files;
    this.repository = new StoredDocumentRepository(storage.createScope('documents'), files);
    this.searchIndexes = new SearchIndexFiles(this.repository, files);
  }

  /** Downloads or replaces the PDF, then fetches its text. A failure is reported in `downloads`. */
  async downloadDocument(document: AssociationDocument, access: DocumentAccess): Promise<void> {
    const downloadKey = getDownloadKey(document.id, access.account);
    if (this.controllers.has(downloadKey)) return;
    const controller = new AbortController();
    this.controllers.set(downloadKey, controller);
    const fileStem = `${document.id}-${Date.now().toString(36)}${Math.random().toString(36).slice(2)}`;

    let finalState: DownloadState | undefined;
    try {
      await this.storePdf(document, access.account, fileStem, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) logWarning(`Could not download ${document.fileUrl}.`, error);
      const failure = error instanceof DownloadError ? error.failure : 'storage';
      finalState = { status: 'failed', failure };
    }
    await this.repository.removeFilesIfUnreferenced(fileStem);
    if (controller.signal.aborted) return;

    this.controllers.delete(downloadKey);
    this.downloads.setState({ [downloadKey]: finalState });
    const stored = this.repository.getRecords().find((record) => record.fileStem === fileStem);
    if (stored) await this.searchIndexes.fetchIndex(stored, access.backend);
  }

  /** Also dismisses a failure. */
  cancelDownload(downloadKey: string): void {
    this.controllers.get(downloadKey)?.abort();
    this.controllers.delete(downloadKey);
    this.downloads.setState({ [downloadKey]: undefined });
  }

  async removeDocument(stored: StoredDocument, account: Account | null): Promise<void> {
    this.cancelDownload(getDownloadKey(stored.document.id, account));
    await this.repository.removeRecords(({ storageKey }) => storageKey === stored.storageKey);
  }

  /** Cancels the account's downloads and removes its non-public documents. */
  async removeAccountData(account: Account): Promise<void> {
    const accountKey = getAccountScopeName(account);
    for (const downloadKey of Object.keys(this.downloads.getState())) {
      if (downloadKey.startsWith(`${accountKey}/`)) this.cancelDownload(downloadKey);
    }
    await this.repository.removeRecords(({ ownerKey }) => ownerKey === accountKey);
  }

  /** Follows the office when it makes a downloaded document public, or restricts it to members. */
  async updateOwners(documents: AssociationDocument[], account: Account): Promise<void> {
    for (const document of documents) {
      await this.repository.saveRecord((records) => {
        const stored = findStoredDocument(records, document.id, account);
        const ownerKey = getOwnerKey(document, account);
        return stored && stored.ownerKey !== ownerKey ? { ...stored, ownerKey } : null;
      });
    }
  }

  getPdfUri({ fileStem }: StoredDocument): string {
    return this.files.getUri(getPdfFileName(fileStem));
  }

  saveLastPage({ fileStem }: StoredDocument, lastPageNumber: number): Promise<void> {
    return this.repository.updateRecord(fileStem, () => ({ lastPageNumber }));
  }

  toggleBookmark({ fileStem }: StoredDocument, pageNumber: number): Promise<void> {
    return this.repository.updateRecord(fileStem, ({ bookmarkedPageNumbers: pageNumbers }) => ({
      bookmarkedPageNumbers: pageNumbers.includes(pageNumber)
        ? pageNumbers.filter((other) => other !== pageNumber)
        : [...pageNumbers, pageNumber].sort((first, second) => first - second),
    }));
  }

  private async storePdf(
    document: AssociationDocument,
    account: Account | null,
    fileStem: string,
    signal: AbortSignal,
  ): Promise<void> {
    if (document.sizeBytes > MAX_DOCUMENT_BYTES) throw createTooLargeError(document.sizeBytes);
    const onProgress = (receivedBytes: number, reportedBytes: number | null): void => {
      if (signal.aborted) return;
      const totalBytes = Math.max(reportedBytes ?? document.sizeBytes, receivedBytes);
      const state: DownloadState = { status: 'downloading', receivedBytes, totalBytes };
      this.downloads.setState({ [getDownloadKey(document.id, account)]: state });
    };
    onProgress(0, null);
    // The clean-up at launch would take the new file for a leftover.
    await this.repository.load();
    const fileName = getPdfFileName(fileStem);
    const options = { signal, onProgress };
    const sizeBytes = await downloadPdf(this.files, document.fileUrl, fileName, options);
    await this.repository.saveRecord((records) =>
      signal.aborted
        ? null
        : createStoredDocument(records, { ...document, sizeBytes }, account, fileStem),
    );
  }
}
