import { horseProfileSchema, type HorseProfile } from '@/domain/horse-profile';
import { getNeededDoses } from '@/domain/needed-doses';

function createHorse(name: string, ...doseDates: string[]): HorseProfile {
  return horseProfileSchema.parse({
    id: name,
    name,
    birthNo: 'DE 441410987615',
    transponderNo: '276020000987654',
    breed: 'Quarter Horse',
    colour: 'Sorrel',
    birthDate: '2015-05-03',
    ownerMemberId: 'owner',
    vaccinations: doseDates.map((date) => ({
      id: date,
      vaccine: 'influenza',
      date,
      createdBy: 'owner',
    })),
    medals: [],
  });
}

it('lists due doses soonest first, then overdue and missing ones', () => {
  const horses = [
    createHorse('missing'),
    createHorse('overdue', '2025-01-01'),
    createHorse('due later', '2026-04-05'),
    createHorse('due sooner', '2026-04-01'),
  ];

  const names = getNeededDoses(horses, '2026-10-15').map(({ horse }) => horse.name);

  expect(names).toEqual(['due sooner', 'due later', 'overdue', 'missing']);
});

it('omits a horse with a valid dose', () => {
  expect(getNeededDoses([createHorse('valid', '2026-09-01')], '2026-10-15')).toEqual([]);
});
