import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useDocumentList } from '@/hooks/documents/use-document-list';
import type { ViewerParams } from '@/hooks/documents/use-document-routes';
import { useGoBack } from '@/hooks/use-go-back';

import { DocumentViewer } from './document-viewer';

export function DocumentViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const params = useLocalSearchParams<ViewerParams>();
  const list = useDocumentList();
  const item =
    list.data?.find(({ document }) => document.id === params.id) ??
    list.data?.find(({ document }) => document.kind === params.id);

  if (item) {
    return (
      <Screen>
        <DocumentViewer key={item.document.id} item={item} params={params} />
      </Screen>
    );
  }
  const hasServerList = list.data !== undefined && list.updatedAtMs !== null;
  return (
    <Screen>
      <StackHeader title={t('documents.title')} />
      <ScrollBody>
        {hasServerList ? (
          <EmptyState
            icon="document-outline"
            tone="muted"
            title={t('documents.viewer.missingTitle')}
            message={t('documents.viewer.missingMessage')}
            action={{ variant: 'secondary', label: t('common.back'), onPress: goBack }}
          />
        ) : (
          <QueryFallback query={list} hasHero rowCount={0} />
        )}
      </ScrollBody>
    </Screen>
  );
}
