import { createFix, PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { RecorderHarness, SERVICE_NOTICE } from '@/dev/testing/recorder-harness';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';

const TWENTY_MINUTES = new PathBuilder().move(1_200, 2).fixes;
const FIRST_HALF = TWENTY_MINUTES.slice(0, 121);
const SECOND_HALF = TWENTY_MINUTES.slice(121);
const RIDE_PREFIX = 'concho/v1/accounts/uid-a/member-a/recordings/ride-1';

let harness: RecorderHarness;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  harness = await RecorderHarness.startRide();
});

afterEach(() => jest.restoreAllMocks());

async function rideTenMinutes(): Promise<void> {
  await harness.deliver(new PathBuilder({ startMs: harness.nowMs }).move(600, 2).fixes);
}

describe('after a kill', () => {
  it('offers the interrupted ride with its totals', async () => {
    await rideTenMinutes();
    const { distanceM } = harness.recorder.liveStore.getState();
    await harness.relaunch();
    expect(harness.getPhase()).toBe('interrupted');
    expect(harness.recorder.liveStore.getState().distanceM).toBe(distanceM);
  });

  it('resumes an interrupted ride in a new segment', async () => {
    await rideTenMinutes();
    harness.nowMs += 2 * MINUTE_MS;
    await harness.relaunch();
    await harness.recorder.resume(SERVICE_NOTICE);
    await rideTenMinutes();
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(1_200);
    expect(harness.getStoppedTrack().segments).toHaveLength(2);
  });

  it('makes one ride of 20 bonus minutes from a paused ride', async () => {
    await rideTenMinutes();
    await harness.recorder.pause();
    harness.nowMs += 5 * MINUTE_MS;
    await harness.relaunch();
    await harness.recorder.resume(SERVICE_NOTICE);
    await rideTenMinutes();
    expect((await harness.stopAndGetTotals()).bonusMinutes).toBe(20);
  });

  it('returns to the summary', async () => {
    await rideTenMinutes();
    await harness.recorder.stop();
    const track = harness.getStoppedTrack();
    await harness.relaunch();
    expect(harness.getStoppedTrack()).toEqual(track);
  });

  it('continues a ride that the OS kept recording with no view', async () => {
    await harness.deliver(FIRST_HALF);
    harness.restartHeadless();
    await harness.deliver(SECOND_HALF);
    await harness.recorder.setAccount({ uid: 'uid-a', memberId: 'member-a' });
    expect(harness.getPhase()).toBe('recording');
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(1_200);
  });

  it('continues when the OS delivers again after the launch', async () => {
    await harness.deliver(FIRST_HALF);
    await harness.relaunch();
    await harness.deliver(SECOND_HALF);
    expect(harness.getPhase()).toBe('recording');
  });

  it('stops a task that has no recording', async () => {
    harness.storage.values.clear();
    await harness.relaunch();
    expect(harness.location.isUpdating).toBe(false);
  });
});

describe('when the battery dies at minute 180', () => {
  beforeEach(async () => {
    await harness.deliver(new PathBuilder().move(180 * 60, 2).fixes);
    harness.nowMs += DAY_MS / 2;
  });

  it('ends the ride at its last fix', async () => {
    await harness.relaunch();
    expect((await harness.stopAndGetTotals()).bonusMinutes).toBe(180);
    expect(harness.getStoppedTrack().endedAt).toBe(PATH_START_MS + 180 * MINUTE_MS);
  });

  it('stops the orphaned task at launch', async () => {
    await harness.relaunch();
    expect(harness.location.isUpdating).toBe(false);
  });

  it('ignores the fixes of a task that the reboot restarted', async () => {
    harness.restartHeadless();
    await harness.deliver([createFix((harness.nowMs - PATH_START_MS) / 1_000, 0)]);
    expect(harness.location.isUpdating).toBe(false);
    await harness.relaunch();
    await harness.recorder.stop();
    expect(harness.getStoppedTrack().endedAt).toBe(PATH_START_MS + 180 * MINUTE_MS);
  });
});

describe('with a full disk', () => {
  beforeEach(async () => {
    harness.storage.isFull = true;
    await harness.deliver(FIRST_HALF);
  });

  it('reports the failure and keeps recording', () => {
    expect(harness.recorder.store.getState()).toMatchObject({
      phase: 'recording',
      hasStorageError: true,
    });
  });

  it('stores the backlog with the next batch', async () => {
    harness.storage.isFull = false;
    await harness.deliver(SECOND_HALF);
    await harness.relaunch();
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(1_200);
  });

  it('stores the summary on a retry', async () => {
    await harness.recorder.stop();
    harness.storage.isFull = false;
    await harness.recorder.retryStorage();
    expect(harness.recorder.store.getState().hasStorageError).toBe(false);
    await harness.relaunch();
    expect(harness.getPhase()).toBe('stopped');
  });

  it('refuses to start a ride', async () => {
    await harness.recorder.discard();
    await expect(harness.recorder.start(null, SERVICE_NOTICE)).rejects.toThrow('disk is full');
    expect([harness.getPhase(), harness.location.isUpdating]).toEqual(['idle', false]);
  });
});

describe.each(['header', 'fixes-3'])('with an unreadable %s', (name) => {
  const key = `${RIDE_PREFIX}/${name}`;

  beforeEach(async () => {
    await harness.deliver(FIRST_HALF);
    harness.storage.values.set(key, '"damaged"');
    await harness.relaunch();
  });

  it('reports it', () => {
    expect(harness.recorder.store.getState().hasUnreadableData).toBe(true);
  });

  it('keeps it while the member records and saves', async () => {
    await harness.recorder.resume(SERVICE_NOTICE);
    await harness.recorder.start(null, SERVICE_NOTICE);
    await harness.deliver(SECOND_HALF);
    await harness.recorder.stop();
    await harness.recorder.save(() => Promise.resolve());
    expect(harness.storage.values.get(key)).toBe('"damaged"');
  });

  it('removes it at the request of the member', async () => {
    await harness.recorder.discard();
    await harness.recorder.discardUnreadableData();
    expect(harness.getRecordingKeys()).toEqual([]);
  });
});
