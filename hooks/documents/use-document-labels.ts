import { useTranslation } from 'react-i18next';

import {
  BYTES_PER_MEGABYTE,
  MAX_DOCUMENT_MEGABYTES,
  type AssociationDocument,
} from '@/domain/documents/document';
import { useFormatters } from '@/hooks/use-formatters';
import type { DownloadFailure } from '@/services/documents/pdf-download';

const BYTES_PER_KILOBYTE = 1_000;

interface DocumentLabels {
  formatVersion(document: AssociationDocument): string;
  formatSize(sizeBytes: number): string;
  formatProgress(receivedBytes: number, totalBytes: number): string;
  describeFailure(failure: DownloadFailure): string;
}

export function useDocumentLabels(): DocumentLabels {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const isInMegabytes = (sizeBytes: number): boolean => sizeBytes >= BYTES_PER_MEGABYTE / 10;

  /** Formats `bytes` in the unit that suits `totalBytes`, without naming it. */
  const formatAmount = (bytes: number, totalBytes: number): string =>
    isInMegabytes(totalBytes)
      ? formatNumber(bytes / BYTES_PER_MEGABYTE, 1)
      : formatNumber(Math.ceil(bytes / BYTES_PER_KILOBYTE), 0);

  const formatSize = (sizeBytes: number): string =>
    t(isInMegabytes(sizeBytes) ? 'documents.megabytes' : 'documents.kilobytes', {
      size: formatAmount(sizeBytes, sizeBytes),
    });

  return {
    formatSize,
    formatVersion: ({ publishedAt }) => t('documents.version', { date: formatDate(publishedAt) }),
    formatProgress: (receivedBytes, totalBytes) =>
      t('documents.download.progress', {
        received: formatAmount(receivedBytes, totalBytes),
        total: formatSize(totalBytes),
      }),
    describeFailure: (failure) =>
      t(`documents.failures.${failure}`, { limit: MAX_DOCUMENT_MEGABYTES }),
  };
}
