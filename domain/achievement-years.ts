import type { Achievement } from './awards';
import { getYear } from './dates';

export interface AchievementYear {
  year: number;
  achievements: Achievement[];
  totalPoints: number;
}

/** Keeps the order of `achievements`, for the years and within each year. */
export function groupAchievementsByYear(achievements: readonly Achievement[]): AchievementYear[] {
  const groups = new Map<number, AchievementYear>();
  for (const achievement of achievements) {
    const year = getYear(achievement.date);
    const group = groups.get(year) ?? { year, achievements: [], totalPoints: 0 };
    group.achievements.push(achievement);
    group.totalPoints += achievement.points;
    groups.set(year, group);
  }
  return [...groups.values()];
}
