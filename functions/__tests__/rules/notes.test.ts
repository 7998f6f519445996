import { ACCEPTED_NOTES_CASES, REFUSED_NOTES_CASES } from '@/domain/__tests__/form-cases';

import { DENIED, NON_OWNERS, setUpRulesEnvironment, type Caller } from './rules-environment';

const { connectAs } = setUpRulesEnvironment('notes', {
  'horses/dakota': { ownerMemberId: 'clara', riderMemberIds: ['rita'], notes: 'Calm' },
  'rides/morning': { memberId: 'clara', bonusMinutes: 20, notes: 'Sunny' },
});

async function updateRecord(caller: Caller, path: string, changes: object): Promise<void> {
  await (await connectAs(caller)).doc(path).update(changes);
}

describe.each(['horses/dakota', 'rides/morning'])('%s', (path) => {
  it.each(ACCEPTED_NOTES_CASES)('allows $name', async ({ saved }) => {
    await expect(updateRecord('owner', path, { notes: saved })).resolves.toBeUndefined();
  });

  it.each(REFUSED_NOTES_CASES)('denies $name', async ({ typed }) => {
    await expect(updateRecord('owner', path, { notes: typed })).rejects.toMatchObject(DENIED);
  });

  it.each<Caller>([...NON_OWNERS, 'rider'])('denies notes by %s', async (caller) => {
    await expect(updateRecord(caller, path, { notes: 'Hay' })).rejects.toMatchObject(DENIED);
  });
});

it.each([
  ['horses/dakota', { name: 'Dakota II' }],
  ['horses/dakota', { transponderNo: '276020000987654' }],
  ['horses/dakota', { ownerMemberId: 'otto' }],
  ['horses/dakota', { riderMemberIds: ['otto'] }],
  ['rides/morning', { bonusMinutes: 600 }],
  ['rides/morning', { memberId: 'otto' }],
])('denies %s the protected change %j beside notes', async (path, changes) => {
  const request = updateRecord('owner', path, { notes: 'Hay', ...changes });

  await expect(request).rejects.toMatchObject(DENIED);
});
