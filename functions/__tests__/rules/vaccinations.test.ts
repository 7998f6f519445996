import {
  ACCEPTED_VACCINATION_CASES,
  HORSE_BIRTH_DATE,
  REFUSED_VACCINATION_CASES,
} from '@/domain/__tests__/form-cases';
import { HOUR_MS } from '@/domain/dates';

import {
  DENIED,
  NON_MEMBERS,
  NON_OWNERS,
  setUpRulesEnvironment,
  type Caller,
} from './rules-environment';

const DOSE_PATH = 'horses/dakota/vaccinations/spring';
const DOSE = { vaccine: 'influenza', date: '2024-04-12', vet: 'Dr. Roth', createdBy: 'clara' };

const { connectAs, writeAsOffice } = setUpRulesEnvironment('vaccinations', {
  'horses/dakota': {
    ownerMemberId: 'clara',
    riderMemberIds: ['rita'],
    birthDate: HORSE_BIRTH_DATE,
  },
  [DOSE_PATH]: DOSE,
});

async function createDose(caller: Caller, overrides: object = {}): Promise<void> {
  const database = await connectAs(caller);
  await database.doc('horses/dakota/vaccinations/autumn').set({ ...DOSE, ...overrides });
}

async function updateDose(caller: Caller, changes: object = { vet: 'Dr. Albers' }): Promise<void> {
  await (await connectAs(caller)).doc(DOSE_PATH).update(changes);
}

async function deleteDose(caller: Caller): Promise<void> {
  await (await connectAs(caller)).doc(DOSE_PATH).delete();
}

describe.each([
  ['create', createDose],
  ['update', updateDose],
])('the fields on %s', (_operation, writeDose) => {
  it.each(ACCEPTED_VACCINATION_CASES)('allow $name', async ({ field, saved }) => {
    await expect(writeDose('owner', { [field]: saved })).resolves.toBeUndefined();
  });

  it.each(REFUSED_VACCINATION_CASES)('deny $name', async ({ field, typed }) => {
    await expect(writeDose('owner', { [field]: typed })).rejects.toMatchObject(DENIED);
  });

  it('allow the current date in the time zone UTC+14', async () => {
    const date = new Date(Date.now() + 14 * HOUR_MS).toISOString().slice(0, 10);

    await expect(writeDose('owner', { date })).resolves.toBeUndefined();
  });

  it('allow the horseId of the parent horse', async () => {
    await expect(writeDose('owner', { horseId: 'dakota' })).resolves.toBeUndefined();
  });

  it.each([{ horseId: 'cheyenne' }, { createdBy: 'rita' }, { verified: true }])(
    'deny %j',
    async (fields) => {
      await expect(writeDose('owner', fields)).rejects.toMatchObject(DENIED);
    },
  );
});

describe('create', () => {
  it('is allowed to a rider', async () => {
    await expect(createDose('rider', { createdBy: 'rita' })).resolves.toBeUndefined();
  });

  it('is denied to another member under their own member id', async () => {
    await expect(createDose('otherMember', { createdBy: 'otto' })).rejects.toMatchObject(DENIED);
  });

  it.each(NON_MEMBERS)('is denied to %s', async (caller) => {
    await expect(createDose(caller)).rejects.toMatchObject(DENIED);
  });
});

describe.each([
  ['update', updateDose],
  ['delete', deleteDose],
])('%s', (_operation, changeDose) => {
  it('is allowed to the author', async () => {
    await expect(changeDose('owner')).resolves.toBeUndefined();
  });

  it.each<Caller>([...NON_OWNERS, 'rider'])('is denied to %s', async (caller) => {
    await expect(changeDose(caller)).rejects.toMatchObject(DENIED);
  });

  it('is denied to the owner if a rider is the author', async () => {
    await writeAsOffice({ [DOSE_PATH]: { createdBy: 'rita' } });

    await expect(changeDose('owner')).rejects.toMatchObject(DENIED);
  });

  it('is denied to the author after the horse is sold', async () => {
    await writeAsOffice({ 'horses/dakota': { ownerMemberId: 'otto' } });

    await expect(changeDose('owner')).rejects.toMatchObject(DENIED);
  });
});
