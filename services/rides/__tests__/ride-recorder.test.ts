import { createFix, PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { ACCOUNT, RecorderHarness, SERVICE_NOTICE } from '@/dev/testing/recorder-harness';
import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { getElapsedSeconds, getLongRidePromptAt, type Recording } from '@/domain/rides/recording';

const OTHER_ACCOUNT = { uid: 'uid-b', memberId: 'member-b' };
const TEN_MINUTES = new PathBuilder().move(600, 2).fixes;

let harness: RecorderHarness;

beforeEach(async () => {
  harness = await RecorderHarness.startRide();
});

function getRecording(): Recording {
  const state = harness.recorder.store.getState();
  if (!('recording' in state)) throw new Error(`The phase ${state.phase} has no recording.`);
  return state.recording;
}

describe('start', () => {
  it('starts the GPS', () => {
    expect([harness.getPhase(), harness.location.isUpdating]).toEqual(['recording', true]);
  });

  it('keeps the running ride on a second tap', async () => {
    await harness.recorder.start(null, SERVICE_NOTICE);
    expect(getRecording()).toMatchObject({ rideId: 'ride-1', horseId: 'horse-1' });
  });

  it('rejects and stays idle if the GPS does not start', async () => {
    await harness.recorder.discard();
    harness.location.access = 'denied';
    await expect(harness.recorder.start(null, SERVICE_NOTICE)).rejects.toThrow('denied');
    expect([harness.getPhase(), harness.getRecordingKeys()]).toEqual(['idle', []]);
  });
});

describe('while recording', () => {
  it('publishes live totals', async () => {
    await harness.deliver(TEN_MINUTES);
    expect(harness.recorder.liveStore.getState().movingSeconds).toBeGreaterThanOrEqual(580);
  });

  it('does not notify subscribers of the phase for a fix', async () => {
    const listener = jest.fn();
    harness.recorder.store.subscribe(listener);
    await harness.deliver(TEN_MINUTES);
    expect(listener).not.toHaveBeenCalled();
  });

  it('publishes an inaccurate fix for the GPS quality, without storing it', async () => {
    await harness.deliver([{ ...createFix(1, 0), accuracyM: 80 }]);
    expect(harness.recorder.liveStore.getState().lastFix?.accuracyM).toBe(80);
    expect(harness.getRecordingKeys()).toHaveLength(1);
  });

  it('ignores a cached fix from before the start', async () => {
    await harness.deliver([createFix(-60, -100), ...TEN_MINUTES]);
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(600);
  });

  it('stores batches from overlapping handlers', async () => {
    await Promise.all(TEN_MINUTES.map((fix) => harness.deliver([fix])));
    await harness.relaunch();
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(600);
  });
});

describe('pause', () => {
  beforeEach(async () => {
    await harness.deliver(TEN_MINUTES.slice(0, 61));
    harness.nowMs = PATH_START_MS + 10 * MINUTE_MS;
    await harness.recorder.pause();
  });

  it('stops the GPS', () => {
    expect([harness.getPhase(), harness.location.isUpdating]).toEqual(['paused', false]);
  });

  it('stops the elapsed time', () => {
    expect(getElapsedSeconds(getRecording(), PATH_START_MS + HOUR_MS)).toBe(600);
  });

  it('accepts a late batch from before the pause', async () => {
    await harness.deliver(TEN_MINUTES.slice(61));
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(600);
  });

  it('ignores fixes from during the pause', async () => {
    await harness.deliver(new PathBuilder({ startMs: harness.nowMs + 1_000 }).move(600, 2).fixes);
    await harness.recorder.resume(SERVICE_NOTICE);
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(300);
  });

  it('ends a ride that is stopped later at the pause', async () => {
    harness.nowMs += HOUR_MS;
    await harness.recorder.stop();
    expect(harness.getStoppedTrack().endedAt).toBe(PATH_START_MS + 10 * MINUTE_MS);
  });
});

describe('summary', () => {
  beforeEach(async () => {
    await harness.deliver(TEN_MINUTES);
    await harness.recorder.stop();
  });

  it('hands over the ride up to the trimmed end', async () => {
    const storeRide = jest.fn().mockResolvedValue(undefined);
    await harness.recorder.save(storeRide, PATH_START_MS + MINUTE_MS);
    expect(storeRide.mock.calls).toMatchObject([
      [{ rideId: 'ride-1', horseId: 'horse-1', track: { endedAt: PATH_START_MS + MINUTE_MS } }],
    ]);
  });

  it('hands over once for two taps', async () => {
    const storeRide = jest.fn().mockResolvedValue(undefined);
    await Promise.all([harness.recorder.save(storeRide), harness.recorder.save(storeRide)]);
    expect(storeRide).toHaveBeenCalledTimes(1);
  });

  it('removes the recording after Save', async () => {
    await harness.recorder.save(() => Promise.resolve());
    expect([harness.getPhase(), harness.getRecordingKeys()]).toEqual(['idle', []]);
  });

  it('keeps the recording if the ride could not be stored', async () => {
    const save = harness.recorder.save(() => Promise.reject(new Error('disk full')));
    await expect(save).rejects.toThrow('disk full');
    await harness.relaunch();
    expect(harness.getPhase()).toBe('stopped');
  });

  it('removes the recording after Discard', async () => {
    await harness.recorder.discard();
    expect([harness.getPhase(), harness.getRecordingKeys()]).toEqual(['idle', []]);
  });
});

describe('long rides', () => {
  it('asks after 8 hours', () => {
    expect(getLongRidePromptAt(getRecording())).toBe(PATH_START_MS + 8 * HOUR_MS);
  });

  it('asks again 8 hours after the answer, also after a relaunch', async () => {
    harness.nowMs += 9 * HOUR_MS;
    await harness.recorder.acknowledgeLongRide();
    await harness.relaunch();
    expect(getLongRidePromptAt(getRecording())).toBe(PATH_START_MS + 17 * HOUR_MS);
  });

  it('stops at 24 hours', async () => {
    await harness.deliver([createFix(25 * 3_600, 0)]);
    expect(getRecording().stopReason).toBe('durationLimit');
    expect(harness.getStoppedTrack().endedAt).toBe(PATH_START_MS + 24 * HOUR_MS);
    expect(harness.location.isUpdating).toBe(false);
  });

  it('offers the summary in place of resuming after 24 hours', async () => {
    await harness.recorder.pause();
    harness.nowMs += 25 * HOUR_MS;
    await harness.recorder.resume(SERVICE_NOTICE);
    expect(getRecording().stopReason).toBe('durationLimit');
  });

  it('stops at 50,000 samples', async () => {
    await harness.deliver(new PathBuilder({ intervalSeconds: 1 }).move(50_010, 12).fixes);
    expect(getRecording().stopReason).toBe('sampleLimit');
    expect(harness.getStoppedTrack().segments[0]).toHaveLength(50_000);
  });
});

describe('accounts', () => {
  beforeEach(() => harness.deliver(TEN_MINUTES));

  it('stops the GPS at sign-out', async () => {
    await harness.recorder.setAccount(null);
    expect([harness.getPhase(), harness.location.isUpdating]).toEqual(['idle', false]);
  });

  it('shows another account nothing, not even while it loads', async () => {
    const loading = harness.recorder.setAccount(OTHER_ACCOUNT);
    expect(harness.getPhase()).toBe('loading');
    expect(harness.recorder.liveStore.getState().route).toEqual([]);
    await loading;
    expect(harness.getPhase()).toBe('idle');
  });

  it('publishes nothing before the account is known', async () => {
    harness.restartHeadless();
    await harness.deliver([createFix(605, 1_210)]);
    expect(harness.getPhase()).toBe('loading');
  });

  it('returns the paused ride to its account', async () => {
    await harness.recorder.setAccount(OTHER_ACCOUNT);
    await harness.recorder.start(null, SERVICE_NOTICE);
    await harness.recorder.setAccount(ACCOUNT);
    expect(harness.getPhase()).toBe('paused');
    expect((await harness.stopAndGetTotals()).movingSeconds).toBe(600);
  });

  it('leaves nothing of a deleted account', async () => {
    await harness.recorder.removeAccountData(ACCOUNT);
    expect([harness.storage.values.size, harness.location.isUpdating]).toEqual([0, false]);
  });
});
