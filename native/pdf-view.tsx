import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '@/types/document-adapters';
import { logWarning } from '@/utils/logger';

const MAX_SCALE = 5;
const OPENABLE_LINK_PATTERN = /^(https?|mailto):/i;

function openLink(url: string): void {
  if (!OPENABLE_LINK_PATTERN.test(url)) return;
  Linking.openURL(url).catch((error: unknown) => logWarning(`Cannot open url ${url}`, error));
}

/**
 * After a change of any native prop, Android reloads the file and iOS returns to `page`. The props
 * therefore stay constant, and navigation uses `setPage`.
 */
function PdfFileView({
  ref,
  uri,
  initialPageNumber,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null);
  const [firstPageNumber] = useState(initialPageNumber);
  /** The page to show once the file has loaded; `null` afterwards. */
  const pendingPageNumberRef = useRef<number | null>(initialPageNumber);

  useImperativeHandle(ref, () => ({
    goToPage(pageNumber) {
      if (pendingPageNumberRef.current === null) pdfRef.current?.setPage(pageNumber);
      else pendingPageNumberRef.current = pageNumber;
    },
  }));

  function handleLoadComplete(pageCount: number): void {
    const pendingPageNumber = pendingPageNumberRef.current;
    // Android loads again when the view is reattached.
    if (pendingPageNumber === null) return;
    pendingPageNumberRef.current = null;
    pdfRef.current?.setPage(Math.min(pendingPageNumber, pageCount));
    onLoad(pageCount);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={firstPageNumber}
      // Fits the page's width.
      fitPolicy={0}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      style={styles.pdf}
      // The default indicator is an untranslated percentage.
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={handleLoadComplete}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onPressLink={openLink}
      onError={onError}
    />
  );
}

export function NativePdfView(props: PdfViewProps): ReactElement {
  return <PdfFileView key={props.uri} {...props} />;
}

const styles = StyleSheet.create({
  pdf: { flex: 1, width: '100%', height: '100%', backgroundColor: 'transparent' },
});
