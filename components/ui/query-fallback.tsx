import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@/hooks/use-cached-query';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';

import { EmptyState } from './empty-state';
import { Skeleton, type SkeletonProps } from './skeleton';

interface QueryFallbackProps extends SkeletonProps {
  query: QueryStatus;
}

/** What a screen shows while `query` has no data: a skeleton, or the failure with Retry. */
export function QueryFallback({ query, ...skeletonProps }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  if (!query.error) return <Skeleton {...skeletonProps} />;
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={isOnline ? 'danger' : 'muted'}
      title={t(isOnline ? 'common.loadError.title' : 'common.loadError.offlineTitle')}
      message={isOnline ? getErrorMessage(query.error) : t('common.loadError.offline')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}
