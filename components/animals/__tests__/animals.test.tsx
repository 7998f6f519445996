import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore/lite';

import { adminFirestore } from '@/dev/emulator-admin';
import {
  createTestDog,
  createTestOwner,
  createTestVaccination,
  type TestOwner,
} from '@/dev/testing/animal-fixtures';
import { createTestHorse, createTestMember, createUnclaimedMember } from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';
import type { Horse } from '@/domain/animals';
import { getHorsesResource } from '@/services/animals/horses-resource';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openHorse({ account, horse }: TestOwner): Promise<RenderedApp> {
  const app = await renderApp({ account, path: `/horse/${horse.id}` });
  await screen.findByText('Pedigree');
  return app;
}

async function createTestRider(): Promise<TestOwner> {
  const { account, member } = await createTestMember();
  const owner = await createUnclaimedMember({ firstName: 'Katrin' });
  const horse = await createTestHorse(owner, {
    riderMemberIds: [member.id],
    notes: 'Soak the hay.',
  });
  return { account, member, horse };
}

async function getServerDoses(horse: Horse): Promise<unknown[]> {
  const { docs } = await adminFirestore.collection(`horses/${horse.id}/vaccinations`).get();
  return docs.map((dose) => dose.data());
}

async function pickDate(date: string): Promise<void> {
  await pressButton(/^Date of the dose/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}

async function typeNotes(text: string): Promise<void> {
  await pressButton('Add notes');
  fireEvent.changeText(await screen.findByPlaceholderText(/^Feed/), text);
}

async function changeOnServer(
  { services }: RenderedApp,
  path: string,
  changes: object,
): Promise<void> {
  await adminFirestore.doc(path).update(changes);
  const scope = services.memberServices.getState();
  await act(async () => scope?.cache.refreshData(getHorsesResource(scope)));
}

beforeAll(() => setLogLevel('silent'));
afterEach(() => jest.restoreAllMocks());

describe('lists', () => {
  it('explains an empty horse list', async () => {
    await renderApp({ account: (await createTestMember()).account, path: '/animals' });

    expect(await screen.findByText('No horses registered to you')).toBeVisible();
  });

  it('shows on a horse’s row that the member rides it, and its status', async () => {
    await renderApp({ account: (await createTestRider()).account, path: '/animals' });

    expect(await screen.findByText('You ride this horse · Quarter Horse')).toBeVisible();
    expect(screen.getByText('No dose')).toBeVisible();
  });

  it('opens a dog from the Dogs segment', async () => {
    const { account, member } = await createTestMember();
    await createTestDog(member);
    await renderApp({ account, path: '/animals' });

    fireEvent.press(await screen.findByRole('tab', { name: 'Dogs' }));
    await pressButton(/^Juno/);

    expect(await screen.findByText('HD-20931')).toBeVisible();
  });
});

describe('horse detail', () => {
  it('copies the transponder number without spaces', async () => {
    const { adapters } = await openHorse(await createTestOwner());

    await pressButton('Copy: Transponder');

    expect(await screen.findByText('Copied')).toBeVisible();
    expect(adapters.device.copyText).toHaveBeenCalledWith('276020000987654');
  });

  it('keeps unknown ancestors in the pedigree', async () => {
    await openHorse(await createTestOwner({ sire: null, damSire: null }));

    expect(screen.getAllByText('Unknown')).toHaveLength(2);
  });

  it('shows a rider the notes without a way to edit them', async () => {
    await openHorse(await createTestRider());

    expect(screen.getByText('Soak the hay.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Edit notes' })).toBeNull();
  });

  it('does not show another member’s horse', async () => {
    const [{ account }, { horse }] = await Promise.all([createTestMember(), createTestOwner()]);

    await renderApp({ account, path: `/horse/${horse.id}` });

    expect(await screen.findByText('This horse isn’t in your list')).toBeVisible();
  });
});

describe('vaccinations', () => {
  it('lets a rider add a dose of the chosen vaccine and date', async () => {
    const rider = await createTestRider();
    await openHorse(rider);

    await pressButton('Add dose');
    fireEvent.press(await screen.findByRole('radio', { name: 'Tetanus' }));
    await pickDate('2024-03-01');
    await pressButton('Save');

    expect(await screen.findByText('Last dose 1 Mar 2024')).toBeVisible();
    await waitFor(async () =>
      expect(await getServerDoses(rider.horse)).toMatchObject([{ createdBy: rider.member.id }]),
    );
  });

  it.each([
    ['2999-01-01', 'This date is in the future.'],
    ['2015-05-02', 'This date is before the horse was born.'],
  ])('refuses the date %s', async (date, message) => {
    await openHorse(await createTestOwner());
    await pressButton('Add dose');

    await pickDate(date);

    expect(await screen.findByText(message)).toBeVisible();
  });

  it('marks a dose that was changed offline', async () => {
    const owner = await createTestOwner();
    await createTestVaccination(owner.horse);
    const { adapters } = await openHorse(owner);
    act(() => adapters.setOnline(false));

    await pressButton(/Dr\. Roth/);
    fireEvent.changeText(await screen.findByLabelText('Vet (optional)'), 'Dr. Weiß');
    await pressButton('Save');

    expect(await screen.findByText('Dr. Weiß · Waiting to sync')).toBeVisible();
  });

  it('lets the office win in a field that it changed while the member typed there', async () => {
    const owner = await createTestOwner();
    const dose = await createTestVaccination(owner.horse);
    const app = await openHorse(owner);
    await pressButton(/Dr\. Roth/);
    fireEvent.changeText(await screen.findByLabelText('Vet (optional)'), 'Dr. Weiß');
    const path = `horses/${owner.horse.id}/vaccinations/${dose.id}`;
    await changeOnServer(app, path, { vet: 'Dr. Lang', vaccine: 'tetanus' });
    await screen.findByRole('radio', { name: 'Tetanus', checked: true });

    await pressButton('Save');

    expect(await screen.findByText('A change of yours wasn’t saved')).toBeVisible();
    expect(await getServerDoses(owner.horse)).toMatchObject([{ vet: 'Dr. Lang' }]);
  });

  it('deletes a dose after a confirmation', async () => {
    const owner = await createTestOwner();
    await createTestVaccination(owner.horse);
    await openHorse(owner);
    await pressButton(/Dr\. Roth/);
    await pressButton('Delete dose');

    await pressButton('Delete');

    expect(await screen.findByText('No dose')).toBeVisible();
    await waitFor(async () => expect(await getServerDoses(owner.horse)).toEqual([]));
  });

  it('offers no edit of a dose that someone else entered', async () => {
    const rider = await createTestRider();
    await createTestVaccination(rider.horse);

    await openHorse(rider);

    expect(screen.getByText('Dr. Roth · Entered by someone else')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Dr\. Roth/ })).toBeNull();
  });
});

describe('notes', () => {
  it('keeps the member’s text in a notice when the notes changed while they typed', async () => {
    const owner = await createTestOwner();
    const app = await openHorse(owner);
    await typeNotes('Soak the hay.');
    await changeOnServer(app, `horses/${owner.horse.id}`, { notes: 'No oats.' });
    await screen.findByText('No oats.', { includeHiddenElements: true });

    await pressButton('Save');
    await pressButton('A change of yours wasn’t saved');

    expect(await screen.findByText('Soak the hay.')).toBeVisible();
  });

  it('names the limit of 2,000 characters', async () => {
    await openHorse(await createTestOwner());

    await typeNotes('x'.repeat(2_001));

    expect(await screen.findByText('Notes can have at most 2,000 characters.')).toBeOnTheScreen();
  });

  it('keeps typed text when the member closes the sheet and then keeps editing', async () => {
    await openHorse(await createTestOwner());
    await typeNotes('Soak the hay.');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Soak the hay.')).toBeOnTheScreen();
  });

  it('shows an error and keeps the text when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapters } = await openHorse(await createTestOwner());
    await typeNotes('Soak the hay.');
    adapters.storage.isFull = true;

    await pressButton('Save');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Soak the hay.')).toBeOnTheScreen();
  });
});
