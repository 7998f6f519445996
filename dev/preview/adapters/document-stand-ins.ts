import type { Adapters } from '@/types/adapters';

import { createBrowserFiles } from './browser-files';
import { BrowserPdfView } from './browser-pdf-view';

export function createDocumentStandIns(): Pick<Adapters, 'files' | 'PdfView'> {
  return { files: createBrowserFiles(), PdfView: BrowserPdfView };
}
