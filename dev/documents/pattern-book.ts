import { LineCapStyle, rgb, type PDFPage, type PDFPageDrawSVGOptions } from 'pdf-lib';

import {
  addPage,
  COLORS,
  CONTENT_WIDTH,
  createBook,
  drawParagraph,
  MARGIN,
  type Book,
} from './book-layout';
import { PATTERNS, type Gait, type Pattern } from './patterns';

const ARENA_HEIGHT = 240;
const SAND_COLOR = rgb(0.98, 0.95, 0.89);
const POLE_COLOR = rgb(0.6, 0.42, 0.24);

const GAIT_STYLES: Record<Gait, PDFPageDrawSVGOptions> = {
  Walk: { borderColor: COLORS.muted, borderDashArray: [0.1, 5] },
  Jog: { borderColor: rgb(0, 0.47, 0.54), borderDashArray: [7, 6] },
  Lope: { borderColor: COLORS.accent },
  'Back-up': { borderColor: rgb(0.73, 0.14, 0.14), borderDashArray: [8, 4, 0.1, 4] },
};
const LINE_STYLE = { borderWidth: 2.2, borderLineCap: LineCapStyle.Round };

export async function createPatternBookPdf(edition: string): Promise<Uint8Array> {
  const subtitle = 'Patterns for Horsemanship, Trail, Reining and Ranch Riding';
  const book = await createBook('Pattern book', subtitle, edition);
  for (const pattern of PATTERNS) drawPattern(book, pattern);
  return book.pdf.save();
}

function drawPattern(book: Book, { title, divisions, manoeuvres, obstacles }: Pattern): void {
  const [page, top] = addPage(book, divisions, title);
  const origin = { x: MARGIN, y: top + 8 };
  const arenaBottom = origin.y - ARENA_HEIGHT;
  page.drawRectangle({
    x: MARGIN,
    y: arenaBottom,
    width: CONTENT_WIDTH,
    height: ARENA_HEIGHT,
    color: SAND_COLOR,
    borderColor: POLE_COLOR,
    borderWidth: 1,
  });
  if (obstacles) {
    page.drawSvgPath(obstacles, {
      ...origin,
      ...LINE_STYLE,
      borderWidth: 4,
      borderColor: POLE_COLOR,
    });
  }
  for (const { gait, path } of manoeuvres) {
    page.drawSvgPath(path, { ...origin, ...LINE_STYLE, ...GAIT_STYLES[gait] });
  }
  manoeuvres.forEach(({ path }, index) => {
    const [startX = 0, startY = 0] = path.split(' ').slice(1, 3).map(Number);
    drawNumber(book, page, index + 1, origin.x + startX, origin.y - startY);
  });
  drawLegend(book, page, arenaBottom - 20);

  let y = arenaBottom - 56;
  manoeuvres.forEach(({ instruction }, index) => {
    drawNumber(book, page, index + 1, MARGIN + 8, y + 4);
    y = drawParagraph(book, page, instruction, { x: MARGIN + 26, y, size: 12 }) - 10;
  });
}

function drawNumber(book: Book, page: PDFPage, number: number, x: number, y: number): void {
  page.drawCircle({ x, y, size: 8, color: COLORS.cover });
  const style = { size: 9, font: book.boldFont, color: COLORS.white };
  page.drawText(String(number), { x: x - 2.5, y: y - 3.2, ...style });
}

function drawLegend(book: Book, page: PDFPage, y: number): void {
  Object.entries(GAIT_STYLES).forEach(([gait, style], index) => {
    const x = MARGIN + (index * CONTENT_WIDTH) / 4;
    page.drawSvgPath('M 0 0 H 32', { x, y: y + 3, ...LINE_STYLE, ...style });
    drawParagraph(book, page, gait, { x: x + 39, y, size: 9, color: COLORS.muted });
  });
}
