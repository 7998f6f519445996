import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore/lite';

import { adminFirestore } from '@/dev/emulator-admin';
import { PathBuilder } from '@/dev/rides/path-builder';
import { createTestOwner } from '@/dev/testing/animal-fixtures';
import { createEntryScenario, insertTrailEntry } from '@/dev/testing/entry-scenario';
import {
  createTestHorse,
  createTestMember,
  createTestTournament,
  insertRecord,
  type TestMember,
} from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';
import { getLocalDate } from '@/domain/dates';
import type { Member } from '@/domain/member';
import { buildContinuousTrack } from '@/domain/rides/track';
import { getMemberResource } from '@/services/member-resource';
import { saveRide } from '@/services/rides/saved-rides';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openForm(overrides: Partial<Member> = {}): Promise<RenderedApp & TestMember> {
  const testMember = await createTestMember(overrides);
  const app = await renderApp({ account: testMember.account, path: '/edit-profile' });
  await screen.findByLabelText('Zip code');
  return { ...app, ...testMember };
}

async function saveField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Save');
}

async function saveZipOffline(): Promise<RenderedApp & TestMember> {
  const app = await openForm();
  act(() => app.adapters.setOnline(false));
  await saveField('Zip code', '50667');
  await screen.findByText('Mühlenweg 8, 50667 Wermelskirchen');
  return app;
}

async function launchWithDraft(): Promise<void> {
  const { tournament, trail } = await createTestTournament({ name: 'Spring Cup' });
  const { services } = await renderApp({ account: (await createTestMember()).account });
  const draft = {
    id: 'draft',
    tournament,
    horseId: 'dakota',
    horseName: 'Dakota',
    classes: [trail],
    wasSent: false,
  };
  await act(async () => services.memberServices.getState()?.entryDrafts.putItem(draft));
}

async function launchWithUnsentRide(): Promise<void> {
  const { services, adapters } = await renderApp({ account: (await createTestMember()).account });
  await screen.findByText('Clara Brandt');
  act(() => adapters.setOnline(false));
  const track = buildContinuousTrack(new PathBuilder().move(60, 2).fixes);
  const scope = services.memberServices.getState();
  await act(async () => scope && saveRide(scope, { rideId: 'ride', horseId: null, track }, null));
}

async function changeOnServer(
  { services, member }: RenderedApp & TestMember,
  changes: Partial<Member>,
): Promise<void> {
  await adminFirestore.doc(`members/${member.id}`).update(changes);
  const scope = services.memberServices.getState();
  await act(async () => scope?.cache.refreshData(getMemberResource(scope)));
}

beforeAll(() => setLogLevel('silent'));
afterEach(() => jest.restoreAllMocks());

describe('profile', () => {
  it('counts only this year’s points on the member card', async () => {
    const { account, member } = await createTestMember();
    const { tournament } = await createTestTournament({ status: 'finished' });
    const result = {
      memberId: member.id,
      tournamentId: tournament.id,
      className: 'Trail',
      placing: 2,
    };
    const today = getLocalDate(Date.now());
    await insertRecord('achievements', { ...result, points: 8.5, date: today });
    await insertRecord('achievements', { ...result, points: 4, date: today });
    await insertRecord('achievements', { ...result, points: 30, date: '2020-06-01' });

    await renderApp({ account });

    expect(await screen.findByText('12.5')).toBeVisible();
  });

  it('tells a lapsed member what that means', async () => {
    await renderApp({ account: (await createTestMember({ status: 'lapsed' })).account });

    expect(await screen.findByText(/has lapsed, so you can’t enter tournaments/)).toBeVisible();
  });

  it('opens a horse from its dose banner', async () => {
    await renderApp({ account: (await createTestOwner()).account });

    await pressButton('Dakota has no influenza dose recorded');

    expect(await screen.findByText('Pedigree')).toBeVisible();
  });

  it('sums up the horses that need a dose beyond the first', async () => {
    const { account, member } = await createTestOwner();
    await createTestHorse(member, { name: 'Rio' });
    await createTestHorse(member, { name: 'Scout' });

    await renderApp({ account });

    expect(await screen.findByText('2 more horses need an influenza dose')).toBeVisible();
  });

  it('points to an unsent draft', async () => {
    await launchWithDraft();

    expect(
      await screen.findByText('Your entry for Spring Cup hasn’t been submitted'),
    ).toBeVisible();
  });

  it('names the next tournament that the member has entered', async () => {
    const scenario = await createEntryScenario({ tournament: { name: 'Spring Cup' } });
    await insertTrailEntry(scenario);

    await renderApp({ account: scenario.account });

    expect(await screen.findByText(/^Next up: Spring Cup, /)).toBeVisible();
  });

  it('shows when a badge was awarded', async () => {
    const { account, member } = await createTestMember();
    await insertRecord('badges', {
      memberId: member.id,
      title: 'Trail',
      level: 'Gold',
      awardedOn: '2024-05-04',
    });
    await renderApp({ account });

    await pressButton(/^Trail/);

    expect(await screen.findByText('4 May 2024')).toBeOnTheScreen();
  });

  it('warns about an unsent change before signing out', async () => {
    await saveZipOffline();

    await pressButton('Sign out');

    expect(await screen.findByText(/^Not sent yet: 1 change\./)).toBeOnTheScreen();
  });

  it('counts an unsent ride once before signing out', async () => {
    await launchWithUnsentRide();

    await pressButton('Sign out');

    expect(await screen.findByText(/^Not sent yet: 1 ride\./)).toBeOnTheScreen();
  });

  it('warns about a draft before signing out', async () => {
    await launchWithDraft();

    await pressButton('Sign out');

    expect(await screen.findByText(/^Not sent yet: 1 draft entry\./)).toBeOnTheScreen();
  });
});

describe('edit form', () => {
  it.each([
    ['Zip code', '01067', 'zip', '01067'],
    ['Zip code', '50667 ', 'zip', '50667'],
    ['Phone', '+49\u00a0221\u00a04710', 'phone', '+49 221 4710'],
    ['Club', '', 'club', null],
  ])('saves %s typed as "%s"', async (label, text, field, expected) => {
    const { member } = await openForm();

    await saveField(label, text);

    const serverMember = adminFirestore.doc(`members/${member.id}`);
    await waitFor(async () => expect((await serverMember.get()).get(field)).toBe(expected));
  });

  it('names the allowed characters when the member leaves an invalid phone', async () => {
    await openForm();

    fireEvent.changeText(screen.getByLabelText('Phone'), '0221/123-45');
    fireEvent(screen.getByLabelText('Phone'), 'blur');

    expect(await screen.findByText('Use only digits, spaces and “+”.')).toBeVisible();
  });

  it('shows an error and stays filled when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapters } = await openForm();
    adapters.storage.isFull = true;

    await saveField('City', 'Köln');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeVisible();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Köln');
  });

  it('refetches the record when it opens', async () => {
    const { account, member } = await createTestMember();
    await renderApp({ account });
    await screen.findByText('Updated just now');
    await screen.findByText('Clara Brandt');
    await adminFirestore.doc(`members/${member.id}`).update({ city: 'Berlin' });

    await pressButton('Edit contact details');

    expect(await screen.findByDisplayValue('Berlin')).toBeVisible();
  });

  it('keeps typed text when a refetch changes the record', async () => {
    const app = await openForm();
    fireEvent.changeText(screen.getByLabelText('City'), 'Köln');

    await changeOnServer(app, { city: 'Berlin', zip: '10115' });

    expect(await screen.findByDisplayValue('10115')).toBeVisible();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Köln');
  });

  it('lets the office win in a field that it changed while the member typed there', async () => {
    const app = await openForm();
    fireEvent.changeText(screen.getByLabelText('City'), 'Köln');
    await changeOnServer(app, { city: 'Berlin', zip: '10115' });
    await screen.findByDisplayValue('10115');

    await pressButton('Save');

    expect(await screen.findByText('A change of yours wasn’t saved')).toBeVisible();
    expect(screen.getByText('Mühlenweg 8, 10115 Berlin')).toBeVisible();
  });

  it('saves typed text when a refetch changed only another field', async () => {
    const app = await openForm();
    fireEvent.changeText(screen.getByLabelText('City'), 'Köln');
    await changeOnServer(app, { zip: '50667' });
    await screen.findByDisplayValue('50667');

    await pressButton('Save');

    const serverMember = adminFirestore.doc(`members/${app.member.id}`);
    await waitFor(async () =>
      expect((await serverMember.get()).data()).toMatchObject({ zip: '50667', city: 'Köln' }),
    );
  });

  it('saves a change beside an office value that the form would refuse', async () => {
    const { member } = await openForm({ phone: '0221/123-45' });

    await saveField('City', 'Köln');

    const serverMember = adminFirestore.doc(`members/${member.id}`);
    await waitFor(async () =>
      expect((await serverMember.get()).data()).toMatchObject({
        phone: '0221/123-45',
        city: 'Köln',
      }),
    );
  });
});

describe('sync status', () => {
  it('lists an unsent ride with its date', async () => {
    await launchWithUnsentRide();

    await pressButton('1 change is waiting to sync');

    expect(await screen.findByText(/^Ride of \d+ Jun/)).toBeVisible();
  });

  it('lists an offline edit with its text', async () => {
    await saveZipOffline();

    await pressButton('1 change is waiting to sync');

    expect(await screen.findByText('Zip code: 50667')).toBeVisible();
  });

  it('says that the changes are safe when Sync now fails', async () => {
    const { adapters } = await saveZipOffline();
    await pressButton('1 change is waiting to sync');
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
    act(() => adapters.setOnline(true));

    await pressButton('Sync now');

    expect(await screen.findByText(/^Couldn’t sync\. Your changes are safe/)).toBeVisible();
  });

  it('removes a notice that is dismissed', async () => {
    const { adapters, member } = await saveZipOffline();
    await adminFirestore.doc(`members/${member.id}`).update({ zip: '10115' });
    act(() => adapters.setOnline(true));
    await pressButton('A change of yours wasn’t saved');

    await pressButton('Dismiss');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  it('reports a stored edit that cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapters } = await saveZipOffline();
    for (const key of adapters.storage.values.keys()) {
      if (key.includes('/edits/')) adapters.storage.values.set(key, '{"id":');
    }

    await renderApp({ adapters, path: '/sync-status' });

    expect(await screen.findByText(/can’t be read, so it wasn’t sent/)).toBeVisible();
  });
});

describe('offline after one launch', () => {
  async function relaunchOffline(
    getPath: (entryId: string, tournamentId: string) => string,
  ): Promise<void> {
    const scenario = await createEntryScenario();
    const entryId = await insertTrailEntry(scenario);
    const tournamentId = scenario.tournament.id;
    const { adapters } = await renderApp({ account: scenario.account });
    // The class lists are prefetched last.
    await waitFor(() =>
      expect([...adapters.storage.values.values()]).toContainEqual(
        expect.stringContaining(scenario.ranchRiding.id),
      ),
    );
    adapters.setOnline(false);
    await renderApp({ adapters, path: getPath(entryId, tournamentId) });
  }

  it('opens an entry that was never opened', async () => {
    await relaunchOffline((entryId) => `/entry/${entryId}`);

    expect(await screen.findByText('You’re entered')).toBeVisible();
  });

  it('opens an entered tournament that was never opened, with its classes', async () => {
    await relaunchOffline((_entryId, tournamentId) => `/tournament/${tournamentId}`);

    expect(await screen.findByText(/Ranch Riding/)).toBeVisible();
  });
});
