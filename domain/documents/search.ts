import { z } from 'zod';

import { foldText } from './text-folding';

/** One element per page. Folding is the slow step, so it runs once and its result is stored. */
export const searchIndexSchema = z.array(z.object({ text: z.string(), foldedText: z.string() }));
export type SearchIndex = z.infer<typeof searchIndexSchema>;
export type IndexedPage = SearchIndex[number];

export interface PageMatch {
  /** Starts at 1. */
  pageNumber: number;
  page: IndexedPage;
}

export function createSearchIndex(pageTexts: readonly string[]): SearchIndex {
  return pageTexts.map((text) => ({ text, foldedText: foldText(text) }));
}

/** False for a scan that has no text layer. */
export function hasSearchableText(index: SearchIndex): boolean {
  return index.some((page) => page.foldedText !== '');
}

/**
 * Returns the pages that contain `query` as plain text. It stops at each page's first occurrence,
 * so the cost does not grow with the number of occurrences.
 */
export function findMatchingPages(index: SearchIndex, query: string): PageMatch[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];
  const matches: PageMatch[] = [];
  index.forEach((page, pageIndex) => {
    if (page.foldedText.includes(foldedQuery)) matches.push({ pageNumber: pageIndex + 1, page });
  });
  return matches;
}

/** Returns the nearest match after or before `pageNumber`, wrapping around at either end. */
export function findAdjacentMatch(
  matches: readonly PageMatch[],
  pageNumber: number,
  direction: 'next' | 'previous',
): PageMatch | undefined {
  if (direction === 'next') {
    return matches.find((match) => match.pageNumber > pageNumber) ?? matches[0];
  }
  return matches.filter((match) => match.pageNumber < pageNumber).pop() ?? matches.at(-1);
}
