import type { Badge, HorseMedal } from '@/domain/awards';
import { addDays, type IsoDate } from '@/domain/dates';

import { LITTLE_SAGE, WHISKEY } from './horses';
import { JONAS, LENA } from './members';
import { writeRecords } from './records';

export function seedBadges(today: IsoDate): Promise<void> {
  const badges: (Badge & { memberId: string })[] = [
    {
      id: 'badge-trail',
      memberId: LENA.id,
      title: 'Trail',
      level: 'Gold',
      awardedOn: addDays(today, -96),
    },
    {
      id: 'badge-riding',
      memberId: LENA.id,
      title: 'Riding badge',
      level: 'Silver',
      awardedOn: addDays(today, -270),
    },
    {
      id: 'badge-ground-work',
      memberId: LENA.id,
      title: 'Ground work',
      level: 'Bronze',
      awardedOn: addDays(today, -455),
    },
    {
      id: 'badge-horse-and-dog',
      memberId: LENA.id,
      title: 'Horse & Dog',
      level: 'Bronze',
      awardedOn: addDays(today, -690),
    },
    {
      id: 'badge-horse-care',
      memberId: LENA.id,
      title: 'Horse care',
      level: null,
      awardedOn: addDays(today, -1240),
    },
    {
      id: 'badge-jonas-riding',
      memberId: JONAS.id,
      title: 'Riding badge',
      level: 'Bronze',
      awardedOn: addDays(today, -900),
    },
  ];
  return writeRecords(badges, 'badges');
}

export function seedMedals(today: IsoDate): Promise<void> {
  const medals: (HorseMedal & { horseId: string })[] = [
    {
      id: 'medal-whiskey-trail',
      horseId: WHISKEY.id,
      title: 'Gold medal, Trail',
      awardedOn: addDays(today, -120),
    },
    {
      id: 'medal-whiskey-ranch-riding',
      horseId: WHISKEY.id,
      title: 'Silver medal, Ranch Riding',
      awardedOn: addDays(today, -485),
    },
    {
      id: 'medal-little-sage-pleasure',
      horseId: LITTLE_SAGE.id,
      title: 'Bronze medal, Western Pleasure',
      awardedOn: addDays(today, -230),
    },
  ];
  return writeRecords(medals, ({ horseId }) => `horses/${horseId}/medals`);
}
