import { where } from 'firebase/firestore/lite';
import { z } from 'zod';

import { achievementSchema, badgeSchema, type Achievement, type Badge } from '@/domain/awards';
import { sortNewestFirst } from '@/domain/sorting';
import type { AccountScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

const achievementListSchema = z.array(achievementSchema);
const badgeListSchema = z.array(badgeSchema);

function fetchMemberRecords<Item>(
  { account, backend }: AccountScope,
  path: string,
  schema: z.ZodType<Item>,
): Promise<Item[]> {
  return backend.getRecords(path, schema, where('memberId', '==', account.memberId));
}

/** Newest first, and within a day the best placing first. */
export function getAchievementsResource(scope: AccountScope): Resource<Achievement[]> {
  return {
    key: ['achievements'],
    schema: achievementListSchema,
    fetchData: async () => {
      const achievements = await fetchMemberRecords(scope, 'achievements', achievementSchema);
      achievements.sort((left, right) => left.placing - right.placing);
      return sortNewestFirst(achievements, ({ date }) => date);
    },
  };
}

/** Newest first. */
export function getBadgesResource(scope: AccountScope): Resource<Badge[]> {
  return {
    key: ['badges'],
    schema: badgeListSchema,
    fetchData: async () => {
      const badges = await fetchMemberRecords(scope, 'badges', badgeSchema);
      return sortNewestFirst(badges, ({ awardedOn }) => awardedOn);
    },
  };
}
