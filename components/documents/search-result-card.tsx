import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { createSnippet } from '@/domain/documents/snippet';
import type { SearchResult } from '@/hooks/documents/use-search-results';

import { SnippetText } from './snippet-text';

interface SearchResultCardProps {
  result: SearchResult;
  showsDocumentTitle: boolean;
  onPress(): void;
}

export function SearchResultCard({
  result,
  showsDocumentTitle,
  onPress,
}: SearchResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { document, pageNumber, page, query } = result;
  const snippet = useMemo(() => createSnippet(page, query), [page, query]);

  return (
    <Card role="link" onPress={onPress}>
      <Column gap="xs">
        {showsDocumentTitle && (
          <AppText variant="overline" color="accent" numberOfLines={1}>
            {document.title}
          </AppText>
        )}
        <Row gap="sm" justify="space-between">
          <AppText variant="section">{t('documents.viewer.page', { pageNumber })}</AppText>
          <AppText variant="caption" color="muted">
            {t('documents.search.occurrenceCount', { count: snippet.occurrenceCount })}
          </AppText>
        </Row>
        <SnippetText snippet={snippet} />
      </Column>
    </Card>
  );
}
