import fc from 'fast-check';

import { PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { ACCOUNT, RecorderHarness, SERVICE_NOTICE } from '@/dev/testing/recorder-harness';
import type { LocationFix } from '@/domain/location-fix';
import { analyzeTrack } from '@/domain/rides/statistics';
import type { Track } from '@/domain/rides/track';
import { decodeTrack, encodeTrack } from '@/domain/rides/track-encoding';

const PARAMETERS = { seed: 20_260_606, numRuns: 100 };

/** Halts, gaits and drives, with jitter, spikes, and every kind of accuracy and speed. */
const fixesArbitrary = fc
  .array(
    fc.record({
      durationMs: fc.integer({ min: 0, max: 6_000 }),
      northM: fc.oneof(fc.double({ min: -2, max: 14, noNaN: true }), fc.constantFrom(0, 9, 90)),
      spikeDegrees: fc.oneof({ arbitrary: fc.constant(0), weight: 20 }, fc.constant(0.01)),
      accuracyM: fc.option(fc.double({ min: -1, max: 35, noNaN: true })),
      speedMps: fc.option(fc.double({ min: -1, max: 20, noNaN: true })),
    }),
    { minLength: 1, maxLength: 200, size: 'max' },
  )
  .map((changes) => {
    let timestampMs = PATH_START_MS;
    let latitude = 51;
    return changes.map(({ durationMs, northM, spikeDegrees, accuracyM, speedMps }): LocationFix => {
      timestampMs += durationMs;
      latitude += northM / 111_000;
      return { timestampMs, latitude, longitude: 7 + spikeDegrees, accuracyM, speedMps };
    });
  });

function splitIntoBatches(fixes: LocationFix[], batchSize: number): LocationFix[][] {
  return Array.from({ length: Math.ceil(fixes.length / batchSize) }, (_, index) =>
    fixes.slice(index * batchSize, (index + 1) * batchSize),
  );
}

async function recordTrack(batches: LocationFix[][], restartIndex = -1): Promise<Track> {
  const harness = await RecorderHarness.startRide();
  for (const [index, batch] of batches.entries()) {
    if (index === restartIndex) await harness.relaunch();
    await harness.deliver(batch);
  }
  await harness.recorder.stop();
  return harness.getStoppedTrack();
}

it('gives the server the totals that the phone shows', () =>
  fc.assert(
    fc.asyncProperty(fixesArbitrary, async (fixes) => {
      const track = await recordTrack([fixes]);
      const uploadedTrack = decodeTrack(JSON.parse(JSON.stringify(encodeTrack(track))));
      expect(analyzeTrack(uploadedTrack).totals).toEqual(analyzeTrack(track).totals);
    }),
    PARAMETERS,
  ));

it('records the same track for any batch size', () =>
  fc.assert(
    fc.asyncProperty(fixesArbitrary, fc.integer({ min: 1, max: 40 }), async (fixes, batchSize) => {
      const batches = splitIntoBatches(fixes, batchSize);
      expect(await recordTrack(batches)).toEqual(await recordTrack([fixes]));
    }),
    PARAMETERS,
  ));

it('records the same track when batches are duplicated and reordered', () => {
  const deliveryArbitrary = fixesArbitrary.chain((fixes) => {
    const batches = splitIntoBatches(fixes, 7);
    const duplicated = [...batches, ...batches.filter((_, index) => index % 2 === 0)];
    const shuffled = fc.shuffledSubarray(duplicated, { minLength: duplicated.length });
    return fc.tuple(fc.constant(fixes), shuffled);
  });
  return fc.assert(
    fc.asyncProperty(deliveryArbitrary, async ([fixes, batches]) => {
      expect(await recordTrack(batches)).toEqual(await recordTrack([fixes]));
    }),
    PARAMETERS,
  );
});

it('records the same track when the process restarts before any batch', () =>
  fc.assert(
    fc.asyncProperty(fixesArbitrary, fc.nat(), async (fixes, restartNumber) => {
      const batches = splitIntoBatches(fixes, 3);
      const track = await recordTrack(batches, restartNumber % batches.length);
      expect(track).toEqual(await recordTrack([fixes]));
    }),
    PARAMETERS,
  ));

describe('a kill at a storage write', () => {
  const batches = splitIntoBatches(new PathBuilder().move(495, 2).fixes, 20);

  /** Records with a pause, until write `writeNumber` hangs. Returns the confirmed fix count. */
  function recordUntilKilled(harness: RecorderHarness, writeNumber: number): Promise<number> {
    const { recorder, storage } = harness;
    const { setItem } = storage;
    let writeCount = 0;
    let confirmedFixCount = 0;
    async function record(): Promise<void> {
      await recorder.setAccount(ACCOUNT);
      await recorder.start(null, SERVICE_NOTICE);
      for (const batch of batches) {
        await harness.deliver(batch);
        confirmedFixCount += batch.length;
      }
      await recorder.pause();
      await recorder.resume(SERVICE_NOTICE);
      await recorder.stop();
      throw new Error(`The ride ended after ${writeCount} writes, before write ${writeNumber}.`);
    }
    return new Promise((resolve, reject) => {
      storage.setItem = (key, value) => {
        if (++writeCount !== writeNumber) return setItem(key, value);
        resolve(confirmedFixCount);
        return new Promise(() => undefined);
      };
      record().catch(reject);
    });
  }

  it.each([1, 2])('leaves no ride and no task at write %i, during Start', async (writeNumber) => {
    const harness = new RecorderHarness();
    await recordUntilKilled(harness, writeNumber);
    await harness.relaunch();
    expect([harness.getPhase(), harness.location.isUpdating]).toEqual(['idle', false]);
  });

  it.each([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14])(
    'keeps every confirmed fix at write %i',
    async (writeNumber) => {
      const harness = new RecorderHarness();
      const confirmedFixCount = await recordUntilKilled(harness, writeNumber);
      await harness.relaunch();
      await harness.recorder.stop();
      const samples = harness.getStoppedTrack().segments[0] ?? [];
      expect(samples.length).toBeGreaterThanOrEqual(confirmedFixCount);
    },
  );
});
