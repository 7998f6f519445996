import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import type { DocumentListItem } from '@/domain/documents/stored-document';
import { useDocumentLabels } from '@/hooks/documents/use-document-labels';
import { useDownload } from '@/hooks/documents/use-download';

import { DownloadProgress } from './download-progress';

const STATUS_CHIPS = {
  notStored: { icon: 'cloud-outline', tone: 'muted' },
  hasUpdate: { icon: 'arrow-down-circle', tone: 'warning' },
  textPending: { icon: 'time', tone: 'accent' },
  stored: { icon: 'checkmark-circle', tone: 'success' },
} as const;

function getStatus({ stored, hasUpdate }: DocumentListItem): keyof typeof STATUS_CHIPS {
  if (!stored) return 'notStored';
  if (hasUpdate) return 'hasUpdate';
  return stored.textStatus === 'pending' ? 'textPending' : 'stored';
}

interface DocumentActionsProps {
  item: DocumentListItem;
  onRemove(): void;
}

/** The lower half of a document's card: its status and what can be done about it. */
export function DocumentActions({ item, onRemove }: DocumentActionsProps): ReactNode {
  const { t } = useTranslation();
  const { describeFailure } = useDocumentLabels();
  const { state, start, cancel } = useDownload(item.document);
  const { title } = item.document;
  if (state?.status === 'downloading') {
    return <DownloadProgress {...state} title={title} onCancel={cancel} />;
  }

  function getButtonProps(
    name: 'download' | 'update' | 'retry' | 'remove',
  ): Omit<ButtonProps, 'onPress'> {
    const action = t(`documents.actions.${name}`);
    const accessibilityLabel = t('documents.actions.label', { action, title });
    return { size: 'small', label: action, accessibilityLabel };
  }

  const status = getStatus(item);
  const downloadAction = item.stored ? item.hasUpdate && 'update' : 'download';
  const primaryAction = state ? 'retry' : downloadAction;
  return (
    <>
      {state && <Banner tone="danger" message={describeFailure(state.failure)} />}
      <Row wrap gap="sm">
        <Chip label={t(`documents.status.${status}`)} {...STATUS_CHIPS[status]} />
        <Row wrap gap="sm" justify="flex-end" style={styles.buttons}>
          {item.stored && (
            <Button variant="secondary" {...getButtonProps('remove')} onPress={onRemove} />
          )}
          {primaryAction && <Button {...getButtonProps(primaryAction)} onPress={start} />}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexGrow: 1, maxWidth: '100%' } });
