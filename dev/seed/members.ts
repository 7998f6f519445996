import { Timestamp } from 'firebase-admin/firestore';

import { adminAuth } from '@/dev/emulator-admin';
import { TEST_LOGINS, TEST_PASSWORD, UNCLAIMED_MEMBERS } from '@/dev/test-logins';
import type { Member } from '@/domain/member';

import { writeRecords } from './records';
import { getCyclicItem } from './sequences';

const ADDRESSES = [
  {
    street: 'Lindenallee 17',
    zip: '42929',
    city: 'Wermelskirchen',
    club: 'Westernreiter Eifgental',
  },
  { street: 'Am Mühlbach 3', zip: '48231', city: 'Warendorf', club: 'Ranch Riders Emsaue' },
  { street: 'Koppelweg 22', zip: '51789', city: 'Lindlar', club: null },
  { street: 'Heidestraße 9', zip: '29614', city: 'Soltau', club: 'Westernfreunde Böhmetal' },
];

type MemberIdentity = Pick<Member, 'memberNo' | 'birthDate'> & { name: string };

function createMember(
  { name, memberNo, birthDate }: MemberIdentity,
  overrides: Partial<Member> = {},
): Member {
  const [firstName = '', lastName = ''] = name.split(' ');
  return {
    id: `member-${firstName.toLowerCase()}`,
    memberNo,
    firstName,
    lastName,
    birthDate,
    ...getCyclicItem(ADDRESSES, Number(memberNo.slice(-2))),
    phone: null,
    email: `${firstName}.${lastName}@example.org`.toLowerCase(),
    status: 'active',
    ...overrides,
  };
}

export const LENA = createMember(
  { name: 'Lena Hartmann', memberNo: '104382', birthDate: '1991-03-17' },
  {
    street: 'Am Weidenhof 4',
    zip: '51069',
    city: 'Köln',
    phone: '+49 221 4710 382',
    club: 'Westernreiter Bergisches Land',
  },
);
export const JONAS = createMember(
  { name: 'Jonas Becker', memberNo: '101957', birthDate: '1985-09-02' },
  { status: 'lapsed', phone: '+49 221 4710 957' },
);
export const TOBIAS = createMember(
  { name: 'Tobias Krüger', memberNo: '103264', birthDate: '1978-01-26' },
  { status: 'suspended', email: TEST_LOGINS.suspended.email },
);
const MIA = createMember({ name: 'Mia Schneider', memberNo: '204870', birthDate: '2002-07-08' });

/** Owns the horse that Lena rides. */
export const KATRIN = createMember({
  name: 'Katrin Albers',
  memberNo: '100731',
  birthDate: '1972-12-05',
});

export const CLAIMABLE_MEMBERS = UNCLAIMED_MEMBERS.map((identity) => createMember(identity));

/** Members without a login, whose entries use up class capacity. */
export const COMPETITORS = [
  { name: 'Anja Lorenz', memberNo: '102210', birthDate: '1988-02-19' },
  { name: 'Felix Brandner', memberNo: '102347', birthDate: '1996-10-30' },
  { name: 'Greta Sommer', memberNo: '102588', birthDate: '1999-05-14' },
  { name: 'Henrik Voss', memberNo: '102613', birthDate: '1969-08-23' },
  { name: 'Ines Kaminski', memberNo: '102905', birthDate: '1983-04-07' },
  { name: 'Murat Aydin', memberNo: '103052', birthDate: '1992-11-11' },
].map((identity) => createMember(identity));

const LINKED_MEMBERS = [LENA, JONAS, TOBIAS, MIA];

function getUid(email: string): string {
  return `uid-${email.split('@')[0]?.replace('.', '-')}`;
}

/** Keeps the logins that exist, so that seeding again signs nobody out. */
async function createMissingLogins(): Promise<void> {
  const logins = Object.values(TEST_LOGINS);
  const { users } = await adminAuth.getUsers(logins.map(({ email }) => ({ uid: getUid(email) })));
  const existingUids = users.map((user) => user.uid);
  await Promise.all(
    logins
      .filter(({ email }) => !existingUids.includes(getUid(email)))
      .map(({ email }) =>
        adminAuth.createUser({ uid: getUid(email), email, password: TEST_PASSWORD }),
      ),
  );
}

export async function seedMembers(): Promise<void> {
  const members = [...LINKED_MEMBERS, KATRIN, ...CLAIMABLE_MEMBERS, ...COMPETITORS].map(
    (member) => ({
      ...member,
      authUid: LINKED_MEMBERS.includes(member) ? getUid(member.email) : null,
      updatedAt: Timestamp.now(),
    }),
  );
  const accounts = LINKED_MEMBERS.map(({ id, email }) => ({ id: getUid(email), memberId: id }));
  await Promise.all([
    createMissingLogins(),
    writeRecords(members, 'members'),
    writeRecords(accounts, 'accounts'),
  ]);
}
