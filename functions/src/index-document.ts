import { createHash } from 'node:crypto';

import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';

import { FUNCTIONS_REGION } from '@/domain/backend';
import { documentSchema } from '@/domain/documents/document';
import {
  getPageTextPath,
  INDEX_STATUS_ID,
  splitIntoChunks,
  type IndexResult,
} from '@/domain/documents/page-text';

import { firestore } from './database';
import { extractPageTexts } from './extract-page-text';
import { fetchPdf } from './fetch-pdf';
import { IndexingError } from './indexing-error';

const sourceSchema = documentSchema.pick({ version: true, fileUrl: true });

/** Extracts the page text of each new version. It writes only to `pageText`, never to the trigger's path. */
export const indexDocument = onDocumentWritten(
  {
    document: 'documents/{documentId}',
    region: FUNCTIONS_REGION,
    memory: '2GiB',
    timeoutSeconds: 540,
    concurrency: 1,
    maxInstances: 3,
  },
  async ({ data }) => {
    if (!data || getSourceHash(data.before) === getSourceHash(data.after)) return;
    // The status stays `indexing` if the instance runs out of time or memory.
    const isCurrent = await commitResult(data.after, { state: 'indexing' });
    if (isCurrent) await commitResult(data.after, await writePageText(data.after));
  },
);

/** Identifies a version and its file by a string that is safe in an id; `null` if deleted. */
function getSourceHash(snapshot: DocumentSnapshot): string | null {
  if (!snapshot.exists) return null;
  const source = JSON.stringify([snapshot.get('version'), snapshot.get('fileUrl')]);
  return createHash('sha256').update(source).digest('hex').slice(0, 32);
}

async function writePageText(snapshot: DocumentSnapshot): Promise<IndexResult> {
  try {
    const source = sourceSchema.safeParse(snapshot.data());
    if (!source.success) {
      const message = 'version must be a non-empty string, and fileUrl an HTTP or HTTPS URL.';
      throw new IndexingError('invalid-record', message);
    }
    const pdfBytes = await fetchPdf(source.data.fileUrl);
    const pageTexts = await extractPageTexts(pdfBytes);

    const chunkIds: string[] = [];
    for (const [chunkIndex, text] of splitIntoChunks(pageTexts).entries()) {
      const chunkId = `${getSourceHash(snapshot)}-${chunkIndex}`;
      await firestore.collection(getPageTextPath(snapshot.id)).doc(chunkId).set({ text });
      chunkIds.push(chunkId);
    }
    return { state: 'ready', sizeBytes: pdfBytes.length, pageCount: pageTexts.length, chunkIds };
  } catch (error) {
    if (!(error instanceof IndexingError)) throw error;
    logger.error(`Could not index ${snapshot.ref.path}: ${error.message}`);
    return { state: 'failed', failure: error.failure, message: error.message };
  }
}

/**
 * Deletes the text of all but the document's current version, and records `result` if `snapshot`
 * is still that version, which it returns. Events can overlap and arrive in any order.
 */
function commitResult(snapshot: DocumentSnapshot, result: IndexResult): Promise<boolean> {
  const pageText = firestore.collection(getPageTextPath(snapshot.id));
  return firestore.runTransaction(async (transaction) => {
    const currentHash = getSourceHash(await transaction.get(snapshot.ref));
    const { docs: records } = await transaction.get(pageText.select());
    for (const { id, ref } of records) {
      const isKept = currentHash !== null && (id === INDEX_STATUS_ID || id.startsWith(currentHash));
      if (!isKept) transaction.delete(ref);
    }

    const isCurrent = currentHash !== null && currentHash === getSourceHash(snapshot);
    if (isCurrent) {
      transaction.set(pageText.doc(INDEX_STATUS_ID), {
        ...result,
        version: String(snapshot.get('version')),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return isCurrent;
  });
}
