import dayjs from 'dayjs';

import type { Dog, Horse, Vaccination } from '@/domain/animals';
import { formatIsoDate, type IsoDate } from '@/domain/dates';
import type { Member } from '@/domain/member';

import { createTestHorse, createTestMember, insertRecord, type TestMember } from './fixtures';

export interface TestOwner extends TestMember {
  horse: Horse;
}

export function getDateMonthsAgo(monthCount: number): IsoDate {
  return formatIsoDate(dayjs().subtract(monthCount, 'month'));
}

/** Creates a linked member who owns one horse. */
export async function createTestOwner(horseOverrides: Partial<Horse> = {}): Promise<TestOwner> {
  const { account, member } = await createTestMember();
  return { account, member, horse: await createTestHorse(member, horseOverrides) };
}

/** Creates an influenza dose that the owner entered a month ago. */
export function createTestVaccination(
  horse: Horse,
  overrides: Partial<Vaccination> = {},
): Promise<Vaccination> {
  return insertRecord<Omit<Vaccination, 'id'>>(`horses/${horse.id}/vaccinations`, {
    vaccine: 'influenza',
    date: getDateMonthsAgo(1),
    vet: 'Dr. Roth',
    createdBy: horse.ownerMemberId,
    ...overrides,
  });
}

export function createTestDog(owner: Member): Promise<Dog> {
  return insertRecord('dogs', {
    name: 'Juno',
    regNo: 'HD-20931',
    breed: 'Border Collie',
    birthDate: '2020-02-14',
    ownerMemberId: owner.id,
  });
}
