import type { ReactNode } from 'react';

import { groupAchievementsByYear, type AchievementYear } from '@/domain/achievement-years';
import type { Achievement } from '@/domain/awards';

import { AchievementCard } from './achievement-card';
import { AchievementYearHeading } from './achievement-year-heading';

export type AchievementItem =
  | { kind: 'year'; key: string; group: AchievementYear }
  | { kind: 'achievement'; key: string; achievement: Achievement };

/** Returns the first `maxCount` achievements, each year under a heading with its full totals. */
export function createAchievementItems(
  achievements: readonly Achievement[],
  maxCount = Infinity,
): AchievementItem[] {
  const items: AchievementItem[] = [];
  let remainingCount = maxCount;
  for (const group of groupAchievementsByYear(achievements)) {
    if (remainingCount <= 0) break;
    items.push({ kind: 'year', key: `year-${group.year}`, group });
    for (const achievement of group.achievements.slice(0, remainingCount)) {
      items.push({ kind: 'achievement', key: achievement.id, achievement });
    }
    remainingCount -= group.achievements.length;
  }
  return items;
}

export function AchievementListItem({ item }: { item: AchievementItem }): ReactNode {
  if (item.kind === 'year') return <AchievementYearHeading group={item.group} />;
  return <AchievementCard achievement={item.achievement} />;
}
