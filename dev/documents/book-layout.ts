import {
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFPage,
  type RGB,
} from 'pdf-lib';

export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A5;
export const MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export const COLORS = {
  text: rgb(0.1, 0.08, 0.16),
  muted: rgb(0.37, 0.35, 0.47),
  accent: rgb(0.4, 0.16, 0.77),
  tint: rgb(0.95, 0.93, 0.99),
  cover: rgb(0.16, 0.07, 0.34),
  coverText: rgb(0.86, 0.8, 0.96),
  silver: rgb(0.85, 0.86, 0.91),
  turquoise: rgb(0.21, 0.82, 0.86),
  white: rgb(1, 1, 1),
};

const PUBLISHER = 'Concho Western Riding Association';
const LINE_SPACING = 1.42;

export interface Book {
  pdf: PDFDocument;
  title: string;
  edition: string;
  regularFont: PDFFont;
  boldFont: PDFFont;
}

interface ParagraphOptions {
  x?: number;
  /** The baseline of the first line. */
  y: number;
  size?: number;
  font?: PDFFont;
  color?: RGB;
}

/** Creates a book with its cover. It has no timestamps, so equal input gives equal bytes. */
export async function createBook(title: string, subtitle: string, edition: string): Promise<Book> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setAuthor(PUBLISHER);
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const book = { pdf, title, edition, regularFont, boldFont };

  const page = pdf.addPage(PageSizes.A5);
  page.drawRectangle({ width: PAGE_WIDTH, height: PAGE_HEIGHT, color: COLORS.cover });
  drawConcho(page, MARGIN + 58, 450);
  const light = { color: COLORS.coverText, size: 13 };
  const heavy = { font: boldFont, color: COLORS.white };
  const y = drawParagraph(book, page, title, { ...heavy, y: 300, size: 32 });
  drawParagraph(book, page, subtitle, { ...light, y: y + 14 });
  page.drawRectangle({ x: MARGIN, y: 104, width: 44, height: 3, color: COLORS.turquoise });
  drawParagraph(book, page, edition, { ...heavy, y: 80, size: 13 });
  drawParagraph(book, page, PUBLISHER, { ...light, y: 61, size: 11 });
  return book;
}

function drawConcho(page: PDFPage, x: number, y: number): void {
  const scallopCount = 14;
  page.drawCircle({ x, y, size: 48, color: COLORS.silver });
  for (let index = 0; index < scallopCount; index += 1) {
    const angle = (2 * Math.PI * index) / scallopCount;
    const getPoint = (radius: number): { x: number; y: number } => ({
      x: x + radius * Math.cos(angle),
      y: y + radius * Math.sin(angle),
    });
    page.drawCircle({ ...getPoint(46), size: 12, color: COLORS.silver });
    page.drawLine({ start: getPoint(22), end: getPoint(36), thickness: 2, color: COLORS.muted });
  }
  page.drawCircle({ x, y, size: 14, color: COLORS.turquoise, borderColor: COLORS.muted });
}

/** Adds a page with a heading and a footer, and returns it with the first free baseline. */
export function addPage(book: Book, overline: string, heading: string): [PDFPage, number] {
  const page = book.pdf.addPage(PageSizes.A5);
  const font = book.boldFont;
  drawParagraph(book, page, overline.toUpperCase(), {
    y: 548,
    size: 9,
    font,
    color: COLORS.accent,
  });
  drawParagraph(book, page, heading, { y: 523, size: 20, font });
  page.drawRectangle({ x: MARGIN, y: 509, width: 32, height: 2, color: COLORS.accent });
  drawParagraph(book, page, book.edition, { y: 26, size: 8, color: COLORS.muted });
  drawRightAligned(book, page, String(book.pdf.getPageCount()), 26, 8);
  return [page, 484];
}

/** Wraps `text` at the right margin, and returns the baseline that follows its last line. */
export function drawParagraph(
  book: Book,
  page: PDFPage,
  text: string,
  { x = MARGIN, y, size = 13, font = book.regularFont, color = COLORS.text }: ParagraphOptions,
): number {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    const extendedLine = line === '' ? word : `${line} ${word}`;
    const isOverflowing = x + font.widthOfTextAtSize(extendedLine, size) > PAGE_WIDTH - MARGIN;
    if (isOverflowing) lines.push(line);
    line = isOverflowing ? word : extendedLine;
  }
  lines.push(line);
  const lineHeight = size * LINE_SPACING;
  page.drawText(lines.join('\n'), { x, y, size, font, color, lineHeight });
  return y - lines.length * lineHeight;
}

export function drawRightAligned(
  { boldFont: font }: Book,
  page: PDFPage,
  text: string,
  y: number,
  size: number,
): void {
  const x = PAGE_WIDTH - MARGIN - font.widthOfTextAtSize(text, size);
  page.drawText(text, { x, y, size, font, color: COLORS.accent });
}
