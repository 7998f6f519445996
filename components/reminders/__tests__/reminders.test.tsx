import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createTestHorse,
  createTestMember,
  createTestTournament,
  insertRecord,
} from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';
import { createTestAdapters, type TestAdapters } from '@/dev/testing/test-adapters';
import type { Horse } from '@/domain/animals';
import { getLocalDate, HOUR_MS } from '@/domain/dates';
import type { PermissionState } from '@/types/adapters';
import { DRAFTS_PATH } from '@/utils/reminder-notification';

const OFFER_TITLE = 'Would you like a reminder?';
const DOSE_TITLES = [
  'Dakota: influenza dose due in 30 days',
  'Dakota: influenza dose due in 7 days',
];

/** Launches the app for a member whose horse was vaccinated today. */
async function launch(
  permission: PermissionState,
  path = '/settings',
): Promise<RenderedApp & { horse: Horse }> {
  const { account, member } = await createTestMember();
  const horse = await createTestHorse(member);
  await insertRecord(`horses/${horse.id}/vaccinations`, {
    vaccine: 'influenza',
    date: getLocalDate(Date.now()),
    createdBy: member.id,
  });
  const adapters = createTestAdapters();
  adapters.notifications.store.setState({ permission });
  return { horse, ...(await renderApp({ path, account, adapters })) };
}

function expectTitles({ notifications }: TestAdapters, titles: string[]): Promise<void> {
  return waitFor(() => {
    const { scheduled } = notifications.store.getState();
    expect(scheduled.map(({ title }) => title).sort()).toEqual(titles);
  });
}

async function followNewTournament({ services }: RenderedApp): Promise<void> {
  const { tournament } = await createTestTournament();
  const followedIds = services.memberServices.getState()?.followedTournamentIds;
  await act(() => followedIds?.updateValue((ids) => [...ids, tournament.id]));
}

async function relaunchByTap(adapters: TestAdapters, path: string): Promise<void> {
  jest.spyOn(adapters.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(path);
    return () => undefined;
  });
  await renderApp({ adapters });
}

async function runPastOfferDelay(action: () => Promise<void>): Promise<void> {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  await action();
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  jest.useRealTimers();
}

describe('the schedule', () => {
  it('drops a kind that is switched off', async () => {
    const { adapters } = await launch('granted');
    await expectTitles(adapters, DOSE_TITLES);

    fireEvent.press(screen.getByRole('switch', { name: /Influenza doses/ }));

    await expectTitles(adapters, []);
  });

  it('follows a change of language', async () => {
    const { adapters } = await launch('granted');
    await expectTitles(adapters, DOSE_TITLES);

    fireEvent.press(screen.getByRole('button', { name: /Language/ }));
    fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

    await expectTitles(adapters, [
      'Dakota: Influenza-Impfung in 30 Tagen fällig',
      'Dakota: Influenza-Impfung in 7 Tagen fällig',
    ]);
  });

  it('gains the reminder of a ride that starts', async () => {
    const { adapters, services } = await launch('granted');

    await act(() => services.recorder.start(null, { title: '', body: '' }));

    await expectTitles(adapters, [...DOSE_TITLES, 'Still riding?']);
  });

  it('keeps the reminders of data that cannot be loaded', async () => {
    const { adapters, services } = await launch('granted');
    await expectTitles(adapters, DOSE_TITLES);
    await services.memberServices.getState()?.storage.createScope('cache').removeAll();
    const stale = { id: 'draft/sent/deadline', title: 'Stale', body: '', path: '/' };
    await adapters.notifications.schedule({ ...stale, triggerAtMs: Date.now() + HOUR_MS }, '');
    act(() => adapters.setOnline(false));

    await renderApp({ adapters });

    await expectTitles(adapters, DOSE_TITLES);
  });
});

describe('a tap', () => {
  it('opens the horse', async () => {
    const { adapters } = await launch('granted');
    await expectTitles(adapters, DOSE_TITLES);
    const [reminder] = await adapters.notifications.getScheduled();

    act(() => adapters.notifications.tapNotification(reminder?.path ?? ''));

    expect(await screen.findByText('DE 441410987615')).toBeVisible();
  });

  it.each(['/', '/settings'])('on a draft reminder opens My entries from %s', async (path) => {
    const { adapters } = await launch('granted', path);
    await expectTitles(adapters, DOSE_TITLES);

    act(() => adapters.notifications.tapNotification(DRAFTS_PATH));

    expect(await screen.findByRole('tab', { name: 'My entries', selected: true })).toBeVisible();
    expect(router.canDismiss()).toBe(false);
  });

  it('that launched the app opens the horse', async () => {
    const { adapters, horse } = await launch('granted');

    await relaunchByTap(adapters, `/horse/${horse.id}`);

    expect(await screen.findByText('DE 441410987615')).toBeVisible();
  });

  it('that launched the app opens My entries', async () => {
    const { adapters } = await launch('granted');

    await relaunchByTap(adapters, DRAFTS_PATH);

    expect(await screen.findByRole('tab', { name: 'My entries', selected: true })).toBeVisible();
  });
});

describe('the permission', () => {
  it('is not asked for at launch', async () => {
    const { adapters } = await launch('undetermined');

    await screen.findByText('Allow notifications to get these reminders');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(await adapters.notifications.getPermission()).toBe('undetermined');
  });

  it('is explained after following a tournament, and then schedules', async () => {
    const app = await launch('undetermined');
    await followNewTournament(app);

    fireEvent.press(await screen.findByRole('button', { name: 'Allow reminders' }));

    await expectTitles(app.adapters, [...DOSE_TITLES, 'Entries close in 3 days']);
  });

  it('is not offered again after "Not now"', async () => {
    const app = await launch('undetermined');
    await followNewTournament(app);
    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
    const restartedApp = await renderApp({ adapters: app.adapters });

    await runPastOfferDelay(() => followNewTournament(restartedApp));

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is explained for a ride only after the member has left the live screen', async () => {
    const { services } = await launch('undetermined', '/ride');
    await screen.findByRole('button', { name: /^Start/ });
    await runPastOfferDelay(async () => {
      await act(() => services.recorder.start(null, { title: '', body: '' }));
      act(() => router.navigate('/recording'));
    });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();

    act(() => router.back());

    expect(await screen.findByText(/Forgot to stop\?/)).toBeVisible();
  });

  it('is explained when a kind is switched on', async () => {
    await launch('undetermined');
    fireEvent.press(await screen.findByRole('switch', { name: /Long rides/ }));

    fireEvent.press(await screen.findByRole('switch', { name: /Long rides/, checked: false }));

    expect(await screen.findByText(/Forgot to stop\?/)).toBeVisible();
  });

  it('links to the system settings once it is denied', async () => {
    const { adapters } = await launch('denied');

    fireEvent.press(await screen.findByRole('button', { name: /Notifications are off/ }));

    expect(adapters.device.openAppSettings).toHaveBeenCalledTimes(1);
  });
});
