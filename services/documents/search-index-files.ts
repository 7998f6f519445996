import { searchIndexSchema, type SearchIndex } from '@/domain/documents/search';
import type { StoredDocument } from '@/domain/documents/stored-document';
import type { FileAdapter } from '@/types/document-adapters';
import { logWarning } from '@/utils/logger';

import { fetchPageText, type PageTextSource } from './page-text-client';
import { getIndexFileName, type StoredDocumentRepository } from './stored-document-repository';

/** The search index that is stored beside each PDF. */
export class SearchIndexFiles {
  /** The `fileStem` of each document whose text is being fetched. */
  private readonly fetchingStems = new Set<string>();

  constructor(
    private readonly repository: StoredDocumentRepository,
    private readonly files: FileAdapter,
  ) {}

  /** Fetches and stores the text, unless that is already under way. A failure leaves it pending. */
  async fetchIndex(stored: StoredDocument, backend: PageTextSource): Promise<void> {
    const { fileStem } = stored;
    if (this.fetchingStems.has(fileStem)) return;
    this.fetchingStems.add(fileStem);
    try {
      const result = await fetchPageText(backend, stored.document);
      if (result.textStatus === 'ready') {
        await this.files.writeText(getIndexFileName(fileStem), JSON.stringify(result.index));
      }
      await this.repository.updateRecord(fileStem, () => ({ textStatus: result.textStatus }));
      await this.repository.removeFilesIfUnreferenced(fileStem);
    } catch (error) {
      logWarning(`Could not fetch the page text of document ${stored.document.id}.`, error);
    } finally {
      this.fetchingStems.delete(fileStem);
    }
  }

  /** Rejects if the file is unreadable, and marks the text as pending so that it is refetched. */
  async readIndex({ fileStem }: StoredDocument): Promise<SearchIndex> {
    try {
      const json = await this.files.readText(getIndexFileName(fileStem));
      return searchIndexSchema.parse(JSON.parse(json));
    } catch (error) {
      await this.repository.updateRecord(fileStem, () => ({ textStatus: 'pending' }));
      throw error;
    }
  }
}
