import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { storedDocumentSchema, type StoredDocument } from '@/domain/documents/stored-document';
import { InvalidStoredValueError, type ScopedStorage } from '@/services/scoped-storage';
import type { FileAdapter } from '@/types/document-adapters';
import { logWarning } from '@/utils/logger';

export function getPdfFileName(fileStem: string): string {
  return `${fileStem}.pdf`;
}

export function getIndexFileName(fileStem: string): string {
  return `${fileStem}.json`;
}

/**
 * The records of downloaded documents. A file is written before the record that names it and
 * removed after that record, so a kill at any point leaves at most an unreferenced file.
 */
export class StoredDocumentRepository {
  /** `null` until the records are loaded. */
  readonly store = createStore<{ records: StoredDocument[] | null }>(() => ({ records: null }));
  private readonly runSerially = pLimit(1);
  private loading: Promise<void> | null = null;

  constructor(
    private readonly storage: ScopedStorage,
    private readonly files: FileAdapter,
  ) {}

  getRecords(): StoredDocument[] {
    return this.store.getState().records ?? [];
  }

  /** Reads the records and removes unreferenced files, once. Never rejects. */
  load(): Promise<void> {
    return (this.loading ??= this.restoreRecords());
  }

  /** Commits the record that `create` returns, if any, and removes the files that it replaces. */
  saveRecord(create: (records: StoredDocument[]) => StoredDocument | null): Promise<void> {
    return this.runExclusively(async () => {
      const record = create(this.getRecords());
      if (!record) return;
      const previous = this.getRecords().find(({ storageKey }) => storageKey === record.storageKey);
      await this.storage.writeValue(record.storageKey, record);
      const others = this.getRecords().filter((other) => other !== previous);
      this.store.setState({ records: [...others, record] });
      if (previous && previous.fileStem !== record.fileStem) {
        await this.removeFiles(previous.fileStem);
      }
    });
  }

  /** Does nothing if the version with `fileStem` was replaced or removed in the meantime. */
  updateRecord(
    fileStem: string,
    getChanges: (record: StoredDocument) => Partial<StoredDocument>,
  ): Promise<void> {
    return this.saveRecord((records) => {
      const record = records.find((other) => other.fileStem === fileStem);
      return record ? { ...record, ...getChanges(record) } : null;
    });
  }

  removeRecords(shouldRemove: (record: StoredDocument) => boolean): Promise<void> {
    return this.runExclusively(async () => {
      const removed = this.getRecords().filter(shouldRemove);
      await this.storage.removeValues(removed.map(({ storageKey }) => storageKey));
      this.store.setState({ records: this.getRecords().filter((other) => !shouldRemove(other)) });
      for (const { fileStem } of removed) await this.removeFiles(fileStem);
    });
  }

  /** Removes the files of `fileStem` unless a record names them. */
  removeFilesIfUnreferenced(fileStem: string): Promise<void> {
    return this.runExclusively(async () => {
      const isReferenced = this.getRecords().some((record) => record.fileStem === fileStem);
      if (!isReferenced) await this.removeFiles(fileStem);
    });
  }

  private runExclusively(task: () => Promise<void>): Promise<void> {
    return this.runSerially(() => this.load().then(task));
  }

  private async restoreRecords(): Promise<void> {
    const records: StoredDocument[] = [];
    try {
      const fileNames = await this.files.listFileNames();
      for (const storageKey of await this.storage.listKeys()) {
        const record = await this.readRecord(storageKey);
        if (record && fileNames.includes(getPdfFileName(record.fileStem))) records.push(record);
        else await this.storage.removeValues([storageKey]);
      }
      const referencedNames = records.flatMap(({ fileStem }) => getFileNames(fileStem));
      for (const fileName of fileNames) {
        if (!referencedNames.includes(fileName)) await this.files.remove(fileName);
      }
    } catch (error) {
      // A failed read is not a missing record, so the files stay until the next launch.
      logWarning('Could not restore all stored documents.', error);
    }
    this.store.setState({ records });
  }

  private async readRecord(storageKey: string): Promise<StoredDocument | null> {
    try {
      return await this.storage.readValue(storageKey, storedDocumentSchema);
    } catch (error) {
      if (!(error instanceof InvalidStoredValueError)) throw error;
      logWarning(`Discarded the invalid stored document ${storageKey}.`, error);
      return null;
    }
  }

  /** A file that cannot be removed now is removed at the next launch. */
  private async removeFiles(fileStem: string): Promise<void> {
    try {
      for (const fileName of getFileNames(fileStem)) await this.files.remove(fileName);
    } catch (error) {
      logWarning(`Could not remove the files of ${fileStem}.`, error);
    }
  }
}

function getFileNames(fileStem: string): string[] {
  return [getPdfFileName(fileStem), getIndexFileName(fileStem)];
}
