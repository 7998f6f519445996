import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/ui/message-card';
import { Section } from '@/components/ui/section';
import { SectionFallback } from '@/components/ui/section-fallback';
import { useAchievements } from '@/hooks/profile/use-achievements';

import { AchievementListItem, createAchievementItems } from './achievement-list-item';

const PREVIEW_COUNT = 3;

interface AchievementsSectionProps {
  title: string;
  emptyMessage: string;
  /** Limits the section to the placings with one horse. */
  horseId?: string;
}

/** The latest placings, with a link to all of them. */
export function AchievementsSection({
  title,
  emptyMessage,
  horseId,
}: AchievementsSectionProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useAchievements(horseId);
  const count = query.data?.length ?? 0;
  const showAll = {
    label: t('profile.showAll', { count }),
    accessibilityLabel: t('profile.achievements.showAllLabel', { count }),
    onPress: () => router.navigate(horseId ? `/achievements?horseId=${horseId}` : '/achievements'),
  };

  return (
    <Section icon="trophy" title={title} action={count > PREVIEW_COUNT ? showAll : undefined}>
      {query.data === undefined && <SectionFallback query={query} />}
      {query.data?.length === 0 && <MessageCard message={emptyMessage} />}
      {createAchievementItems(query.data ?? [], PREVIEW_COUNT).map((item) => (
        <AchievementListItem key={item.key} item={item} />
      ))}
    </Section>
  );
}
