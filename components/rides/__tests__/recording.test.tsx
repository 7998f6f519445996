import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { PathBuilder } from '@/dev/rides/path-builder';
import { createTestHorse, createTestMember, type TestMember } from '@/dev/testing/fixtures';
import { renderApp } from '@/dev/testing/render-app';
import { createTestAdapters, type TestAdapters } from '@/dev/testing/test-adapters';
import { HOUR_MS, SECOND_MS } from '@/domain/dates';
import type { RouteMapProps } from '@/types/ride-adapters';

let adapters: TestAdapters;
let rider: TestMember;

beforeEach(async () => {
  adapters = createTestAdapters();
  rider = await createTestMember();
});
afterEach(() => jest.restoreAllMocks());

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openRideTab(): Promise<void> {
  await renderApp({ path: '/ride', account: rider.account, adapters });
  await screen.findByText('No rides yet');
}

async function startRide(): Promise<void> {
  await openRideTab();
  await press('Start ride');
  await screen.findByRole('button', { name: 'Pause' });
}

/** Moves at 2 m/s, and then stands. */
async function rideMinutes(movingMinutes: number, standingMinutes = 0): Promise<void> {
  const path = new PathBuilder({ startMs: adapters.clock.getNow() });
  path.move(movingMinutes * 60, 2).stand(standingMinutes * 60);
  adapters.advanceClock((movingMinutes + standingMinutes) * 60 * SECOND_MS);
  await adapters.location.deliverFixes(path.fixes);
}

function returnToForeground(): void {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
}

describe('before a ride', () => {
  it.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location services are off'],
  ] as const)('disables Start while access is %s', async (access, message) => {
    adapters.location.access = access;
    await openRideTab();

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start ride' })).toBeDisabled();
  });

  it('links to the location services while they are off', async () => {
    adapters.location.access = 'servicesOff';
    await openRideTab();

    await press('Open settings');

    await waitFor(() => expect(adapters.location.openedSettingsCount).toBe(1));
  });

  it('enables Start after a return from the settings', async () => {
    adapters.location.access = 'denied';
    await openRideTab();
    await screen.findByText('Location access is off');

    adapters.location.access = 'granted';
    returnToForeground();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Start ride' })).toBeEnabled());
  });

  it('explains the location permission before the system asks', async () => {
    adapters.location.access = 'undetermined';
    await openRideTab();

    await press('Start ride');

    expect(await screen.findByText('Record rides with your location')).toBeVisible();
    expect(adapters.location.access).toBe('undetermined');
  });

  it('starts when the background permission is declined', async () => {
    adapters.location.backgroundPermission = 'undetermined';
    await openRideTab();

    await press('Start ride');
    await press('Not now');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('records the first horse when Start is pressed as early as possible', async () => {
    await createTestHorse(rider.member, { name: 'Dakota' });
    await renderApp({ path: '/ride', account: rider.account, adapters });

    fireEvent.press(await screen.findByRole('button', { name: 'Start ride', busy: false }));

    expect(await screen.findByText('Elapsed · Dakota')).toBeVisible();
  });

  it('remembers the horse after a restart', async () => {
    await createTestHorse(rider.member, { name: 'Dakota' });
    await createTestHorse(rider.member, { name: 'Willow' });
    await openRideTab();
    await press('Horse: Dakota');
    fireEvent.press(await screen.findByRole('radio', { name: /Willow/ }));
    await screen.findByRole('button', { name: 'Horse: Willow' });

    await renderApp({ path: '/ride', adapters });

    expect(await screen.findByRole('button', { name: 'Horse: Willow' })).toBeVisible();
  });
});

describe('during a ride', () => {
  it('shows the progress to the bonus', async () => {
    await startRide();

    await rideMinutes(10, 1);

    expect(
      await screen.findByRole('progressbar', { name: /^10 of 15 moving minutes/ }),
    ).toBeVisible();
  });

  it('follows the position again after Recentre', async () => {
    const RouteMap = jest.fn((_props: RouteMapProps) => null);
    const getMapProps = (): RouteMapProps | undefined => RouteMap.mock.lastCall?.[0];
    adapters.RouteMap = RouteMap;
    await startRide();
    getMapProps()?.onUserPan?.();
    await waitFor(() => expect(getMapProps()?.cameraMode).toBe('free'));

    await press('Recentre the map');

    await waitFor(() => expect(getMapProps()?.cameraMode).toBe('follow'));
  });

  it('leads back to the ride from another tab', async () => {
    await startRide();
    await press('Hide the map and keep the ride');
    fireEvent.press(await screen.findByRole('tab', { name: 'Animals' }));
    await screen.findByText('No horses registered to you');

    await press(/Recording your ride/);

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
  });

  it('reports storage that is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await startRide();

    adapters.storage.isFull = true;
    await rideMinutes(1);

    expect(await screen.findByText(/storage is full/)).toBeVisible();
  });

  it('asks after 8 hours whether it is still running', async () => {
    await startRide();

    adapters.advanceClock(8 * HOUR_MS + SECOND_MS);
    returnToForeground();

    expect(await screen.findByText('Are you still riding?')).toBeVisible();
  });

  it('names the limit that has ended it', async () => {
    await startRide();

    adapters.advanceClock(24 * HOUR_MS);
    await rideMinutes(1);

    expect(await screen.findByText(/stopped at the limit of 24 hours/)).toBeVisible();
  });
});

describe('the summary', () => {
  it('says why a short ride has no bonus', async () => {
    await startRide();
    await rideMinutes(10);

    await press('Stop');

    expect(
      await screen.findByText('The bonus starts at 15 moving minutes. This ride has 10.'),
    ).toBeVisible();
  });

  it('awards the bonus for exactly 15 moving minutes that end in a halt', async () => {
    await startRide();
    await rideMinutes(15, 3);

    await press('Stop');

    expect(await screen.findByText('15 bonus minutes')).toBeVisible();
  });

  it('saves the trimmed ride', async () => {
    await startRide();
    await rideMinutes(20);
    await press('Stop');

    await press('One minute earlier');
    await screen.findByText('Shortened by 1 min.');
    await press('Save ride');

    expect(await screen.findByText('+19 min')).toBeVisible();
  });

  it('keeps the ride when saving fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await startRide();
    await rideMinutes(20);
    await press('Stop');
    await screen.findByText('20 bonus minutes');

    adapters.storage.isFull = true;
    await press('Save ride');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeVisible();
    expect(screen.getByText('20 bonus minutes')).toBeVisible();
  });

  it('discards the ride after a confirmation', async () => {
    await startRide();
    await rideMinutes(20);
    await press('Stop');

    await press('Discard');
    await press('Discard ride');

    expect(await screen.findByRole('button', { name: 'Start ride' })).toBeVisible();
    expect(screen.getByText('No rides yet')).toBeVisible();
  });

  it('keeps the typed notes if the app is killed before Save', async () => {
    await startRide();
    await rideMinutes(20);
    await press('Stop');
    const notesField = await screen.findByLabelText('Notes');
    await act(async () => fireEvent.changeText(notesField, 'Calm at the gate'));

    await renderApp({ adapters });

    expect(await screen.findByDisplayValue('Calm at the gate')).toBeVisible();
  });

  it('names the day on which an overnight ride ends', async () => {
    await startRide();

    adapters.advanceClock(24 * HOUR_MS);
    await rideMinutes(1);

    expect(await screen.findByText(/^\d+:\d+.* – .*[A-Z][a-z]{2}.*\d+:\d+/)).toBeVisible();
  });

  it('returns at launch if the app was killed before Save', async () => {
    await startRide();
    await rideMinutes(20);
    await press('Stop');
    await screen.findByText('20 bonus minutes');

    await renderApp({ adapters });

    expect(await screen.findByText('20 bonus minutes')).toBeVisible();
  });
});

it('offers an interrupted ride the next day, and ends it at its last fix', async () => {
  await startRide();
  await rideMinutes(20);
  adapters.advanceClock(20 * HOUR_MS);

  await renderApp({ adapters });
  await press('Finish');

  expect(await screen.findByText(/ends at its last position/)).toBeVisible();
  expect(screen.getByText('20 bonus minutes')).toBeVisible();
});
