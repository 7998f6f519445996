import type { TournamentClass } from '@/domain/tournament';

/** Every tournament offers at least the first four. */
const CLASS_TEMPLATES = {
  trail: { code: 'LK 3 A TH', name: 'Trail', feeCents: 2500, maxStarters: 15 },
  'ranch-riding': { code: 'LK 3 A RR', name: 'Ranch Riding', feeCents: 3000, maxStarters: 12 },
  reining: { code: 'LK 3 A RN', name: 'Reining', feeCents: 3000, maxStarters: 6 },
  'western-pleasure': {
    code: 'LK 3 A WPL',
    name: 'Western Pleasure',
    feeCents: 2200,
    maxStarters: null,
  },
  horsemanship: { code: 'LK 3 A WHS', name: 'Horsemanship', feeCents: 2200, maxStarters: 20 },
  'horse-and-dog-trail': {
    code: 'H&D-TH',
    name: 'Horse & Dog Trail',
    feeCents: 1850,
    maxStarters: null,
  },
  showmanship: {
    code: 'LK 4 B SSH',
    name: 'Showmanship at Halter',
    feeCents: 1500,
    maxStarters: null,
  },
  'western-riding': {
    code: 'LK 1/2 A WR',
    name: 'Western Riding',
    feeCents: 3500,
    maxStarters: 10,
  },
};

export type ClassKey = keyof typeof CLASS_TEMPLATES;
export const CLASS_KEYS = Object.keys(CLASS_TEMPLATES) as ClassKey[];

export function createClass(
  tournamentId: string,
  key: ClassKey,
): TournamentClass & { tournamentId: string } {
  return { id: `${tournamentId}-${key}`, tournamentId, ...CLASS_TEMPLATES[key] };
}
