import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useDocumentLabels } from '@/hooks/documents/use-document-labels';

interface DownloadProgressProps {
  title: string;
  receivedBytes: number;
  totalBytes: number;
  onCancel(): void;
}

export function DownloadProgress({
  title,
  receivedBytes,
  totalBytes,
  onCancel,
}: DownloadProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatProgress } = useDocumentLabels();
  return (
    <Row gap="md">
      <Column fill gap="xs">
        <AppText variant="caption" color="muted">
          {formatProgress(receivedBytes, totalBytes)}
        </AppText>
        <ProgressBar
          fraction={totalBytes > 0 ? receivedBytes / totalBytes : 0}
          label={t('documents.download.progressLabel', { title })}
        />
      </Column>
      <Button
        size="small"
        variant="secondary"
        label={t('common.cancel')}
        accessibilityLabel={t('documents.actions.label', { action: t('common.cancel'), title })}
        onPress={onCancel}
      />
    </Row>
  );
}
