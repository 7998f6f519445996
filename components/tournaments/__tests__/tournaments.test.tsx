import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createEntryScenario } from '@/dev/testing/entry-scenario';
import { createTestMember, createTestTournament, insertRecord } from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';
import { createTestAdapters } from '@/dev/testing/test-adapters';
import { addMonths, DAY_MS, getIsoMonth, getLocalDate } from '@/domain/dates';

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the calendar, narrowed to `searchText`, because other tests add tournaments too. */
async function renderCalendar(searchText: string): Promise<RenderedApp> {
  const app = await renderApp({
    path: '/tournaments',
    account: (await createTestMember()).account,
  });
  await pressButton('Search tournaments');
  fireEvent.changeText(screen.getByLabelText('Tournament or city'), searchText);
  return app;
}

describe('calendar', () => {
  it('shows the city, region and entry status of a tournament', async () => {
    const region = await insertRecord('regions', { name: 'Oberland' });
    const { tournament } = await createTestTournament({ regionId: region.id });

    await renderCalendar(tournament.name);

    expect((await screen.findAllByText(/Wermelskirchen · Oberland$/))[0]).toBeVisible();
    expect(screen.getAllByText(/^Open until/)[0]).toBeVisible();
  });

  it('offers to clear the filters when no tournament is open for entry', async () => {
    const { tournament } = await createTestTournament({ status: 'closed' });
    await renderCalendar(tournament.name);
    await screen.findAllByText(tournament.name);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Open for entry' }));

    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeVisible();
  });

  it('marks each day of a tournament in a past month', async () => {
    const month = addMonths(getIsoMonth(getLocalDate(Date.now())), -1);
    const dates = { startDate: `${month}-10`, endDate: `${month}-12` };
    const { tournament } = await createTestTournament(dates);
    await renderCalendar(tournament.name);

    await pressButton('Show month view');
    await pressButton('Previous month');

    expect(await screen.findAllByRole('radio', { name: /, 1 tournament$/ })).toHaveLength(3);
  });

  it('lists a followed tournament under the Followed filter', async () => {
    const { account, tournament } = await createEntryScenario();
    await renderApp({ path: `/tournament/${tournament.id}`, account });
    await pressButton('Follow this tournament');
    await screen.findByRole('button', { name: 'Stop following' });
    await pressButton('Back');
    fireEvent.press(await screen.findByRole('tab', { name: 'Tournaments' }));

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Followed' }));

    expect((await screen.findAllByText(tournament.name))[0]).toBeVisible();
  });
});

describe('tournament detail', () => {
  it('disables Enter by itself when the deadline passes', async () => {
    const { account, tournament } = await createEntryScenario();
    const adapters = createTestAdapters();
    let nowMs = tournament.entryDeadline - 100;
    adapters.clock = { getNow: () => nowMs };
    await renderApp({ path: `/tournament/${tournament.id}`, account, adapters });
    expect(await screen.findByRole('button', { name: 'Enter' })).toBeEnabled();

    nowMs = tournament.entryDeadline;

    expect(await screen.findByText(/^The entry deadline passed on/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
  });

  it.each([
    ['a lapsed member', { member: { status: 'lapsed' } }, /^Your membership has lapsed/],
    [
      'a cancellation',
      { tournament: { status: 'cancelled' } },
      'This tournament has been cancelled.',
    ],
    ['a later opening', { tournament: { entryOpensAt: Date.now() + DAY_MS } }, /^Entries open on/],
  ] as const)('says why Enter is disabled for %s', async (_name, overrides, reason) => {
    const { account, tournament } = await createEntryScenario(overrides);

    await renderApp({ path: `/tournament/${tournament.id}`, account });

    expect(await screen.findByText(reason)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
  });

  it('adds all of its days to the device calendar', async () => {
    const { account, tournament } = await createEntryScenario();
    const { name, startDate, endDate } = tournament;
    const { adapters } = await renderApp({ path: `/tournament/${tournament.id}`, account });

    await pressButton('Add to device calendar');

    expect(await screen.findByText('Added to your calendar')).toBeVisible();
    expect(adapters.calendar.addAllDayEvent).toHaveBeenCalledWith(
      expect.objectContaining({ title: name, location: 'Wermelskirchen', startDate, endDate }),
    );
  });

  it('leads to the settings when calendar access is denied', async () => {
    const { account, tournament } = await createEntryScenario();
    const { adapters } = await renderApp({ path: `/tournament/${tournament.id}`, account });
    jest.mocked(adapters.calendar.addAllDayEvent).mockResolvedValue('denied');

    await pressButton('Add to device calendar');
    await pressButton('Open settings');

    await waitFor(() => expect(adapters.device.openAppSettings).toHaveBeenCalled());
  });

  it('opens offline from the calendar’s copy', async () => {
    const today = getLocalDate(Date.now());
    const { tournament } = await createTestTournament({ startDate: today, endDate: today });
    const { adapters } = await renderCalendar(tournament.name);
    const title = await screen.findByText(tournament.name);
    act(() => adapters.setOnline(false));

    fireEvent.press(title);

    expect(await screen.findByRole('heading', { name: tournament.name })).toBeVisible();
  });

  it('says that an unknown tournament does not exist', async () => {
    const { account } = await createTestMember();

    await renderApp({ path: `/tournament/${randomUUID()}`, account });

    expect(await screen.findByText('Tournament not found')).toBeVisible();
  });
});
