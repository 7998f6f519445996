import type { AppProcess } from '@/dev/faults/app-process';
import type { AssociationDocument } from '@/domain/documents/document';
import type { StoredDocument } from '@/domain/documents/stored-document';
import { getDownloadKey } from '@/services/documents/document-library';

import { ExpectedState, type Action, type Activity } from './activity';

export interface DocumentVersion {
  document: AssociationDocument;
  bytes: Uint8Array;
}

interface DocumentState {
  version: string;
  bookmarks: number[];
}

/** Downloads, updates, bookmarks and removes one document. */
export class DocumentActivity implements Activity {
  /** One item for each stored copy. */
  private readonly expected = new ExpectedState<DocumentState[]>([]);

  constructor(private readonly versions: readonly DocumentVersion[]) {}

  restore({ services }: AppProcess): Promise<void> {
    return services.documents.repository.load();
  }

  async listActions(app: AppProcess): Promise<Action[]> {
    const [stored] = app.services.documents.repository.getRecords();
    const downloads = this.versions
      .filter(({ document }) => document.version !== stored?.document.version)
      .map(({ document }) => ({
        name: `download version ${document.version}`,
        perform: () => this.downloadVersion(app, document),
      }));
    if (!stored) return downloads;
    return [
      ...downloads,
      { name: 'add a bookmark', perform: () => this.addBookmark(app, stored) },
      { name: 'remove the document', perform: () => this.removeDocument(app, stored) },
    ];
  }

  async verifyPhone({ phone, services: { documents } }: AppProcess): Promise<void> {
    const records = documents.repository.getRecords();
    this.expected.verifyState(
      records.map((stored) => ({
        version: stored.document.version,
        bookmarks: stored.bookmarkedPageNumbers,
      })),
    );
    for (const stored of records) {
      const source = this.versions.find(
        ({ document }) => document.version === stored.document.version,
      );
      const bytes = phone.files.get(documents.getPdfUri(stored));
      expect(bytes?.join()).toBe(source?.bytes.join());
      if (stored.textStatus === 'ready') {
        expect(await documents.searchIndexes.readIndex(stored)).toHaveLength(1);
      }
    }
    const ownedNames = records.flatMap(({ fileStem }) => [`${fileStem}.pdf`, `${fileStem}.json`]);
    expect([...phone.files.keys()].filter((name) => !ownedNames.includes(name))).toEqual([]);
  }

  private async downloadVersion(app: AppProcess, document: AssociationDocument): Promise<void> {
    const {
      member,
      services: { documents },
    } = app;
    const previous = this.expected.confirmed;
    const next = [{ version: document.version, bookmarks: previous[0]?.bookmarks ?? [] }];
    await this.expected.applyChange(next, () => documents.downloadDocument(document, member));
    const download = documents.downloads.getState()[getDownloadKey(document.id, member.account)];
    if (download?.status === 'failed') this.expected.confirmState(previous);
  }

  private addBookmark({ services }: AppProcess, stored: StoredDocument): Promise<void> {
    const pageNumber = stored.bookmarkedPageNumbers.length + 1;
    const bookmarks = [...stored.bookmarkedPageNumbers, pageNumber];
    return this.expected.applyChange([{ version: stored.document.version, bookmarks }], () =>
      services.documents.toggleBookmark(stored, pageNumber),
    );
  }

  private removeDocument({ services, member }: AppProcess, stored: StoredDocument): Promise<void> {
    return this.expected.applyChange([], () =>
      services.documents.removeDocument(stored, member.account),
    );
  }
}
