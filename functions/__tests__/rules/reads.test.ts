import { collection, getDocs, or, query, where } from 'firebase/firestore';

import { DENIED, NON_MEMBERS, NON_OWNERS, setUpRulesEnvironment } from './rules-environment';

const PRIVATE_RECORDS = {
  'members/clara': { authUid: 'owner' },
  'badges/bronze': { memberId: 'clara' },
  'achievements/first': { memberId: 'clara' },
  'entries/cup': { memberId: 'clara' },
  'dogs/pepper': { ownerMemberId: 'clara' },
  'rides/morning': { memberId: 'clara', startedAt: new Date('2026-05-01') },
  'rides/morning/track/samples': { points: '' },
};
const HORSE_RECORDS = {
  'horses/dakota': { ownerMemberId: 'clara', riderMemberIds: ['rita'] },
  'horses/dakota/medals/gold': { title: 'Gold' },
  'horses/dakota/vaccinations/spring': { createdBy: 'clara' },
};
const SHARED_RECORDS = {
  'regions/rheinland': { name: 'Rheinland' },
  'tournaments/cup': { startDate: '2026-05-01' },
  'tournaments/cup/classes/trail': { name: 'Trail' },
  'starterCounts/cup': { counts: {} },
  'documents/patterns': { public: false },
  'documents/patterns/pageText/0': { pages: [] },
};
const PUBLIC_RECORDS = {
  'documents/rulebook': { public: true },
  'documents/rulebook/pageText/0': { pages: [] },
};

const { connectAs } = setUpRulesEnvironment('reads', {
  ...PRIVATE_RECORDS,
  ...HORSE_RECORDS,
  ...SHARED_RECORDS,
  ...PUBLIC_RECORDS,
});

describe.each([
  { records: PRIVATE_RECORDS, readers: ['owner'] as const, others: NON_OWNERS },
  { records: HORSE_RECORDS, readers: ['owner', 'rider'] as const, others: NON_OWNERS },
  { records: SHARED_RECORDS, readers: ['otherMember'] as const, others: NON_MEMBERS },
])('records for $readers', ({ records, readers, others }) => {
  describe.each(Object.keys(records))('%s', (path) => {
    it.each([...readers])('is readable by %s', async (caller) => {
      const database = await connectAs(caller);

      expect((await database.doc(path).get()).exists).toBe(true);
    });

    it.each(others)('is denied to %s', async (caller) => {
      const database = await connectAs(caller);

      await expect(database.doc(path).get()).rejects.toMatchObject(DENIED);
    });
  });
});

describe.each(Object.keys(PUBLIC_RECORDS))('the public record %s', (path) => {
  it.each(['signedOut', 'unclaimed'] as const)('is readable by %s', async (caller) => {
    const database = await connectAs(caller);

    expect((await database.doc(path).get()).exists).toBe(true);
  });
});

describe('accounts/{uid}', () => {
  it('is readable by its uid', async () => {
    const database = await connectAs('owner');

    expect((await database.doc('accounts/owner').get()).data()).toEqual({ memberId: 'clara' });
  });

  it('reads as missing for an unclaimed account', async () => {
    const database = await connectAs('unclaimed');

    expect((await database.doc('accounts/unclaimed').get()).exists).toBe(false);
  });

  it.each(['signedOut', 'unclaimed', 'otherMember'] as const)('is denied to %s', async (caller) => {
    const database = await connectAs(caller);

    await expect(database.doc('accounts/owner').get()).rejects.toMatchObject(DENIED);
  });
});

describe.each(['entries/missing', 'rides/missing', 'horses/dakota/vaccinations/missing'])(
  'the missing record %s',
  (path) => {
    it('reads as missing in a transaction', async () => {
      const database = await connectAs('owner');

      const snapshot = await database.runTransaction((transaction) =>
        transaction.get(database.doc(path)),
      );

      expect(snapshot.exists).toBe(false);
    });

    it('is denied to an unclaimed account', async () => {
      const database = await connectAs('unclaimed');

      await expect(database.doc(path).get()).rejects.toMatchObject(DENIED);
    });
  },
);

describe.each([
  ['badges', 'memberId'],
  ['achievements', 'memberId'],
  ['entries', 'memberId'],
  ['rides', 'memberId'],
  ['dogs', 'ownerMemberId'],
  ['horses', 'ownerMemberId'],
])('a query on %s by %s', (path, field) => {
  it('lists the records of the caller', async () => {
    const database = await connectAs('owner');

    expect((await database.collection(path).where(field, '==', 'clara').get()).size).toBe(1);
  });

  it('is denied to another member', async () => {
    const database = await connectAs('otherMember');

    const request = database.collection(path).where(field, '==', 'clara').get();

    await expect(request).rejects.toMatchObject(DENIED);
  });
});

describe('other queries', () => {
  it.each([
    ['owner', 'clara'],
    ['rider', 'rita'],
  ] as const)('lists the horses that %s owns or rides', async (caller, memberId) => {
    const horses = collection(await connectAs(caller), 'horses');
    const filter = or(
      where('ownerMemberId', '==', memberId),
      where('riderMemberIds', 'array-contains', memberId),
    );

    expect((await getDocs(query(horses, filter))).size).toBe(1);
  });

  it('lists rides by period', async () => {
    const rides = (await connectAs('owner')).collection('rides').where('memberId', '==', 'clara');

    expect((await rides.where('startedAt', '>=', new Date('2026-01-01')).get()).size).toBe(1);
  });

  it('lists public documents when signed out', async () => {
    const documents = (await connectAs('signedOut')).collection('documents');

    expect((await documents.where('public', '==', true).get()).size).toBe(1);
  });

  it('denies the list of all documents when signed out', async () => {
    const database = await connectAs('signedOut');

    await expect(database.collection('documents').get()).rejects.toMatchObject(DENIED);
  });

  it.each([
    ['regions', 1],
    ['tournaments', 1],
    ['tournaments/cup/classes', 1],
    ['horses/dakota/medals', 1],
    ['horses/dakota/vaccinations', 1],
    ['rides/morning/track', 1],
    ['documents', 2],
    ['documents/patterns/pageText', 1],
  ])('lists all of %s for a member', async (path, expectedSize) => {
    const database = await connectAs('owner');

    expect((await database.collection(path).get()).size).toBe(expectedSize);
  });

  it.each([
    'accounts',
    'members',
    'horses',
    'entries',
    'rides',
    'claimCounters',
    'leases',
    'deletedRides',
  ])('denies the list of all %s', async (path) => {
    const database = await connectAs('owner');

    await expect(database.collection(path).get()).rejects.toMatchObject(DENIED);
  });
});
