import { z } from 'zod';

import { horseSchema, vaccinationSchema, type Vaccination } from './animals';
import { horseMedalSchema } from './awards';
import { sortNewestFirst } from './sorting';

/** A horse with its subcollections, each sorted newest first. */
export const horseProfileSchema = horseSchema.extend({
  vaccinations: z.array(vaccinationSchema),
  medals: z.array(horseMedalSchema),
});
export type HorseProfile = z.infer<typeof horseProfileSchema>;

/** Adds or replaces the vaccination `vaccinationId`, or removes it if `vaccination` is `null`. */
export function replaceVaccination(
  horse: HorseProfile,
  vaccinationId: string,
  vaccination: Vaccination | null,
): HorseProfile {
  const others = horse.vaccinations.filter(({ id }) => id !== vaccinationId);
  const vaccinations = vaccination ? [vaccination, ...others] : others;
  return { ...horse, vaccinations: sortNewestFirst(vaccinations, ({ date }) => date) };
}

export function updateHorse(
  horses: HorseProfile[],
  horseId: string,
  update: (horse: HorseProfile) => HorseProfile,
): HorseProfile[] {
  return horses.map((horse) => (horse.id === horseId ? update(horse) : horse));
}
