import { z } from 'zod';

import { allowMissing, instantSchema, isoDateSchema } from './fields';

export const regionSchema = z.object({ id: z.string(), name: z.string() });
export type Region = z.infer<typeof regionSchema>;

export const tournamentSchema = z.object({
  id: z.string(),
  name: z.string(),
  regionId: z.string(),
  venueCity: z.string(),
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  entryOpensAt: instantSchema,
  entryDeadline: instantSchema,
  status: z.enum(['planned', 'open', 'closed', 'cancelled', 'finished']),
});
export type Tournament = z.infer<typeof tournamentSchema>;

export const tournamentClassSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  feeCents: z.int().nonnegative(),
  maxStarters: allowMissing(z.int().nonnegative()),
});
export type TournamentClass = z.infer<typeof tournamentClassSchema>;
