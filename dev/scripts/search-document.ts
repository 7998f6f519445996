import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createSearchIndex, findMatchingPages } from '@/domain/documents/search';
import { extractPageTexts } from '@/functions/src/extract-page-text';

async function searchDocument([filePath, ...queries]: string[]): Promise<void> {
  if (filePath === undefined || queries.length === 0) {
    throw new Error('Usage: npm run -s search-document -- FILE.pdf QUERY...');
  }
  // npm runs scripts in the project root; INIT_CWD is where the command was typed.
  const pdfBytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const index = createSearchIndex(await extractPageTexts(pdfBytes));
  for (const query of queries) {
    const pages = findMatchingPages(index, query).map(({ pageNumber }) => pageNumber);
    console.log(JSON.stringify({ query, pages }));
  }
}

searchDocument(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
