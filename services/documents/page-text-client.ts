import type { AssociationDocument } from '@/domain/documents/document';
import {
  getPageTextPath,
  INDEX_STATUS_ID,
  indexStatusSchema,
  pageTextChunkSchema,
  splitIntoPages,
} from '@/domain/documents/page-text';
import { createSearchIndex, hasSearchableText, type SearchIndex } from '@/domain/documents/search';
import type { TextStatus } from '@/domain/documents/stored-document';
import type { BackendClient } from '@/services/backend-client';

export type PageTextSource = Pick<BackendClient, 'getRecord'>;

export type PageTextResult =
  { textStatus: 'ready'; index: SearchIndex } | { textStatus: Exclude<TextStatus, 'ready'> };

/** Fetches the text of exactly the file that `document` describes, by version and measured size. */
export async function fetchPageText(
  backend: PageTextSource,
  document: AssociationDocument,
): Promise<PageTextResult> {
  const path = getPageTextPath(document.id);
  const status = await backend.getRecord(`${path}/${INDEX_STATUS_ID}`, indexStatusSchema);
  if (status?.version !== document.version || status.state === 'indexing') {
    return { textStatus: 'pending' };
  }
  if (status.state === 'failed') {
    return { textStatus: status.failure === 'too-many-pages' ? status.failure : 'failed' };
  }
  if (status.sizeBytes !== document.sizeBytes) return { textStatus: 'failed' };

  // One chunk at a time: each has its own timeout, and folding blocks the thread only briefly.
  const index: SearchIndex = [];
  let unfinishedPage = '';
  for (const chunkId of status.chunkIds) {
    const chunk = await backend.getRecord(`${path}/${chunkId}`, pageTextChunkSchema);
    if (!chunk) return { textStatus: 'pending' };
    const { pageTexts, remainder } = splitIntoPages(unfinishedPage + chunk.text);
    index.push(...createSearchIndex(pageTexts));
    unfinishedPage = remainder;
  }
  return hasSearchableText(index) ? { textStatus: 'ready', index } : { textStatus: 'no-text' };
}
