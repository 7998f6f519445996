import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { DEFAULT_MAX_FONT_SCALE, TARGET_SIZE, TYPOGRAPHY } from '@/constants/theme';
import { findAdjacentMatch, findMatchingPages, type SearchIndex } from '@/domain/documents/search';
import { createSnippet } from '@/domain/documents/snippet';

import { SnippetText } from './snippet-text';

const SNIPPET_LINE_COUNT = 2;

interface MatchNavigatorProps {
  index: SearchIndex;
  query: string;
  pageNumber: number;
  onGoToPage(pageNumber: number): void;
  onShowResults(): void;
  onEnd(): void;
}

/** Steps through the matching pages. It quotes the match, because the PDF view cannot mark it. */
export function MatchNavigator({
  index,
  query,
  pageNumber,
  onGoToPage,
  onShowResults,
  onEnd,
}: MatchNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const textScale = Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE);
  const matches = useMemo(() => findMatchingPages(index, query), [index, query]);
  const matchIndex = matches.findIndex((match) => match.pageNumber === pageNumber);
  const currentMatch = matches[matchIndex];

  function goToAdjacentMatch(direction: 'next' | 'previous'): void {
    const match = findAdjacentMatch(matches, pageNumber, direction);
    if (match) onGoToPage(match.pageNumber);
  }

  return (
    <Column gap="sm">
      <Row gap="xs">
        <Touchable
          accessibilityHint={t('documents.search.showResults')}
          onPress={onShowResults}
          style={styles.summary}
        >
          <AppText variant="bodyStrong" color="accent" aria-live="polite">
            {currentMatch
              ? t('documents.search.position', { position: matchIndex + 1, total: matches.length })
              : t('documents.search.pageCount', { count: matches.length })}
          </AppText>
        </Touchable>
        <IconButton
          icon="chevron-up"
          label={t('documents.search.previous')}
          onPress={() => goToAdjacentMatch('previous')}
        />
        <IconButton
          icon="chevron-down"
          label={t('documents.search.next')}
          onPress={() => goToAdjacentMatch('next')}
        />
        <IconButton icon="close" color="muted" label={t('documents.search.end')} onPress={onEnd} />
      </Row>
      {/* A constant height keeps the PDF view from resizing while it scrolls. */}
      <Column style={{ height: SNIPPET_LINE_COUNT * TYPOGRAPHY.body.lineHeight * textScale }}>
        {currentMatch ? (
          <SnippetText
            snippet={createSnippet(currentMatch.page, query)}
            numberOfLines={SNIPPET_LINE_COUNT}
          />
        ) : (
          <AppText color="muted" numberOfLines={SNIPPET_LINE_COUNT}>
            {t('documents.search.notOnPage', { query: query.trim() })}
          </AppText>
        )}
      </Column>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: TARGET_SIZE.minimum, justifyContent: 'center' },
});
