import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@/hooks/use-cached-query';
import { useErrorMessage } from '@/hooks/use-error-message';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Column } from './layout';
import { Skeleton } from './skeleton';

/** Like `QueryFallback`, for one section of a screen. */
export function SectionFallback({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (!query.error) return <Skeleton rowCount={1} />;
  return (
    <Card>
      <Column gap="md" align="flex-start">
        <AppText color="muted">{getErrorMessage(query.error)}</AppText>
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void query.refetch()}
        />
      </Column>
    </Card>
  );
}
