import { setLogLevel } from 'firebase/firestore/lite';

import { adminFirestore } from '@/dev/emulator-admin';
import {
  createTestOwner,
  createTestVaccination,
  type TestOwner,
} from '@/dev/testing/animal-fixtures';
import { SyncHarness } from '@/dev/testing/sync-harness';
import type { Vaccination } from '@/domain/animals';

let owner: TestOwner;
let harness: SyncHarness;

const getMemberDocument = (): FirebaseFirestore.DocumentReference =>
  adminFirestore.doc(`members/${owner.member.id}`);
const getHorseDocument = (): FirebaseFirestore.DocumentReference =>
  adminFirestore.doc(`horses/${owner.horse.id}`);

async function getServerDoses(): Promise<unknown[]> {
  return (await getHorseDocument().collection('vaccinations').get()).docs.map((dose) =>
    dose.data(),
  );
}

function createDose(overrides: Partial<Vaccination> = {}): Vaccination {
  const createdBy = owner.member.id;
  return { id: 'dose', vaccine: 'tetanus', date: '2024-03-01', vet: null, createdBy, ...overrides };
}

beforeAll(() => setLogLevel('silent'));

beforeEach(async () => {
  owner = await createTestOwner();
  harness = await SyncHarness.open(owner);
});

afterEach(() => {
  harness.close();
  jest.restoreAllMocks();
});

describe('profile edits', () => {
  it('applies two offline edits in a row without a notice', async () => {
    harness.isOnline = false;
    await harness.editProfile({ zip: '50667' });
    await harness.editProfile({ city: 'Köln' });

    await harness.reconnect();

    expect((await getMemberDocument().get()).data()).toMatchObject({ zip: '50667', city: 'Köln' });
    expect(await harness.getNotices()).toEqual([]);
  });

  it('applies an edit once, without a notice, when its response is lost', async () => {
    harness.losesNextResponse = true;
    await harness.editProfile({ zip: '50667' });
    expect(await harness.getPendingEdits()).toHaveLength(1);

    await harness.reconnect();

    expect(harness.commits).toHaveLength(1);
    expect(await harness.getPendingEdits()).toEqual([]);
    expect(await harness.getNotices()).toEqual([]);
  });

  it('stores an applied edit in the cache', async () => {
    await harness.editProfile({ zip: '50667' });

    harness.restart();

    expect(await harness.getPendingEdits()).toEqual([]);
    expect(await harness.getMember()).toMatchObject({ zip: '50667' });
  });

  it('caches the server’s record after a conflict', async () => {
    await getMemberDocument().update({ city: 'Berlin' });

    await harness.editProfile({ zip: '50667' });

    expect(await harness.getMember()).toMatchObject({ zip: '42929', city: 'Berlin' });
    expect(await harness.getNotices()).toMatchObject([{ reason: 'conflict' }]);
  });

  it('shows a newer value of another field beside a pending edit', async () => {
    harness.isOnline = false;
    await harness.editProfile({ zip: '50667' });
    await getMemberDocument().update({ status: 'lapsed' });

    harness.isOnline = true;
    await harness.refetchRecords();

    expect(await harness.getMember()).toMatchObject({ zip: '50667', status: 'lapsed' });
  });

  it('retries when the office changes only updatedAt during the transaction', async () => {
    harness.beforeNextCommit = () => getMemberDocument().update({ updatedAt: new Date(0) });

    await harness.editProfile({ zip: '50667' });

    expect((await getMemberDocument().get()).get('zip')).toBe('50667');
    expect(await harness.getNotices()).toEqual([]);
  });

  it('lets an office change win that lands during the transaction', async () => {
    harness.beforeNextCommit = () => getMemberDocument().update({ zip: '10115' });

    await harness.editProfile({ zip: '50667' });

    expect((await getMemberDocument().get()).get('zip')).toBe('10115');
    expect(await harness.getNotices()).toMatchObject([{ reason: 'conflict' }]);
  });
});

describe('horse notes', () => {
  it('writes the notes', async () => {
    await harness.editHorseNotes('Soak the hay.');

    expect((await getHorseDocument().get()).get('notes')).toBe('Soak the hay.');
  });

  it('drops the edit with its reason after the horse was sold', async () => {
    await getHorseDocument().update({ ownerMemberId: 'new-owner' });

    await harness.editHorseNotes('Soak the hay.');

    expect(await harness.getNotices()).toMatchObject([{ reason: 'permission-denied' }]);
  });
});

describe('vaccinations', () => {
  it('creates a dose with its horse and its author', async () => {
    await harness.editVaccination('dose', createDose());

    expect(await getServerDoses()).toEqual([
      {
        horseId: owner.horse.id,
        vaccine: 'tetanus',
        date: '2024-03-01',
        vet: null,
        createdBy: owner.member.id,
      },
    ]);
  });

  it('applies an offline addition, change and deletion without a notice', async () => {
    harness.isOnline = false;
    await harness.editVaccination('dose', createDose());
    await harness.editVaccination('dose', createDose({ vet: 'Dr. Roth' }));
    await harness.editVaccination('dose', null);

    await harness.reconnect();

    expect(harness.commits).toHaveLength(3);
    expect(await getServerDoses()).toEqual([]);
    expect(await harness.getNotices()).toEqual([]);
  });

  it('does not bring back a dose that the office has deleted', async () => {
    await harness.editVaccination('dose', createDose());
    await getHorseDocument().collection('vaccinations').doc('dose').delete();

    await harness.editVaccination('dose', createDose({ vet: 'Dr. Roth' }));

    expect(await getServerDoses()).toEqual([]);
    expect(await harness.getNotices()).toMatchObject([{ reason: 'conflict' }]);
  });

  it('does not take a malformed dose for a deleted one', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await harness.editVaccination('dose', createDose());
    await getHorseDocument().collection('vaccinations').doc('dose').update({ date: '1 March' });

    await harness.editVaccination('dose', null);

    expect(await harness.getNotices()).toMatchObject([{ reason: 'conflict' }]);
  });

  it('is refused the deletion of another member’s dose', async () => {
    const dose = await createTestVaccination(owner.horse, { createdBy: 'another-member' });
    await harness.refetchRecords();

    await harness.editVaccination(dose.id, null);

    expect(await harness.getNotices()).toMatchObject([{ reason: 'permission-denied' }]);
  });
});
