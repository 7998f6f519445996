import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import type { AssociationDocument } from '@/domain/documents/document';
import { useDocumentLabels } from '@/hooks/documents/use-document-labels';
import { useDownload } from '@/hooks/documents/use-download';

import { DocumentCover } from './document-cover';
import { DownloadProgress } from './download-progress';

interface ViewerDownloadProps {
  document: AssociationDocument;
  /** True if a stored copy exists but cannot be opened. */
  isCorrupt: boolean;
}

/** What the viewer shows until there is a file that it can open. */
export function ViewerDownload({ document, isCorrupt }: ViewerDownloadProps): ReactNode {
  const { t } = useTranslation();
  const { describeFailure, formatVersion } = useDocumentLabels();
  const { state, start, cancel } = useDownload(document);

  if (state?.status === 'downloading') {
    return (
      <Column fill gap="xxl" justify="center">
        <Column gap="xl" align="center">
          <DocumentCover kind={document.kind} scale={2} />
          <AppText color="muted">{formatVersion(document)}</AppText>
        </Column>
        <Card>
          <DownloadProgress {...state} title={document.title} onCancel={cancel} />
        </Card>
      </Column>
    );
  }
  if (state) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="danger"
        title={t('documents.download.failedTitle')}
        message={describeFailure(state.failure)}
        action={{ icon: 'refresh', label: t('documents.actions.retry'), onPress: start }}
      />
    );
  }
  return isCorrupt ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('documents.viewer.corruptTitle')}
      message={t('documents.viewer.corruptMessage')}
      action={{ label: t('documents.actions.downloadAgain'), onPress: start }}
    />
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title={t('documents.status.notStored')}
      message={t('documents.download.prompt')}
      action={{ label: t('documents.actions.download'), onPress: start }}
    />
  );
}
