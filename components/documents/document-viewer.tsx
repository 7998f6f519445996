import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useDataScope } from '@/context/data-scope-context';
import { useAppServices } from '@/context/services-context';
import type { DocumentListItem } from '@/domain/documents/stored-document';
import type { ViewerParams } from '@/hooks/documents/use-document-routes';
import { logWarning } from '@/utils/logger';

import { DocumentReader } from './document-reader';
import { ViewerDownload } from './viewer-download';

interface DocumentViewerProps {
  item: DocumentListItem;
  params: ViewerParams;
}

/** Shows the stored copy of a document, after downloading it if there is none. */
export function DocumentViewer({ item, params }: DocumentViewerProps): ReactNode {
  const { document, stored } = item;
  const { documents: library } = useAppServices();
  const scope = useDataScope();
  const [corruptFileStem, setCorruptFileStem] = useState<string | null>(null);

  // Only on opening: a download that is cancelled, or removed at sign-out, must not start again.
  const downloadIfMissing = useEffectEvent(() => {
    if (!stored) void library.downloadDocument(document, scope);
  });
  useEffect(() => downloadIfMissing(), []);

  if (!stored || stored.fileStem === corruptFileStem) {
    return (
      <>
        <StackHeader title={document.title} />
        <ScrollBody>
          <ViewerDownload document={document} isCorrupt={stored !== null} />
        </ScrollBody>
      </>
    );
  }
  return (
    <DocumentReader
      key={stored.fileStem}
      item={item}
      stored={stored}
      params={params}
      onError={(error) => {
        logWarning(`Could not open the PDF of document ${document.id}.`, error);
        setCorruptFileStem(stored.fileStem);
      }}
    />
  );
}
