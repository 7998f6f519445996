/** A gap wider than this many font sizes separates two columns, not two words. */
const MIN_GUTTER_EM = 1;
const LINE_END_HYPHEN = /[a-zäöüß]-$/;

/** A piece of text as the PDF draws it. Positions and sizes are in the page's units. */
export interface TextRun {
  text: string;
  left: number;
  width: number;
  fontSize: number;
  endsLine: boolean;
}

/** The part of a line that lies within one column. */
interface LineSegment {
  text: string;
  left: number;
  endsLine: boolean;
}

/**
 * Returns a page's text in drawing order, which is normally the reading order. Columns that are
 * drawn row by row are separated if that order would split a hyphenated word.
 */
export function joinTextRuns(runs: readonly TextRun[]): string {
  return joinSegments(splitIntoSegments(runs));
}

function splitIntoSegments(runs: readonly TextRun[]): LineSegment[] {
  const segments: LineSegment[] = [];
  let previousRight = 0;
  for (const { text, left, width, fontSize, endsLine } of runs) {
    const segment = segments.at(-1);
    // pdf.js fills a gap with a blank run that is as wide as the gap.
    const isBlank = text.trim() === '';
    const followsGutter = !isBlank && left - previousRight > MIN_GUTTER_EM * fontSize;
    if (!segment || segment.endsLine || followsGutter) {
      segments.push({ text, left, endsLine });
    } else {
      segment.text += text;
      segment.endsLine = endsLine;
    }
    if (!isBlank) previousRight = left + width;
  }
  return segments;
}

function joinSegments(segments: readonly LineSegment[]): string {
  const columnLeft = segments.find((_segment, index) => {
    const previous = segments[index - 1];
    return previous && !previous.endsLine && LINE_END_HYPHEN.test(previous.text.trimEnd());
  })?.left;
  if (columnLeft === undefined) {
    return segments.map(({ text, endsLine }) => (endsLine ? `${text}\n` : text)).join('');
  }
  const isRight = ({ left }: LineSegment): boolean => Math.round(left) >= Math.round(columnLeft);
  return [...segments.filter((segment) => !isRight(segment)), ...segments.filter(isRight)]
    .map(({ text }) => text.trimEnd())
    .join('\n');
}
