import { getLocalDate } from '@/domain/dates';

import { createAchievements, seedAchievements } from './achievements';
import { seedBadges, seedMedals } from './awards';
import { createCalendar } from './calendar';
import { seedDogs } from './dogs';
import { createEntries, seedEntries } from './entries';
import {
  CHEYENNE,
  createLenaHorses,
  LITTLE_SAGE,
  OTHER_HORSES,
  seedHorses,
  WHISKEY,
} from './horses';
import { LENA, seedMembers } from './members';
import { seedRegions } from './regions';
import { seedRides } from './rides';
import { seedTournaments } from './tournaments';
import { runWithoutTriggers } from './triggers';
import { seedVaccinations } from './vaccinations';

const RIDES_PER_SCALE = 200;

export interface SeedOptions {
  /** Multiplies the tournaments, and Lena's horses, entries, achievements and rides. */
  scale?: number;
}

/** Fills the emulators with fictional data, dated relative to today. Ids are the same in every run. */
export async function seedDatabase({ scale = 1 }: SeedOptions = {}): Promise<void> {
  const nowMs = Date.now();
  const today = getLocalDate(nowMs);
  const calendar = createCalendar(scale, nowMs);
  const entries = createEntries(calendar);
  const horses = [...createLenaHorses(scale), ...OTHER_HORSES];

  await runWithoutTriggers(() =>
    Promise.all([
      seedRegions(),
      seedMembers(),
      seedHorses(horses),
      seedVaccinations(horses, today),
      seedMedals(today),
      seedDogs(),
      seedBadges(today),
      seedTournaments(calendar.all),
      seedEntries(entries),
      seedAchievements(createAchievements(calendar.attended, entries)),
      seedRides(LENA.id, [WHISKEY.id, LITTLE_SAGE.id, CHEYENNE.id], RIDES_PER_SCALE * scale),
    ]),
  );
}
