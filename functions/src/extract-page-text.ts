import { getDocumentProxy } from 'unpdf';

import { MAX_PAGE_COUNT } from '@/domain/documents/document';
import { cleanPageText } from '@/domain/documents/page-text';

import { IndexingError } from './indexing-error';

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

/** pdf.js logs its warnings to stdout at any higher level. */
const ERRORS_ONLY_VERBOSITY = 0;

/** Returns one string per page. Rejects with an `IndexingError` if the PDF cannot be indexed. */
export async function extractPageTexts(pdfBytes: Uint8Array): Promise<string[]> {
  let pdf: Pdf | undefined;
  try {
    // pdf.js refuses a Buffer and detaches the array that it is given, so it gets a copy.
    pdf = await getDocumentProxy(new Uint8Array(pdfBytes), { verbosity: ERRORS_ONLY_VERBOSITY });
    return await readPages(pdf);
  } catch (error) {
    if (error instanceof IndexingError) throw error;
    const isEncrypted = error instanceof Error && error.name === 'PasswordException';
    throw new IndexingError(isEncrypted ? 'encrypted' : 'invalid-pdf', String(error));
  } finally {
    await pdf?.destroy();
  }
}

async function readPages(pdf: Pdf): Promise<string[]> {
  if (pdf.numPages > MAX_PAGE_COUNT) {
    const message = `The PDF has ${pdf.numPages} pages; the limit is ${MAX_PAGE_COUNT}.`;
    throw new IndexingError('too-many-pages', message);
  }
  // unpdf's extractText loads all pages at once; one at a time keeps memory use bounded.
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const runs = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''));
    pageTexts.push(cleanPageText(runs.join('')));
    page.cleanup();
  }
  return pageTexts;
}
