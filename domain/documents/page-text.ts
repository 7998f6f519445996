import { z } from 'zod';

import { idSchema } from '@/domain/fields';

/** The id of the record in `pageText` that describes the indexed version and lists its chunks. */
export const INDEX_STATUS_ID = 'status';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk fits Firestore's 1 MiB limit. */
const MAX_CHUNK_LENGTH = 250_000;
const PAGE_TERMINATOR = '\f';

const indexFailureSchema = z.enum([
  'invalid-record',
  'download-failed',
  'too-large',
  'too-many-pages',
  'encrypted',
  'invalid-pdf',
]);
export type IndexFailure = z.infer<typeof indexFailureSchema>;

const indexResultSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('indexing') }),
  z.object({ state: z.literal('failed'), failure: indexFailureSchema, message: z.string() }),
  z.object({
    state: z.literal('ready'),
    /** The measured size of the file that the text was extracted from. */
    sizeBytes: z.number(),
    pageCount: z.number(),
    chunkIds: z.array(idSchema),
  }),
]);
export type IndexResult = z.infer<typeof indexResultSchema>;

export const indexStatusSchema = z.object({ version: z.string() }).and(indexResultSchema);

export const pageTextChunkSchema = z.object({ text: z.string() });

export function getPageTextPath(documentId: string): string {
  return `documents/${documentId}/pageText`;
}

/** Turns a page's extracted lines into running text for snippets. */
export function cleanPageText(extractedText: string): string {
  return (
    extractedText
      .normalize('NFC')
      .replace(/\u00ad\s*/g, '')
      // A hyphen before a conjunction stands for an omitted word, as in "Start- und Zielbereich".
      .replace(/([a-zäöüß])-\n(?!(?:und|oder|bzw|and|or)\b)(?=[a-zäöüß])/g, '$1')
      .replace(/(\S)-\n(?=[A-ZÄÖÜ\d])/g, '$1-')
      .replace(/[\s\u0000-\u001f]+/g, ' ')
      .trim()
  );
}

/** Splits by length, not by page, so that a page of any size fits. Expects cleaned pages. */
export function splitIntoChunks(pageTexts: readonly string[]): string[] {
  const text = pageTexts.map((pageText) => pageText + PAGE_TERMINATOR).join('');
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Returns the pages that end within `text`, and the start of the page that continues after it. */
export function splitIntoPages(text: string): { pageTexts: string[]; remainder: string } {
  const pageTexts = text.split(PAGE_TERMINATOR);
  const remainder = pageTexts.pop() ?? '';
  return { pageTexts, remainder };
}
