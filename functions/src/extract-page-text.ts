import { getDocumentProxy } from 'unpdf';

import { MAX_PAGE_COUNT } from '@/domain/documents/document';
import { cleanPageText } from '@/domain/documents/page-text';
import { joinTextRuns, type TextRun } from '@/domain/documents/reading-order';

import { IndexingError } from './indexing-error';

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPage = Awaited<ReturnType<Pdf['getPage']>>;

/** pdf.js logs its warnings to stdout at any higher level. */
const ERRORS_ONLY_VERBOSITY = 0;
/** In a PDF transformation matrix `[a, b, c, d, x, y]`. */
const HORIZONTAL_TRANSLATION_INDEX = 4;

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
    pageTexts.push(cleanPageText(joinTextRuns(await readTextRuns(page))));
    page.cleanup();
  }
  return pageTexts;
}

async function readTextRuns(page: PdfPage): Promise<TextRun[]> {
  const { items } = await page.getTextContent();
  return items
    .filter((item) => 'str' in item)
    .map(({ str, transform, width, height, hasEOL }) => {
      const left = Number(transform[HORIZONTAL_TRANSLATION_INDEX]);
      return { text: str, left, width, fontSize: height, endsLine: hasEOL };
    });
}
