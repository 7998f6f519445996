import { deleteField, serverTimestamp } from 'firebase/firestore';

import { ACCEPTED_PROFILE_CASES, REFUSED_PROFILE_CASES } from '@/domain/__tests__/form-cases';

import { DENIED, NON_OWNERS, setUpRulesEnvironment, type Caller } from './rules-environment';

const { connectAs, writeAsOffice } = setUpRulesEnvironment('profile', {
  'members/clara': {
    authUid: 'owner',
    memberNo: '104382',
    firstName: 'Clara',
    lastName: 'Brandt',
    birthDate: '1990-04-12',
    street: 'Mühlenweg 8',
    zip: '42929',
    city: 'Wermelskirchen',
    phone: '+49 2196 55012',
    email: 'clara@example.org',
    club: 'Eifgental',
    status: 'lapsed',
  },
});

async function updateProfile(caller: Caller, changes: object): Promise<void> {
  await (await connectAs(caller)).doc('members/clara').update(changes);
}

it.each(ACCEPTED_PROFILE_CASES)('allows $name', async ({ field, saved }) => {
  await expect(updateProfile('owner', { [field]: saved })).resolves.toBeUndefined();
});

it.each(REFUSED_PROFILE_CASES)('denies $name', async ({ field, typed }) => {
  await expect(updateProfile('owner', { [field]: typed })).rejects.toMatchObject(DENIED);
});

it.each(NON_OWNERS)('denies an update by %s', async (caller) => {
  await expect(updateProfile(caller, { zip: '50667' })).rejects.toMatchObject(DENIED);
});

it.each([
  { status: 'active' },
  { authUid: 'otherMember' },
  { memberNo: '1' },
  { firstName: 'Klara' },
  { lastName: 'Brand' },
  { birthDate: '2010-04-12' },
  { role: 'office' },
])('denies the protected change %j beside a valid one', async (changes) => {
  await expect(updateProfile('owner', { zip: '50667', ...changes })).rejects.toMatchObject(DENIED);
});

it('denies a zip that is a number', async () => {
  await expect(updateProfile('owner', { zip: 50667 })).rejects.toMatchObject(DENIED);
});

it('denies the removal of a required field', async () => {
  await expect(updateProfile('owner', { street: deleteField() })).rejects.toMatchObject(DENIED);
});

it('allows the removal of an optional field', async () => {
  await expect(updateProfile('owner', { phone: deleteField() })).resolves.toBeUndefined();
});

it('allows updatedAt as the server time', async () => {
  const changes = { zip: '50667', updatedAt: serverTimestamp() };

  await expect(updateProfile('owner', changes)).resolves.toBeUndefined();
});

it('denies updatedAt as another time', async () => {
  await expect(updateProfile('owner', { updatedAt: new Date(0) })).rejects.toMatchObject(DENIED);
});

it('allows an edit beside an invalid value from the office', async () => {
  await writeAsOffice({ 'members/clara': { phone: '0221/123-45' } });

  await expect(updateProfile('owner', { zip: '50667' })).resolves.toBeUndefined();
});
