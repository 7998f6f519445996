import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildTrailDraft,
  createEntryScenario,
  insertTrailEntry,
  updateTrailClass,
  type EntryScenario,
} from '@/dev/testing/entry-scenario';
import { createTestMember, createTestTournament, insertRecord } from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';
import { addDays, getLocalDate } from '@/domain/dates';
import type { EntryDraft } from '@/domain/entry-draft';
import { expireDeadline, listEntryStatuses } from '@/functions/__tests__/entry-fixtures';

const MY_ENTRIES_PATH = '/tournaments?segment=entries';
const EXPIRED_WINDOW = { tournament: { entryDeadline: Date.now() - 1 } };

async function pressControl(role: 'button' | 'checkbox', name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function renderForm({ account, tournament }: EntryScenario): Promise<RenderedApp> {
  return renderApp({ path: `/tournament/${tournament.id}/enter`, account });
}

async function renderFilledForm(scenario: EntryScenario): Promise<RenderedApp> {
  const app = await renderForm(scenario);
  await pressControl('checkbox', /Trail/);
  await pressControl('checkbox', 'I accept the tournament conditions');
  return app;
}

async function renderDraft({ account }: EntryScenario, draft: EntryDraft): Promise<void> {
  const { services } = await renderApp({ path: MY_ENTRIES_PATH, account });
  await act(async () => services.memberServices.getState()?.entryDrafts.putItem(draft));
}

describe('entry form', () => {
  it('creates one entry when Submit is tapped twice', async () => {
    const scenario = await createEntryScenario();
    await renderFilledForm(scenario);
    const submitButton = screen.getByRole('button', { name: 'Submit entry' });

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    expect(await screen.findByText('You’re entered')).toBeVisible();
    expect(await listEntryStatuses(scenario.tournament.id)).toEqual(['confirmed']);
  });

  it('asks for the conditions before it submits', async () => {
    await renderForm(await createEntryScenario());
    await pressControl('checkbox', /Trail/);

    await pressControl('button', 'Submit entry');

    expect(screen.getByText('Please accept the tournament conditions.')).toBeVisible();
  });

  it('disables a class that the horse is already entered in', async () => {
    const scenario = await createEntryScenario();
    await insertTrailEntry(scenario);

    await renderForm(scenario);

    expect(await screen.findByRole('checkbox', { name: /already entered/ })).toBeDisabled();
  });

  it('warns when the influenza dose expires before the last day', async () => {
    const scenario = await createEntryScenario();
    await insertRecord(`horses/${scenario.horse.id}/vaccinations`, {
      vaccine: 'influenza',
      date: addDays(getLocalDate(Date.now()), -195),
      createdBy: scenario.member.id,
    });

    await renderForm(scenario);

    expect(await screen.findByText(/^Dakota’s influenza cover ends on/)).toBeVisible();
  });

  it('submits at a changed fee once the member confirms it', async () => {
    const scenario = await createEntryScenario();
    await renderFilledForm(scenario);
    await updateTrailClass(scenario, { feeCents: 2800 });

    await pressControl('button', 'Submit entry');
    await pressControl('button', 'Submit for €28');

    expect(await screen.findByText('You’re entered')).toBeVisible();
  });

  it('stays filled and says so when the disk is full', async () => {
    const { adapters } = await renderFilledForm(await createEntryScenario());
    jest.spyOn(adapters.storage, 'setItem').mockImplementation(async (key) => {
      if (key.includes('/drafts/')) throw new Error('database or disk is full');
    });

    await pressControl('button', 'Submit entry');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /Trail/ })).toBeChecked();
  });

  it('asks before it discards a selection', async () => {
    await renderFilledForm(await createEntryScenario());

    await pressControl('button', 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  it('saves a draft when offline', async () => {
    const { adapters } = await renderFilledForm(await createEntryScenario());
    act(() => adapters.setOnline(false));

    await pressControl('button', 'Save draft');

    expect(await screen.findByText('Submit when online')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('explains that a member without a horse cannot enter', async () => {
    const { account } = await createTestMember();
    const { tournament } = await createTestTournament();

    await renderApp({ path: `/tournament/${tournament.id}/enter`, account });

    expect(await screen.findByText('No horses registered to you')).toBeVisible();
  });

  it('refuses a deep link from a suspended member', async () => {
    await renderForm(await createEntryScenario({ member: { status: 'suspended' } }));

    expect(await screen.findByText(/^Your membership is suspended, so/)).toBeVisible();
  });
});

describe('drafts', () => {
  it('opens in the form with its classes', async () => {
    const scenario = await createEntryScenario();
    await renderDraft(scenario, buildTrailDraft(scenario));

    await pressControl('button', 'Edit draft');

    expect(await screen.findByRole('checkbox', { name: /Trail/ })).toBeChecked();
  });

  it('cannot be edited while the server may hold it', async () => {
    const scenario = await createEntryScenario();

    await renderDraft(scenario, { ...buildTrailDraft(scenario), wasSent: true });

    expect(await screen.findByRole('button', { name: 'Submit' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Edit draft' })).toBeNull();
  });

  it('is deleted after a confirmation', async () => {
    const scenario = await createEntryScenario();
    await renderDraft(scenario, buildTrailDraft(scenario));

    await pressControl('button', 'Delete draft');
    fireEvent.press(screen.getByText('Delete draft'));

    expect(await screen.findByText('No entries yet')).toBeVisible();
  });

  it('cannot be submitted after its deadline', async () => {
    const scenario = await createEntryScenario(EXPIRED_WINDOW);

    await renderDraft(scenario, buildTrailDraft(scenario));

    expect(await screen.findByText('Deadline passed')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  it('offers a status check after the deadline if its call had no answer', async () => {
    const scenario = await createEntryScenario(EXPIRED_WINDOW);
    await renderDraft(scenario, { ...buildTrailDraft(scenario), wasSent: true });

    expect(await screen.findByRole('button', { name: 'Check status' })).toBeEnabled();
  });
});

describe('my entries', () => {
  it.each([
    ['classFull', 'There was no place left in Trail.'],
    ['Equine passport missing', 'Equine passport missing'],
  ])('shows the rejection reason %s', async (reason, expectedText) => {
    const scenario = await createEntryScenario();
    await insertTrailEntry(scenario, {
      status: 'rejected',
      reason,
      reasonClassId: scenario.trail.id,
    });

    await renderApp({ path: MY_ENTRIES_PATH, account: scenario.account });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('shows the placing on a past entry', async () => {
    const dates = { startDate: '2019-05-04', endDate: '2019-05-04' };
    const scenario = await createEntryScenario({ tournament: dates });
    await insertTrailEntry(scenario);
    await insertRecord('achievements', {
      memberId: scenario.member.id,
      horseId: scenario.horse.id,
      tournamentId: scenario.tournament.id,
      className: 'Trail',
      placing: 2,
      points: 6,
      date: '2019-05-04',
    });

    await renderApp({ path: MY_ENTRIES_PATH, account: scenario.account });

    expect(await screen.findByText('Place 2 · Trail')).toBeVisible();
  });

  it('opens an entry once when its card is tapped twice', async () => {
    const scenario = await createEntryScenario();
    await insertTrailEntry(scenario);
    await renderApp({ path: MY_ENTRIES_PATH, account: scenario.account });
    const card = await screen.findByRole('button', { name: /Confirmed/ });

    act(() => {
      fireEvent.press(card);
      fireEvent.press(card);
    });

    const options = { includeHiddenElements: true };
    expect(await screen.findAllByText('You’re entered', options)).toHaveLength(1);
  });

  it('withdraws an entry after a confirmation', async () => {
    const scenario = await createEntryScenario();
    await renderApp({
      path: `/entry/${await insertTrailEntry(scenario)}`,
      account: scenario.account,
    });

    await pressControl('button', 'Withdraw entry');
    await pressControl('button', 'Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeVisible();
    expect(await listEntryStatuses(scenario.tournament.id)).toEqual(['withdrawn']);
  });

  it('says so when the server’s deadline has passed before the withdrawal', async () => {
    const scenario = await createEntryScenario();
    await renderApp({
      path: `/entry/${await insertTrailEntry(scenario)}`,
      account: scenario.account,
    });
    await pressControl('button', 'Withdraw entry');
    await expireDeadline(scenario.tournament.id);

    await pressControl('button', 'Withdraw');

    expect(await screen.findByText(/can no longer be withdrawn/)).toBeVisible();
  });
});
