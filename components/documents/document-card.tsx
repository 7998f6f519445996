import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import type { DocumentListItem } from '@/domain/documents/stored-document';
import { useDocumentLabels } from '@/hooks/documents/use-document-labels';
import { useDocumentRoutes } from '@/hooks/documents/use-document-routes';

import { DocumentActions } from './document-actions';
import { DocumentCover } from './document-cover';

interface DocumentCardProps {
  item: DocumentListItem;
  onRemove(): void;
}

export function DocumentCard({ item, onRemove }: DocumentCardProps): ReactNode {
  const router = useRouter();
  const { getViewerRoute } = useDocumentRoutes();
  const { formatVersion, formatSize } = useDocumentLabels();
  // The card describes the version that a tap opens.
  const document = item.stored?.document ?? item.document;

  return (
    <Card>
      <Column gap="md" testID={`document-${document.id}`}>
        <Touchable role="link" onPress={() => router.navigate(getViewerRoute({ id: document.id }))}>
          <Row gap="md">
            <DocumentCover kind={document.kind} />
            <Column fill>
              <AppText variant="section">{document.title}</AppText>
              <AppText variant="caption" color="muted">
                {formatVersion(document)} · {formatSize(document.sizeBytes)}
              </AppText>
            </Column>
            <Icon name="chevron-forward" size="sm" color="muted" />
          </Row>
        </Touchable>
        <DocumentActions item={item} onRemove={onRemove} />
      </Column>
    </Card>
  );
}
