import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import type { QueryStatus } from '@/hooks/use-cached-query';

/** Ends a list whose remaining rows are loading, or have failed to load. */
export function IncompleteListFooter({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {query.error ? (
        <Banner
          tone="muted"
          icon="refresh"
          message={t('tournaments.incompleteList')}
          onPress={() => void query.refetch()}
        />
      ) : (
        <Skeleton rowCount={1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.sm } });
