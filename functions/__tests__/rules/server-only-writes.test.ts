import { DENIED, setUpRulesEnvironment } from './rules-environment';

// Each record belongs to the caller where it can belong to anyone.
const RECORDS = {
  'accounts/owner': { memberId: 'clara' },
  'members/clara': { authUid: 'owner' },
  'claimCounters/account-owner': { failedAt: [] },
  'leases/entries-cup': { acquiredAt: new Date(0) },
  'deletedRides/evening': { expiresAt: new Date(0) },
  'badges/bronze': { memberId: 'clara' },
  'achievements/first': { memberId: 'clara' },
  'dogs/pepper': { ownerMemberId: 'clara' },
  'horses/dakota': { ownerMemberId: 'clara', riderMemberIds: [] },
  'horses/dakota/medals/gold': { title: 'Gold' },
  'regions/rheinland': { name: 'Rheinland' },
  'tournaments/cup': { name: 'Cup' },
  'tournaments/cup/classes/trail': { name: 'Trail' },
  'starterCounts/cup': { counts: {} },
  'entries/cup': { memberId: 'clara', status: 'rejected' },
  'rides/morning': { memberId: 'clara' },
  'rides/morning/track/samples': { points: '' },
  'documents/rulebook': { public: true },
  'documents/rulebook/pageText/0': { pages: [] },
};

const { connectAs } = setUpRulesEnvironment('server-only-writes', RECORDS);

describe.each(Object.entries(RECORDS))('%s', (path, fields) => {
  it('cannot be created by a member', async () => {
    const database = await connectAs('owner');

    await expect(database.doc(`${path}-new`).set(fields)).rejects.toMatchObject(DENIED);
  });

  it('cannot be given a status by a member', async () => {
    const database = await connectAs('owner');

    await expect(database.doc(path).update({ status: 'confirmed' })).rejects.toMatchObject(DENIED);
  });

  it('cannot be deleted by a member', async () => {
    const database = await connectAs('owner');

    await expect(database.doc(path).delete()).rejects.toMatchObject(DENIED);
  });
});

it('denies an unclaimed account the creation of its own link', async () => {
  const database = await connectAs('unclaimed');

  const request = database.doc('accounts/unclaimed').set({ memberId: 'clara' });

  await expect(request).rejects.toMatchObject(DENIED);
});
