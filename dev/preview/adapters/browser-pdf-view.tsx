import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { PdfViewProps } from '@/types/document-adapters';

import { readFileAtUri } from './browser-files';
import { BrowserPdfPage } from './browser-pdf-page';

const PAGE_GAP = 10;
const ZOOMED_SCALE = 2;
const MOUNTED_PAGE_OFFSETS = [-1, 0, 1, 2, 3];

interface LoadedPdf {
  pdf: PDFDocumentProxy;
  /** Of the first page. Every page gets a box of this shape. */
  aspectRatio: number;
}

async function loadPdf(uri: string): Promise<LoadedPdf> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/generated/pdf.worker.min.mjs';
  const pdf = await pdfjs.getDocument({
    data: await readFileAtUri(uri),
    standardFontDataUrl: '/generated/standard_fonts/',
    useSystemFonts: false,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pdf, aspectRatio: width / height };
}

/** Stands in for react-native-pdf with pdf.js. A double click zooms. */
export function BrowserPdfView(props: PdfViewProps): ReactNode {
  const [loadedPdf, setLoadedPdf] = useState<LoadedPdf | null>(null);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const handleError = useEffectEvent(props.onError);
  const handleLoad = useEffectEvent((loaded: LoadedPdf) => {
    setLoadedPdf(loaded);
    props.onLoad(loaded.pdf.numPages);
  });

  useEffect(() => {
    const loading = loadPdf(props.uri);
    loading.then(handleLoad, handleError);
    return () =>
      void loading.then(
        ({ pdf }) => pdf.destroy(),
        () => undefined,
      );
  }, [props.uri]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that is covered by another has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {loadedPdf && size && <PageScroller {...props} {...loadedPdf} size={size} />}
    </View>
  );
}

function PageScroller({
  ref,
  pdf,
  aspectRatio,
  size,
  initialPageNumber,
  onPageChange,
  onError,
}: PdfViewProps & LoadedPdf & { size: LayoutRectangle }): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [pageNumber, setPageNumber] = useState(Math.min(initialPageNumber, pdf.numPages));
  const [scale, setScale] = useState(1);
  const width = size.width * scale;
  const height = width / aspectRatio;
  const getPageTop = (number: number): number => (number - 1) * (height + PAGE_GAP);
  const goToPage = (number: number): void => {
    scrollerRef.current?.scrollTo(0, getPageTop(number));
  };

  useImperativeHandle(ref, () => ({ goToPage }));
  const restorePage = useEffectEvent(() => goToPage(pageNumber));
  useLayoutEffect(() => restorePage(), [width]);

  function handleScroll(scrollTop: number): void {
    const visiblePageNumber = Math.min(Math.round(scrollTop / getPageTop(2)) + 1, pdf.numPages);
    if (visiblePageNumber === pageNumber) return;
    setPageNumber(visiblePageNumber);
    onPageChange(visiblePageNumber);
  }

  const mountedPageNumbers = MOUNTED_PAGE_OFFSETS.map((offset) => pageNumber + offset).filter(
    (number) => number >= 1 && number <= pdf.numPages,
  );
  const contentHeight = getPageTop(pdf.numPages) + Math.max(height, size.height);
  return (
    <div
      ref={scrollerRef}
      tabIndex={0}
      style={{ height: '100%', overflow: 'auto' }}
      onScroll={({ currentTarget }) => handleScroll(currentTarget.scrollTop)}
      onDoubleClick={() => setScale(scale === 1 ? ZOOMED_SCALE : 1)}
    >
      <div style={{ position: 'relative', width, height: contentHeight }}>
        {mountedPageNumbers.map((number) => (
          <BrowserPdfPage
            key={number}
            pdf={pdf}
            pageNumber={number}
            style={{ position: 'absolute', top: getPageTop(number), width, height }}
            onError={onError}
          />
        ))}
      </div>
    </div>
  );
}
