import { groupAchievementsByYear } from '@/domain/achievement-years';
import type { Achievement } from '@/domain/awards';

function createAchievement(date: string, points: number): Achievement {
  return {
    id: date,
    horseId: null,
    tournamentId: 'cup',
    className: 'Trail',
    placing: 1,
    points,
    date,
  };
}

it('sums the points of each calendar year', () => {
  const groups = groupAchievementsByYear([
    createAchievement('2027-01-01', 10),
    createAchievement('2026-12-31', 8.5),
    createAchievement('2026-01-01', 3),
  ]);

  expect(groups).toMatchObject([
    { year: 2027, totalPoints: 10, achievements: { length: 1 } },
    { year: 2026, totalPoints: 11.5, achievements: { length: 2 } },
  ]);
});
