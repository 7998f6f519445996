import { z } from 'zod';

import { getAccountScopeName, type Account } from '@/domain/account';

import { compareDocuments, documentSchema, type AssociationDocument } from './document';

/** `pending` and `failed` are asked for again; `no-text` is a scan. */
const textStatusSchema = z.enum(['pending', 'ready', 'no-text', 'too-many-pages', 'failed']);
export type TextStatus = z.infer<typeof textStatusSchema>;

/** A downloaded version. One storage write replaces all of it, so its parts always agree. */
export const storedDocumentSchema = z.object({
  /** Stays the same across updates. */
  storageKey: z.string(),
  /** The account that may see this copy, or `null` for a public document. */
  ownerKey: z.string().nullable(),
  /** The record as it was at download time, with the file's measured `sizeBytes`. */
  document: documentSchema,
  /** The name of the PDF and of its search index, without an extension. */
  fileStem: z.string(),
  textStatus: textStatusSchema,
  lastPageNumber: z.number(),
  bookmarkedPageNumbers: z.array(z.number()),
});
export type StoredDocument = z.infer<typeof storedDocumentSchema>;

export interface DocumentListItem {
  /** The server's record, or the stored one if the server's list does not have it. */
  document: AssociationDocument;
  stored: StoredDocument | null;
  hasUpdate: boolean;
}

export function getOwnerKey(document: AssociationDocument, account: Account | null): string | null {
  return document.public || account === null ? null : getAccountScopeName(account);
}

/** Returns the copy of `documentId` that `account` may see; `null` is a signed-out visitor. */
export function findStoredDocument(
  storedDocuments: readonly StoredDocument[],
  documentId: string,
  account: Account | null,
): StoredDocument | null {
  const copies = storedDocuments.filter(({ document }) => document.id === documentId);
  const ownCopy =
    account && copies.find(({ ownerKey }) => ownerKey === getAccountScopeName(account));
  return ownCopy ?? copies.find(({ ownerKey }) => ownerKey === null) ?? null;
}

/** Returns the record of a finished download. It takes over the bookmarks of the copy it replaces. */
export function createStoredDocument(
  storedDocuments: readonly StoredDocument[],
  document: AssociationDocument,
  account: Account | null,
  fileStem: string,
): StoredDocument {
  const previous = findStoredDocument(storedDocuments, document.id, account);
  return {
    storageKey: previous?.storageKey ?? fileStem,
    ownerKey: getOwnerKey(document, account),
    document,
    fileStem,
    textStatus: 'pending',
    lastPageNumber: previous?.document.version === document.version ? previous.lastPageNumber : 1,
    bookmarkedPageNumbers: previous?.bookmarkedPageNumbers ?? [],
  };
}

/** Merges the server's list with the downloads, which stay listed without that list. */
export function createDocumentList(
  serverDocuments: readonly AssociationDocument[],
  storedDocuments: readonly StoredDocument[],
  account: Account | null,
): DocumentListItem[] {
  const itemsById = new Map<string, DocumentListItem>();
  for (const { document } of storedDocuments) {
    const stored = findStoredDocument(storedDocuments, document.id, account);
    if (stored) itemsById.set(document.id, { document: stored.document, stored, hasUpdate: false });
  }
  for (const document of serverDocuments) {
    const stored = itemsById.get(document.id)?.stored ?? null;
    const hasUpdate = stored !== null && stored.document.version !== document.version;
    itemsById.set(document.id, { document, stored, hasUpdate });
  }
  return [...itemsById.values()].sort((first, second) =>
    compareDocuments(first.document, second.document),
  );
}
