import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { FreshnessLabel } from '@/components/ui/freshness-label';
import { ListBody } from '@/components/ui/list-body';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen, StackHeader } from '@/components/ui/screen';
import { useAchievements } from '@/hooks/profile/use-achievements';

import { AchievementListItem, createAchievementItems } from './achievement-list-item';

function NoAchievements(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('profile.achievements.emptyTitle')}
      message={t('profile.achievements.empty')}
      action={{
        label: t('profile.achievements.openCalendar'),
        onPress: () => router.dismissTo('/tournaments'),
      }}
    />
  );
}

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { horseId } = useLocalSearchParams<{ horseId?: string }>();
  const query = useAchievements(horseId);
  return (
    <Screen>
      <StackHeader
        title={t(horseId ? 'animals.placings.title' : 'profile.achievements.title')}
        subtitle={<FreshnessLabel query={query} align="center" />}
      />
      <ListBody
        data={createAchievementItems(query.data ?? [])}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <AchievementListItem item={item} />}
        ListEmptyComponent={query.data ? <NoAchievements /> : <QueryFallback query={query} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
