import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactNode } from 'react';

/** Twice the width of the phone frame, for dense screens and for zooming. */
const CANVAS_WIDTH = 780;

interface BrowserPdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  style: CSSProperties;
  onError(error: unknown): void;
}

/** `aria-busy` is true until the page is drawn. */
export function BrowserPdfPage({
  pdf,
  pageNumber,
  style,
  onError,
}: BrowserPdfPageProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;
    async function drawPage(): Promise<void> {
      const page = await pdf.getPage(pageNumber);
      const canvas = canvasRef.current;
      if (!isMounted || !canvas) return;
      const scale = CANVAS_WIDTH / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      canvas.ariaBusy = 'false';
    }
    drawPage().catch((error: unknown) => isMounted && handleError(error));
    return () => {
      isMounted = false;
    };
  }, [pdf, pageNumber]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${pageNumber}`}
      aria-busy
      style={{ background: 'white', objectFit: 'contain', ...style }}
    />
  );
}
