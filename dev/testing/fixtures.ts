import { randomInt, randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { adminAuth, adminFirestore } from '@/dev/emulator-admin';
import { TEST_PASSWORD } from '@/dev/test-logins';
import type { Horse } from '@/domain/animals';
import { addDays, DAY_MS, getLocalDate } from '@/domain/dates';
import type { Member } from '@/domain/member';
import type { Tournament, TournamentClass } from '@/domain/tournament';

// Every fixture has a random id, so tests share one emulator and never need to clear it.

export interface TestAccount {
  uid: string;
  email: string;
  password: string;
}

export interface TestMember {
  account: TestAccount;
  member: Member;
}

/** Writes a record as the office does, and returns it with its new id. */
export async function insertRecord<Fields extends object>(
  collectionPath: string,
  fields: Fields,
): Promise<Fields & { id: string }> {
  const id = randomUUID();
  await adminFirestore.collection(collectionPath).doc(id).set(fields);
  return { ...fields, id };
}

export async function createTestAccount(): Promise<TestAccount> {
  const email = `rider-${randomUUID().slice(0, 13)}@example.org`;
  const { uid } = await adminAuth.createUser({ email, password: TEST_PASSWORD });
  return { uid, email, password: TEST_PASSWORD };
}

export function createUnclaimedMember(overrides: Partial<Member> = {}): Promise<Member> {
  return insertRecord<Omit<Member, 'id'>>('members', {
    memberNo: String(randomInt(100_000_000, 999_999_999)),
    firstName: 'Clara',
    lastName: 'Brandt',
    birthDate: '1990-04-12',
    street: 'Mühlenweg 8',
    zip: '42929',
    city: 'Wermelskirchen',
    phone: '+49 2196 55012',
    email: 'clara.brandt@example.org',
    club: 'Westernreiter Eifgental',
    status: 'active',
    ...overrides,
  });
}

/** Creates an account that is linked to a new member record. */
export async function createTestMember(overrides: Partial<Member> = {}): Promise<TestMember> {
  const [account, member] = await Promise.all([
    createTestAccount(),
    createUnclaimedMember(overrides),
  ]);
  await adminFirestore
    .batch()
    .update(adminFirestore.doc(`members/${member.id}`), { authUid: account.uid })
    .set(adminFirestore.doc(`accounts/${account.uid}`), { memberId: member.id })
    .commit();
  return { account, member };
}

export function createTestHorse(owner: Member, overrides: Partial<Horse> = {}): Promise<Horse> {
  return insertRecord<Omit<Horse, 'id'>>('horses', {
    name: 'Dakota',
    birthNo: 'DE 441410987615',
    transponderNo: '276020000987654',
    breed: 'Quarter Horse',
    colour: 'Sorrel',
    birthDate: '2015-05-03',
    sire: 'Copper Canyon Jac',
    dam: 'Prairie Lark',
    damSire: null,
    ownerMemberId: owner.id,
    ownerName: `${owner.firstName} ${owner.lastName}`,
    riderMemberIds: [],
    notes: null,
    ...overrides,
  });
}

export interface TestTournament {
  tournament: Tournament;
  /** Costs €25. */
  trail: TournamentClass;
  /** Costs €30. */
  ranchRiding: TournamentClass;
}

/** Creates a tournament that is open for entry, with two classes of unlimited capacity. */
export async function createTestTournament(
  overrides: Partial<Tournament> = {},
): Promise<TestTournament> {
  const today = getLocalDate(Date.now());
  const fields: Omit<Tournament, 'id'> = {
    name: `Cup ${randomUUID().slice(0, 8)}`,
    regionId: 'rheinland',
    venueCity: 'Wermelskirchen',
    startDate: addDays(today, 20),
    endDate: addDays(today, 21),
    entryOpensAt: Date.now() - 10 * DAY_MS,
    entryDeadline: Date.now() + 10 * DAY_MS,
    status: 'open',
    ...overrides,
  };
  const { id } = await insertRecord('tournaments', {
    ...fields,
    entryOpensAt: Timestamp.fromMillis(fields.entryOpensAt),
    entryDeadline: Timestamp.fromMillis(fields.entryDeadline),
  });
  const [trail, ranchRiding] = await Promise.all([
    createTestClass(id),
    createTestClass(id, { code: 'LK 3 A RR', name: 'Ranch Riding', feeCents: 3000 }),
  ]);
  return { tournament: { ...fields, id }, trail, ranchRiding };
}

export function createTestClass(
  tournamentId: string,
  overrides: Partial<TournamentClass> = {},
): Promise<TournamentClass> {
  return insertRecord(`tournaments/${tournamentId}/classes`, {
    tournamentId,
    code: 'LK 3 A TH',
    name: 'Trail',
    feeCents: 2500,
    maxStarters: null,
    ...overrides,
  });
}
