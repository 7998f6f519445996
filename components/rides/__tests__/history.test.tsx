import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { adminFirestore } from '@/dev/emulator-admin';
import { PathBuilder } from '@/dev/rides/path-builder';
import { createSignedInBackend } from '@/dev/testing/clients';
import { createTestHorse, createTestMember, type TestMember } from '@/dev/testing/fixtures';
import { renderApp, type RenderedApp } from '@/dev/testing/render-app';
import { createTestAdapters, type TestAdapters } from '@/dev/testing/test-adapters';
import { getBonusYear, getBonusYearStart } from '@/domain/rides/bonus-year';
import { syncRideResultSchema, type Ride } from '@/domain/rides/ride';
import { buildContinuousTrack, type Track } from '@/domain/rides/track';
import { encodeTrack } from '@/domain/rides/track-encoding';
import { saveRide } from '@/services/rides/saved-rides';

const THIS_YEAR = getBonusYear(Date.now());

let adapters: TestAdapters;
let rider: TestMember;

beforeEach(async () => {
  adapters = createTestAdapters();
  rider = await createTestMember();
});

/** Returns a ride at the very start of `year`: 20 minutes of walk and 10 of jog, over 3.6 km. */
function createTrack(year = THIS_YEAR): Track {
  const path = new PathBuilder({ startMs: getBonusYearStart(year) });
  return buildContinuousTrack(path.move(1_200, 1.5).move(600, 3).fixes);
}

/** Uploads a ride as another phone of the member would. */
async function uploadRide(year = THIS_YEAR, horseId: string | null = null): Promise<Ride> {
  const backend = await createSignedInBackend(rider.account);
  const input = {
    rideId: randomUUID(),
    horseId,
    notes: null,
    track: encodeTrack(createTrack(year)),
  };
  return (await backend.callFunction('syncRide', input, syncRideResultSchema)).ride;
}

function openRideTab(): Promise<RenderedApp> {
  return renderApp({ path: '/ride', account: rider.account, adapters });
}

async function press(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the history', () => {
  it('sums the bonus of a ride from another phone', async () => {
    await uploadRide();

    await openRideTab();

    expect(await screen.findByLabelText(/^Bonus time by month: January 30 min/)).toBeVisible();
  });

  it('shows an earlier year when it is picked', async () => {
    await uploadRide(THIS_YEAR - 1);
    await openRideTab();

    await press(String(THIS_YEAR));
    fireEvent.press(await screen.findByRole('radio', { name: String(THIS_YEAR - 1) }));

    expect(await screen.findByText('+30 min')).toBeVisible();
  });

  it('lists the totals of each horse', async () => {
    await uploadRide(THIS_YEAR, (await createTestHorse(rider.member)).id);
    await openRideTab();

    await press('By horse');

    expect(await screen.findByRole('progressbar', { name: 'Dakota' })).toHaveAccessibilityValue({
      now: 100,
    });
  });

  it('shows why a ride was refused, and sends it without its horse', async () => {
    const services = (await openRideTab()).services.memberServices.getState();
    if (!services) throw new Error('The app has no signed-in member.');
    await saveRide(services, { rideId: randomUUID(), horseId: 'sold', track: createTrack() }, null);

    await press(/Not accepted/);
    await screen.findByText(/no longer registered as this horse’s owner or rider/);
    await press('Send without the horse');

    expect(await screen.findByText('Synced')).toBeVisible();
  });
});

describe('the detail', () => {
  async function openDetail(): Promise<void> {
    await openRideTab();
    await press(/3\.6 km/);
    await screen.findByText('Estimated from speed');
  }

  it('splits the time by gait', async () => {
    await uploadRide();

    await openDetail();

    expect(screen.getByText('20 min')).toBeVisible();
    expect(screen.getByText('10 min')).toBeVisible();
  });

  it('shows the totals offline when the track is not on the phone', async () => {
    await uploadRide(THIS_YEAR - 1);
    await openRideTab();
    await press(String(THIS_YEAR));
    fireEvent.press(await screen.findByRole('radio', { name: String(THIS_YEAR - 1) }));
    await screen.findByText('+30 min');

    adapters.setOnline(false);
    await press(/3\.6 km/);

    expect(await screen.findByText(/need a connection/)).toBeVisible();
    expect(screen.getByText('30 bonus minutes')).toBeVisible();
  });

  it('marks notes that were edited offline as pending', async () => {
    await uploadRide();
    await openDetail();
    adapters.setOnline(false);

    await press('Add notes');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Deep sand');
    await press('Save');

    expect(await screen.findByText('Deep sand')).toBeVisible();
    expect(screen.getByText('Waiting to sync')).toBeVisible();
  });

  it('shares the track as a GPX file', async () => {
    await uploadRide();
    await openDetail();

    await press('Export GPX');

    await waitFor(() =>
      expect(adapters.sharing.shareTextFile).toHaveBeenCalledWith(
        expect.objectContaining({ text: expect.stringContaining('<trkpt lat="51" lon="7">') }),
      ),
    );
  });

  it('deletes the ride after a confirmation', async () => {
    const ride = await uploadRide();
    await openDetail();

    await press('Delete ride');
    await press('Delete');

    expect(await screen.findByText('No rides yet')).toBeVisible();
    await waitFor(async () =>
      expect((await adminFirestore.doc(`rides/${ride.id}`).get()).exists).toBe(false),
    );
  });
});
