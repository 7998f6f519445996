const WHITESPACE = '\\s\\u0000-\\u001f\\u200b-\\u200f\\u2060';
const HYPHENS = '\\-\\u00ad\\u2010-\\u2015\\u2212';
const DIACRITICS = '\\u02c6\\u02c7\\u0300-\\u036f';
const IGNORED_PATTERN = new RegExp(`[${WHITESPACE}${HYPHENS}${DIACRITICS}]+`, 'g');

/** Letters that Unicode does not decompose, and punctuation that keyboards type differently. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '⁄': '/',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns the form in which queries and pages are compared: lower case, with ligatures expanded,
 * and without diacritics, whitespace and hyphens. Each character folds independently of its
 * neighbours, which lets an offset in the result be mapped back to `text`.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

const foldedLengthByCodePoint: (number | undefined)[] = [];

function getFoldedLength(codePoint: number): number {
  return (foldedLengthByCodePoint[codePoint] ??= foldText(String.fromCodePoint(codePoint)).length);
}

/** Maps ascending, disjoint ranges of `foldText(text)` to the ranges of `text` that produced them. */
export function mapFoldedRanges(text: string, foldedRanges: readonly TextRange[]): TextRange[] {
  let offset = 0;
  let foldedOffset = 0;

  /** Moves `offset` to the character that produced the folded character at `foldedIndex`. */
  function seekCharacter(foldedIndex: number): TextRange {
    for (;;) {
      const codePoint = text.codePointAt(offset);
      if (codePoint === undefined) return { start: offset, end: offset };
      const end = offset + (codePoint > 0xffff ? 2 : 1);
      const foldedEnd = foldedOffset + getFoldedLength(codePoint);
      if (foldedEnd > foldedIndex) return { start: offset, end };
      offset = end;
      foldedOffset = foldedEnd;
    }
  }

  return foldedRanges.map(({ start, end }) => ({
    start: seekCharacter(start).start,
    end: seekCharacter(end - 1).end,
  }));
}
