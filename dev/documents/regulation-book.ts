import type { PDFPage } from 'pdf-lib';

import {
  addPage,
  COLORS,
  CONTENT_WIDTH,
  createBook,
  drawParagraph,
  drawRightAligned,
  MARGIN,
  type Book,
} from './book-layout';

/** One page of numbered clauses, optionally followed by a two-column table. */
export interface Chapter {
  title: string;
  clauses: [heading: string, text: string][];
  table?: [label: string, value: string][];
}

export interface Regulation {
  title: string;
  subtitle: string;
  chapters: Chapter[];
}

const FIRST_CHAPTER_PAGE_NUMBER = 3;
const CLAUSE_INDENT = 40;
const ROW_HEIGHT = 22;

export async function createRegulationPdf(
  { title, subtitle, chapters }: Regulation,
  edition: string,
): Promise<Uint8Array> {
  const book = await createBook(title, subtitle, edition);
  drawContents(book, chapters);
  chapters.forEach((chapter, index) => drawChapter(book, chapter, index + 1));
  return book.pdf.save();
}

function drawContents(book: Book, chapters: Chapter[]): void {
  const [page, top] = addPage(book, book.title, 'Contents');
  chapters.forEach(({ title }, index) => {
    const y = top - index * ROW_HEIGHT;
    drawParagraph(book, page, `§ ${index + 1}`, { y, color: COLORS.muted });
    drawParagraph(book, page, title, { x: MARGIN + CLAUSE_INDENT, y });
    drawRightAligned(book, page, String(FIRST_CHAPTER_PAGE_NUMBER + index), y, 13);
  });
}

function drawChapter(book: Book, { title, clauses, table }: Chapter, chapterNumber: number): void {
  const [page, top] = addPage(book, `${book.title} · § ${chapterNumber}`, title);
  const x = MARGIN + CLAUSE_INDENT;
  const font = book.boldFont;
  let y = top;
  clauses.forEach(([heading, text], index) => {
    drawParagraph(book, page, `${chapterNumber}.${index + 1}`, { y, font, color: COLORS.accent });
    y = drawParagraph(book, page, heading, { x, y, font });
    y = drawParagraph(book, page, text, { x, y }) - 16;
  });
  if (table) drawTable(book, page, table, y - 4);
}

function drawTable(book: Book, page: PDFPage, rows: [string, string][], top: number): void {
  rows.forEach(([label, value], index) => {
    const y = top - index * ROW_HEIGHT;
    if (index % 2 === 0) {
      const size = { width: CONTENT_WIDTH + 16, height: ROW_HEIGHT };
      page.drawRectangle({ x: MARGIN - 8, y: y - 7, ...size, color: COLORS.tint });
    }
    drawParagraph(book, page, label, { y, size: 12 });
    drawRightAligned(book, page, value, y, 12);
  });
}
