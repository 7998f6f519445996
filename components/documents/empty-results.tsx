import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { foldText } from '@/domain/documents/text-folding';

interface EmptyResultsProps {
  query: string;
  isLoading: boolean;
  onClear(): void;
}

export function EmptyResults({ query, isLoading, onClear }: EmptyResultsProps): ReactNode {
  const { t } = useTranslation();
  if (foldText(query) === '') {
    return (
      <EmptyState
        icon="search"
        title={t('documents.search.promptTitle')}
        message={t('documents.search.promptMessage')}
      />
    );
  }
  if (isLoading) return <Skeleton rowCount={3} />;
  return (
    <EmptyState
      icon="search"
      tone="muted"
      title={t('documents.search.noResultsTitle')}
      message={t('documents.search.noResultsMessage', { query: query.trim() })}
      action={{ variant: 'secondary', label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}
