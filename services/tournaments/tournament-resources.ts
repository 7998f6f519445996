import { z } from 'zod';

import { starterCountsSchema } from '@/domain/entry';
import { idSchema } from '@/domain/fields';
import { tournamentClassSchema, tournamentSchema, type Tournament } from '@/domain/tournament';
import type { DataScope } from '@/services/data-scope';
import type { Resource } from '@/services/query-cache';

const classListSchema = z.object({
  classes: z.array(tournamentClassSchema),
  starterCounts: starterCountsSchema.shape.counts,
});
export type ClassList = z.infer<typeof classListSchema>;

/** An id from a deep link can be any text, which must not become a path. */
export function isValidId(id: string): boolean {
  return idSchema.safeParse(id).success;
}

/** The data is `null` if the server has no such tournament. */
export function getTournamentResource(
  { backend }: DataScope,
  id: string,
): Resource<Tournament | null> {
  return {
    key: ['tournament', id],
    schema: tournamentSchema.nullable(),
    fetchData: async () =>
      isValidId(id) ? backend.getRecord(`tournaments/${id}`, tournamentSchema) : null,
  };
}

export function getClassListResource(
  { backend }: DataScope,
  tournamentId: string,
): Resource<ClassList> {
  return {
    key: ['classes', tournamentId],
    schema: classListSchema,
    fetchData: async () => {
      if (!isValidId(tournamentId)) return { classes: [], starterCounts: {} };
      const [classes, starters] = await Promise.all([
        backend.getRecords(`tournaments/${tournamentId}/classes`, tournamentClassSchema),
        backend.getRecord(`starterCounts/${tournamentId}`, starterCountsSchema),
      ]);
      return {
        classes: classes.sort((left, right) => left.code.localeCompare(right.code)),
        starterCounts: starters?.counts ?? {},
      };
    },
  };
}
