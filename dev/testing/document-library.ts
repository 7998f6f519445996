import type { Account } from '@/domain/account';
import type { AssociationDocument } from '@/domain/documents/document';
import { splitIntoChunks } from '@/domain/documents/page-text';
import {
  createDocumentList,
  findStoredDocument,
  type DocumentListItem,
  type StoredDocument,
} from '@/domain/documents/stored-document';
import {
  DocumentLibrary,
  getDownloadKey,
  type DownloadState,
} from '@/services/documents/document-library';
import type { PageTextSource } from '@/services/documents/page-text-client';
import { ScopedStorage } from '@/services/scoped-storage';

import { createInMemoryFiles } from './in-memory-files';
import { createInMemoryStorage } from './in-memory-storage';

export const ACCOUNT: Account = { uid: 'uid-a', memberId: 'member-a' };

export function createPdfContent(version: string): string {
  return `%PDF-1.7\n% version ${version}\nstartxref\n9\n%%EOF\n`;
}

export function createRulebook(
  version: string,
  overrides: Partial<AssociationDocument> = {},
): AssociationDocument {
  return {
    id: 'rulebook',
    kind: 'rulebook',
    title: 'Rulebook',
    version,
    publishedAt: `202${version}-01-01`,
    fileUrl: `http://127.0.0.1/${version}`,
    sizeBytes: createPdfContent(version).length,
    public: true,
    ...overrides,
  };
}

/** A `DocumentLibrary` on in-memory storage, with a fake web server and a fake Firestore. */
export class LibraryHarness {
  readonly storage = createInMemoryStorage();
  readonly files = createInMemoryFiles();
  /** The records of the rulebook's `pageText` collection, by id. */
  readonly pageText = new Map<string, unknown>();
  readonly backend: PageTextSource = {
    getRecord: async (path, schema) => {
      const record = this.pageText.get(path.replace('documents/rulebook/pageText/', ''));
      return record === undefined ? null : schema.parse(record);
    },
  };
  library = this.createLibrary();

  constructor() {
    this.restoreWebServer();
  }

  restoreWebServer(): void {
    this.files.fetchFile = async (url) => new Response(createPdfContent(url.slice(-1)));
  }

  /** Makes downloads hang after their first bytes, and resolves when one does. */
  stallDownloads(): Promise<void> {
    return new Promise((resolve) => {
      this.files.fetchFile = async (_url, { signal }) => {
        const source: UnderlyingDefaultSource = {
          start(controller) {
            controller.enqueue(Buffer.from('%PDF-1.7'));
            signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
          },
          pull: () => resolve(),
        };
        return new Response(new ReadableStream(source, { highWaterMark: 0 }));
      };
    });
  }

  publishPageText({ version, sizeBytes }: AssociationDocument, pageTexts: string[]): void {
    const chunks = splitIntoChunks(pageTexts);
    chunks.forEach((text, index) => this.pageText.set(`chunk-${index}`, { text }));
    const chunkIds = chunks.map((_text, index) => `chunk-${index}`);
    const pageCount = pageTexts.length;
    this.pageText.set('status', { version, state: 'ready', sizeBytes, pageCount, chunkIds });
  }

  downloadDocument(document: AssociationDocument): Promise<void> {
    return this.library.downloadDocument(document, { account: ACCOUNT, backend: this.backend });
  }

  async relaunchApp(): Promise<void> {
    this.library = this.createLibrary();
    await this.library.repository.load();
  }

  getStored(): StoredDocument {
    const stored = findStoredDocument(this.library.repository.getRecords(), 'rulebook', ACCOUNT);
    if (!stored) throw new Error('The rulebook is not stored.');
    return stored;
  }

  getDownloadState(): DownloadState | undefined {
    return this.library.downloads.getState()[getDownloadKey('rulebook', ACCOUNT)];
  }

  getList(account: Account | null, listed: AssociationDocument[] = []): DocumentListItem[] {
    return createDocumentList(listed, this.library.repository.getRecords(), account);
  }

  getFileExtensions(): string[] {
    return [...this.files.contents.keys()].map((name) => name.slice(name.indexOf('.'))).sort();
  }

  /** Returns the content of the file that the viewer would open. */
  readStoredPdf(): Promise<string> {
    const uri = this.library.getPdfUri(this.getStored());
    return this.files.readText(uri.replace(this.files.directoryUri, ''));
  }

  private createLibrary(): DocumentLibrary {
    return new DocumentLibrary({ storage: new ScopedStorage(this.storage), files: this.files });
  }
}
