import { z } from 'zod';

import { allowMissing, isoDateSchema } from './fields';

export const badgeSchema = z.object({
  id: z.string(),
  title: z.string(),
  level: allowMissing(z.string()),
  awardedOn: isoDateSchema,
});
export type Badge = z.infer<typeof badgeSchema>;

export const achievementSchema = z.object({
  id: z.string(),
  horseId: allowMissing(z.string()),
  tournamentId: z.string(),
  className: z.string(),
  placing: z.int().positive(),
  points: z.number(),
  date: isoDateSchema,
});
export type Achievement = z.infer<typeof achievementSchema>;

export const horseMedalSchema = z.object({
  id: z.string(),
  title: z.string(),
  awardedOn: isoDateSchema,
});
export type HorseMedal = z.infer<typeof horseMedalSchema>;
