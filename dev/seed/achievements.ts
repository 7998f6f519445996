import type { Achievement } from '@/domain/awards';
import type { Entry } from '@/domain/entry';
import type { Tournament } from '@/domain/tournament';

import { writeRecords } from './records';
import { getCyclicItem } from './sequences';

const RESULTS = [
  { placing: 2, points: 8.5 },
  { placing: 5, points: 3 },
  { placing: 3, points: 6.5 },
  { placing: 1, points: 10 },
  { placing: 4, points: 4.5 },
  { placing: 7, points: 1 },
  { placing: 1, points: 12 },
  { placing: 3, points: 6 },
  { placing: 6, points: 2 },
];

type SeedAchievement = Achievement & { memberId: string };

/** Returns one placing for each class that was entered at one of `finishedTournaments`. */
export function createAchievements(
  finishedTournaments: Tournament[],
  entries: Entry[],
): SeedAchievement[] {
  const starts = finishedTournaments.flatMap((tournament) =>
    entries
      .filter(({ tournamentId }) => tournamentId === tournament.id)
      .flatMap((entry) =>
        (entry.classes ?? []).map((enteredClass) => ({ tournament, entry, enteredClass })),
      ),
  );
  return starts.map(({ tournament, entry, enteredClass }, index) => ({
    id: `achievement-${index + 1}`,
    memberId: entry.memberId,
    horseId: entry.horseId,
    tournamentId: tournament.id,
    className: `${enteredClass.code} ${enteredClass.name}`,
    date: tournament.startDate,
    ...getCyclicItem(RESULTS, index),
  }));
}

export function seedAchievements(achievements: SeedAchievement[]): Promise<void> {
  return writeRecords(achievements, 'achievements');
}
