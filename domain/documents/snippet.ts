import type { IndexedPage } from './search';
import { foldText, mapFoldedRanges, type TextRange } from './text-folding';

const LEADING_CONTEXT_LENGTH = 36;
const TRAILING_CONTEXT_LENGTH = 110;

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

export interface Snippet {
  segments: SnippetSegment[];
  /** Counts the whole page, not only the snippet. */
  occurrenceCount: number;
}

/** Returns the text around the first occurrence of `query`. Call it only for visible results. */
export function createSnippet({ text, foldedText }: IndexedPage, query: string): Snippet {
  const occurrences = findOccurrences(foldedText, foldText(query));
  const foldedLimit = (occurrences[0]?.end ?? 0) + TRAILING_CONTEXT_LENGTH;
  const ranges = mapFoldedRanges(
    text,
    occurrences.filter(({ end }) => end <= foldedLimit),
  );
  const context = getContextRange(text, ranges[0] ?? { start: 0, end: 0 });

  const segments: SnippetSegment[] = [];
  let offset = context.start;
  function appendSegment(end: number, isMatch: boolean): void {
    if (end <= offset) return;
    segments.push({ text: text.slice(offset, end), isMatch });
    offset = end;
  }

  if (context.start > 0) segments.push({ text: '… ', isMatch: false });
  for (const range of ranges.filter(({ end }) => end <= context.end)) {
    appendSegment(range.start, false);
    appendSegment(range.end, true);
  }
  appendSegment(context.end, false);
  if (context.end < text.length) segments.push({ text: '\u00a0…', isMatch: false });
  return { segments, occurrenceCount: occurrences.length };
}

function findOccurrences(foldedText: string, foldedQuery: string): TextRange[] {
  const occurrences: TextRange[] = [];
  let start = foldedQuery === '' ? -1 : foldedText.indexOf(foldedQuery);
  while (start !== -1) {
    const end = start + foldedQuery.length;
    occurrences.push({ start, end });
    start = foldedText.indexOf(foldedQuery, end);
  }
  return occurrences;
}

/** Extends `match` in both directions, and ends at a word boundary where there is one. */
function getContextRange(text: string, match: TextRange): TextRange {
  let start = Math.max(0, match.start - LEADING_CONTEXT_LENGTH);
  const firstSpace = text.indexOf(' ', start - 1);
  if (start > 0 && firstSpace !== -1 && firstSpace < match.start) start = firstSpace + 1;

  let end = Math.min(text.length, match.end + TRAILING_CONTEXT_LENGTH);
  const lastSpace = text.lastIndexOf(' ', end);
  if (end < text.length && lastSpace >= match.end) end = lastSpace;
  return { start, end };
}
