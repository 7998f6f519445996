import type { Horse, Vaccination, Vaccine } from '@/domain/animals';
import { addDays, type IsoDate } from '@/domain/dates';

import { subtractMonths } from './dates';
import { CHEYENNE, LONG_NAME_HORSE, WHISKEY } from './horses';
import { writeRecords } from './records';

function getLatestInfluenzaDate(horse: Horse, today: IsoDate): IsoDate {
  switch (horse.id) {
    case WHISKEY.id:
      // Valid for 6 months and 21 days, so due in 12 days.
      return subtractMonths(addDays(today, 12 - 21), 6);
    case CHEYENNE.id:
      return subtractMonths(today, 7);
    default:
      return addDays(today, -38);
  }
}

export function createVaccinations(
  horse: Horse,
  today: IsoDate,
): (Vaccination & { horseId: string })[] {
  if (horse.id === LONG_NAME_HORSE.id) return [];
  const latestDate = getLatestInfluenzaDate(horse, today);
  const doses: [Vaccine, IsoDate, string | null][] = [
    ['influenza', latestDate, 'Dr. Carla Neuhaus'],
    ['influenza', subtractMonths(latestDate, 6), 'Dr. Carla Neuhaus'],
    ['tetanus', subtractMonths(latestDate, 6), 'Dr. Carla Neuhaus'],
    ['herpes', subtractMonths(latestDate, 9), 'Pferdepraxis am Eifgenbach'],
    ['influenza', subtractMonths(latestDate, 12), null],
  ];
  return doses.map(([vaccine, date, vet], index) => ({
    id: `${horse.id}-dose-${index + 1}`,
    horseId: horse.id,
    vaccine,
    date,
    vet,
    createdBy: horse.ownerMemberId,
  }));
}

export function seedVaccinations(horses: Horse[], today: IsoDate): Promise<void> {
  const vaccinations = horses.flatMap((horse) => createVaccinations(horse, today));
  return writeRecords(vaccinations, ({ horseId }) => `horses/${horseId}/vaccinations`);
}
