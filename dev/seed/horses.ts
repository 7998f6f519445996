import type { Horse } from '@/domain/animals';
import { addDays } from '@/domain/dates';
import type { Member } from '@/domain/member';

import { CLAIMABLE_MEMBERS, COMPETITORS, JONAS, KATRIN, LENA, TOBIAS } from './members';
import { writeRecords } from './records';
import { createSequence, getCyclicItem } from './sequences';

const NAME_PREFIXES = ['Dusty', 'Smart', 'Golden', 'Lucky', 'Midnight', 'Sierra', 'Rusty', 'Blue'];
const NAME_SUFFIXES = [
  'Pepper',
  'Comet',
  'Juniper',
  'Maverick',
  'Clover',
  'Scout',
  'Ember',
  'Dancer',
  'Sparrow',
];
const BREEDS = ['Quarter Horse', 'Paint Horse', 'Appaloosa', 'Quarter Horse', 'Haflinger'];
const COLOURS = ['Sorrel', 'Bay', 'Palomino', 'Chestnut', 'Red dun', 'Grullo'];
const SIRES = ['Copper Canyon Jac', 'Hollow Creek Spook', 'Chics Silver Spur', 'Rio Bravo Whiz'];
const DAMS = [
  'Prairie Lark',
  'Miss Cedar Belle',
  'Sweet Mesa Lady',
  'Tivios Morning Dew',
  'Dun In Velvet',
];
const DAM_SIRES = ['Poco Ridge Runner', 'Sundown Bar King', 'Colonel Red Oak'];

const HORSES_PER_SCALE = 5;

/** `serialNumber` must be unique: it determines the registry numbers and the default values. */
function createHorse(serialNumber: number, owner: Member, overrides: Partial<Horse> = {}): Horse {
  const name =
    overrides.name ??
    `${getCyclicItem(NAME_PREFIXES, serialNumber)} ${getCyclicItem(NAME_SUFFIXES, serialNumber)}`;
  return {
    id: `horse-${serialNumber}`,
    name,
    birthNo: `DE ${441_410_123_416 + serialNumber * 7_301}`,
    transponderNo: String(276_020_000_123_456 + serialNumber * 9_137),
    breed: getCyclicItem(BREEDS, serialNumber),
    colour: getCyclicItem(COLOURS, serialNumber),
    birthDate: addDays(`${2011 + (serialNumber % 8)}-03-10`, (serialNumber * 17) % 90),
    sire: getCyclicItem(SIRES, serialNumber),
    dam: getCyclicItem(DAMS, serialNumber),
    damSire: getCyclicItem(DAM_SIRES, serialNumber),
    ownerMemberId: owner.id,
    ownerName: `${owner.firstName} ${owner.lastName}`,
    riderMemberIds: [],
    notes: null,
    ...overrides,
  };
}

export const WHISKEY = createHorse(0, LENA, {
  id: 'horse-whiskey',
  name: 'Whiskey',
  breed: 'Quarter Horse',
  colour: 'Buckskin',
  birthDate: '2016-05-03',
  sire: 'Smart Copper Gun',
  dam: 'Dusty Prairie Rose',
  damSire: 'Docs Dry Creek',
  notes:
    'Farrier every seven weeks, sliding plates behind. Loads best on the left side of the trailer.',
});
export const LITTLE_SAGE = createHorse(1, KATRIN, {
  id: 'horse-little-sage',
  name: 'Little Sage',
  colour: 'Bay tobiano',
  riderMemberIds: [LENA.id],
  notes: 'Soak her hay. Needs a long warm-up in cold weather.',
});
export const CHEYENNE = createHorse(2, LENA, {
  id: 'horse-cheyenne',
  name: 'Cheyenne',
  colour: 'Bay blanket',
  damSire: null,
});
/** Tests the layouts: a name of 60 characters, unknown ancestors and no vaccination. */
export const LONG_NAME_HORSE = createHorse(3, LENA, {
  id: 'horse-long-name',
  name: 'Hollywoods Shining Midnight Serenade vom Wacholderhof am See',
  birthDate: '2022-04-19',
  sire: null,
  dam: null,
  damSire: null,
});

/** One horse each for the other members who own one. */
export const OTHER_HORSES = [JONAS, TOBIAS, ...CLAIMABLE_MEMBERS, ...COMPETITORS].map(
  (owner, index) =>
    createHorse(10 + index, owner, { id: owner.id.replace('member-', 'horse-of-') }),
);

/** Returns the horses that Lena owns or rides. */
export function createLenaHorses(scale: number): Horse[] {
  const namedHorses = [WHISKEY, LITTLE_SAGE, CHEYENNE, LONG_NAME_HORSE];
  const generatedCount = HORSES_PER_SCALE * scale - namedHorses.length;
  return [
    ...namedHorses,
    ...createSequence(generatedCount, (index) => createHorse(100 + index, LENA)),
  ];
}

export function seedHorses(horses: Horse[]): Promise<void> {
  return writeRecords(horses, 'horses');
}
