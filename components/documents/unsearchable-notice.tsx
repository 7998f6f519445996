import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { MAX_PAGE_COUNT } from '@/domain/documents/document';
import type { DocumentListItem } from '@/domain/documents/stored-document';
import { useDocumentLabels } from '@/hooks/documents/use-document-labels';
import { useDownload } from '@/hooks/documents/use-download';
import { useFormatters } from '@/hooks/use-formatters';

interface UnsearchableNoticeProps {
  item: DocumentListItem;
  /** `banner` sits above the results of other documents; `page` stands in for any results. */
  variant: 'banner' | 'page';
}

/** Says why a stored document cannot be searched, and renders nothing if it can. */
export function UnsearchableNotice({ item, variant }: UnsearchableNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeFailure } = useDocumentLabels();
  const { state, start } = useDownload(item.document);
  const { document, stored, hasUpdate } = item;
  if (!stored || stored.textStatus === 'ready') return null;

  const reason = hasUpdate && stored.textStatus === 'pending' ? 'outdated' : stored.textStatus;
  const message = t(`documents.search.unavailable.${reason}`, {
    title: document.title,
    limit: formatNumber(MAX_PAGE_COUNT),
  });
  if (variant === 'banner') return <Banner tone="muted" message={message} />;

  const action = {
    label: t(hasUpdate ? 'documents.actions.update' : 'documents.actions.downloadAgain'),
    isBusy: state?.status === 'downloading',
    onPress: start,
  };
  return (
    <EmptyState
      icon={reason === 'pending' ? 'time-outline' : 'scan-outline'}
      tone="muted"
      title={t('documents.search.unavailableTitle')}
      message={state?.status === 'failed' ? describeFailure(state.failure) : message}
      action={hasUpdate || reason === 'failed' ? action : undefined}
    />
  );
}
