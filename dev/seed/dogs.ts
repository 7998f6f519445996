import type { Dog } from '@/domain/animals';

import { JONAS, LENA } from './members';
import { writeRecords } from './records';

const DOGS: (Dog & { ownerMemberId: string })[] = [
  {
    id: 'dog-pepper',
    name: 'Pepper',
    regNo: 'HD-20417',
    breed: 'Australian Shepherd',
    birthDate: '2020-08-12',
    ownerMemberId: LENA.id,
  },
  {
    id: 'dog-finn',
    name: 'Finn',
    regNo: 'HD-23152',
    breed: 'Border Collie',
    birthDate: '2023-02-27',
    ownerMemberId: LENA.id,
  },
  {
    id: 'dog-bruno',
    name: 'Bruno',
    regNo: 'HD-18964',
    breed: 'Australian Cattle Dog',
    birthDate: '2018-11-04',
    ownerMemberId: JONAS.id,
  },
];

export function seedDogs(): Promise<void> {
  return writeRecords(DOGS, 'dogs');
}
