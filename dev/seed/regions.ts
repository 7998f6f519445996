import type { Region } from '@/domain/tournament';

import { writeRecords } from './records';

export const REGIONS: (Region & { towns: string[] })[] = [
  {
    id: 'baden-wuerttemberg',
    name: 'Baden-Württemberg',
    towns: ['Bitz', 'Leonberg', 'Offenburg', 'Schwäbisch Hall'],
  },
  { id: 'bayern', name: 'Bayern', towns: ['Kreuth', 'Erding', 'Ansbach', 'Kempten'] },
  {
    id: 'berlin-brandenburg',
    name: 'Berlin-Brandenburg',
    towns: ['Nauen', 'Oranienburg', 'Lübben', 'Beelitz'],
  },
  { id: 'bremen', name: 'Bremen', towns: ['Bremen', 'Bremerhaven'] },
  {
    id: 'hamburg-schleswig-holstein',
    name: 'Hamburg/Schleswig-Holstein',
    towns: ['Bad Segeberg', 'Neumünster', 'Elmshorn', 'Eutin'],
  },
  { id: 'hessen', name: 'Hessen', towns: ['Alsfeld', 'Erbach', 'Fulda', 'Wetzlar'] },
  {
    id: 'mecklenburg-vorpommern',
    name: 'Mecklenburg-Vorpommern',
    towns: ['Rostock', 'Güstrow', 'Parchim', 'Wismar'],
  },
  {
    id: 'niedersachsen',
    name: 'Niedersachsen',
    towns: ['Soltau', 'Verden', 'Celle', 'Cloppenburg'],
  },
  {
    id: 'rheinland',
    name: 'Rheinland',
    towns: ['Wermelskirchen', 'Aachen', 'Kevelaer', 'Lindlar'],
  },
  {
    id: 'rheinland-pfalz',
    name: 'Rheinland-Pfalz',
    towns: ['Zweibrücken', 'Montabaur', 'Bitburg', 'Alzey'],
  },
  { id: 'saarland', name: 'Saarland', towns: ['Merzig', 'St. Wendel', 'Homburg', 'Lebach'] },
  { id: 'sachsen', name: 'Sachsen', towns: ['Moritzburg', 'Torgau', 'Bautzen', 'Grimma'] },
  {
    id: 'sachsen-anhalt',
    name: 'Sachsen-Anhalt',
    towns: ['Stendal', 'Quedlinburg', 'Naumburg', 'Zerbst'],
  },
  { id: 'thueringen', name: 'Thüringen', towns: ['Gotha', 'Mühlhausen', 'Saalfeld', 'Meiningen'] },
  { id: 'westfalen', name: 'Westfalen', towns: ['Warendorf', 'Dülmen', 'Soest', 'Paderborn'] },
];

export function seedRegions(): Promise<void> {
  return writeRecords(
    REGIONS.map(({ id, name }) => ({ id, name })),
    'regions',
  );
}
