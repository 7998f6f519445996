import { createFix, PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import type { LocationFix } from '@/domain/location-fix';
import { analyzeTrack, getAverageSpeedMps, type RideTotals } from '@/domain/rides/statistics';
import { buildContinuousTrack, buildTrack } from '@/domain/rides/track';

const KMH = 1 / 3.6;
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

function getTotals(fixes: LocationFix[]): RideTotals {
  return analyzeTrack(buildContinuousTrack(fixes)).totals;
}

/** Moves the fixes at `indexes` east by about `eastM`. */
function displace(fixes: LocationFix[], indexes: number[], eastM: number): LocationFix[] {
  return fixes.map((fix, index) =>
    indexes.includes(index) ? { ...fix, longitude: fix.longitude + eastM / 70_000 } : fix,
  );
}

describe('moving time', () => {
  it.each([null, -1, 0])('earns 15 minutes for 181 fixes 8 m apart with speed %s', (speedMps) => {
    const { fixes } = new PathBuilder({ getReceiverSpeed: () => speedMps }).move(900, 1.6);
    expect(getTotals(fixes).bonusMinutes).toBe(15);
  });

  it.each([
    [899, 0],
    [900, 15],
  ])('earns for %i moving seconds %i bonus minutes', (movingSeconds, bonusMinutes) => {
    const { fixes } = new PathBuilder({ intervalSeconds: 1 }).move(movingSeconds, 1.5);
    expect(getTotals(fixes)).toMatchObject({ movingSeconds, bonusMinutes });
  });

  it('counts a walk that the receiver reports as standing', () => {
    const { fixes } = new PathBuilder({ getReceiverSpeed: () => 0.1 }).move(900, 1.6);
    expect(getTotals(fixes).movingSeconds).toBe(900);
  });

  it.each([
    [899, 0],
    [900, 15],
  ])('earns for %i moving seconds between two halts %i bonus minutes', (seconds, bonusMinutes) => {
    const path = new PathBuilder({ intervalSeconds: 1, getReceiverSpeed: (speedMps) => speedMps });
    const { fixes } = path.stand(44).move(seconds, 1.5).stand(120);
    expect(getTotals(fixes)).toMatchObject({ movingSeconds: seconds, bonusMinutes });
  });

  it('counts a slow walk in which single steps fall below 0.5 m/s', () => {
    const path = new PathBuilder();
    for (let index = 0; index < 60; index++) path.move(5, 0.8).move(5, 0.4).move(5, 0.8);
    expect(getTotals(path.fixes).movingSeconds).toBe(900);
  });

  it('leaves out a halt of 5 s at a walk', () => {
    const { fixes } = new PathBuilder().move(100, 1.5).stand(5).move(100, 1.5);
    expect(getTotals(fixes).movingSeconds).toBe(200);
  });

  it('counts a move of 30 m between two halts', () => {
    const { fixes } = new PathBuilder().stand(60).move(20, 1.5).stand(120);
    expect(getTotals(fixes).movingSeconds).toBe(20);
  });

  it('leaves out a step of noise between a halt and Stop', () => {
    const { fixes } = new PathBuilder().move(100, 1.5).stand(600).skip(2, 2);
    expect(getTotals(fixes).movingSeconds).toBe(100);
  });

  it('counts slow switchbacks', () => {
    const fixes = Array.from({ length: 181 }, (_, index) =>
      createFix(index * 10, index * 3, 7.5 * Math.abs((index % 16) - 8)),
    );
    expect(getTotals(fixes).movingSeconds).toBe(1_800);
  });

  it('counts nothing at 0.3 m/s', () => {
    const { fixes } = new PathBuilder({ intervalSeconds: 10 }).move(1_800, 0.3);
    expect(getTotals(fixes).movingSeconds).toBe(0);
  });

  it('leaves out halts', () => {
    const { fixes } = new PathBuilder().stand(60).move(100, 1.5).stand(45).move(200, 1.5).stand(60);
    expect(getTotals(fixes).movingSeconds).toBe(300);
  });

  it.each([10, 30, 60])('counts a ride with one fix in %i s', (intervalSeconds) => {
    const { fixes } = new PathBuilder({ intervalSeconds }).move(600, 1.5).move(300, 5).move(300, 1);
    expect(getTotals(fixes)).toEqual({ distanceM: 2_700, movingSeconds: 1_200, bonusMinutes: 20 });
  });

  it.each([[[]], [[createFix(0, 0)]]])('is zero for the fixes %j', (fixes) => {
    expect(getTotals(fixes)).toEqual({ distanceM: 0, movingSeconds: 0, bonusMinutes: 0 });
  });
});

describe('signal gaps and pauses', () => {
  it('counts 40 minutes around a 5-minute halt with no fixes', () => {
    const { fixes } = new PathBuilder().move(1_800, 1.5).skip(300).move(600, 1.5);
    expect(getTotals(fixes).movingSeconds).toBe(2_400);
  });

  it('counts the seconds between the last due sample and a halt with no fixes', () => {
    const { fixes } = new PathBuilder({ intervalSeconds: 1 }).move(98, 1.5).skip(200).move(50, 1.5);
    expect(getTotals(fixes).movingSeconds).toBe(148);
  });

  it('counts a 120 s gap that covers 200 m', () => {
    const { fixes } = new PathBuilder().move(100, 2).skip(120, 200).move(100, 2);
    expect(getTotals(fixes)).toMatchObject({ distanceM: 600, movingSeconds: 320 });
  });

  it('counts a ride that consists of one gap', () => {
    expect(getTotals(new PathBuilder().skip(120, 200).fixes).distanceM).toBe(200);
  });

  it('counts a gap at a lope between two walks', () => {
    const { fixes } = new PathBuilder().move(100, 1).skip(100, 600).move(100, 1);
    expect(getTotals(fixes).movingSeconds).toBe(300);
  });

  it('leaves out a gap of more than 5 minutes', () => {
    const { fixes } = new PathBuilder().move(100, 2).skip(301, 600).move(100, 2);
    expect(getTotals(fixes).movingSeconds).toBe(200);
  });

  it('leaves out a gap that is too fast for a horse', () => {
    const { fixes } = new PathBuilder().move(100, 2).skip(240, 4_000).move(100, 2);
    expect(getTotals(fixes).movingSeconds).toBe(200);
  });

  it('counts 2 km in two segments around a pause with 3 km of travel', () => {
    const { fixes } = new PathBuilder().move(500, 2).move(1_000, 3).move(500, 2);
    const { totals, stepsBySegment } = analyzeTrack(
      buildTrack(fixes, [
        { startedAt: PATH_START_MS, endedAt: PATH_START_MS + 500_000 },
        { startedAt: PATH_START_MS + 1_500_000, endedAt: PATH_START_MS + 2_000_000 },
      ]),
    );
    expect(totals.distanceM).toBeCloseTo(2_000, -1);
    expect(stepsBySegment).toHaveLength(2);
  });
});

describe('position errors', () => {
  it('ignores a first fix that is 10 minutes old and 5 km away', () => {
    const { fixes } = new PathBuilder().move(50, 2);
    expect(getTotals([createFix(-600, 5_000), ...fixes]).distanceM).toBe(100);
  });

  it.each([
    [5, 60],
    [30, 200],
  ])('ignores a first fix %i s earlier and %i m away', (seconds, eastM) => {
    const { fixes } = new PathBuilder({ intervalSeconds: seconds }).move(300, 1);
    expect(getTotals([createFix(-seconds, 0, eastM), ...fixes]).distanceM).toBe(300);
  });

  it('ignores a bad last fix', () => {
    const { fixes } = new PathBuilder().move(300, 1).skip(5, 150);
    expect(getTotals(fixes).distanceM).toBe(300);
  });

  it('measures 30 m for the positions 0, 10, 20000 and 30 m', () => {
    const fixes = [0, 10, 20_000, 30].map((northM, index) => createFix(index * 5, northM));
    expect(getTotals(fixes).distanceM).toBe(30);
  });

  it.each([
    { intervalSeconds: 1, indexes: [100, 101, 102, 103, 104, 105], eastM: 80 },
    { intervalSeconds: 5, indexes: [20, 21, 22, 23, 24], eastM: 300 },
    { intervalSeconds: 30, indexes: [5, 6, 7], eastM: 900 },
    { intervalSeconds: 60, indexes: [4], eastM: 500 },
  ])('bridges a spike of $eastM m with fixes $intervalSeconds s apart', (spike) => {
    const { fixes } = new PathBuilder(spike).move(600, 1.5);
    expect(getTotals(displace(fixes, spike.indexes, spike.eastM))).toMatchObject({
      distanceM: 900,
      movingSeconds: 600,
    });
  });

  it('bridges a spike whose fixes are scattered', () => {
    const { fixes } = new PathBuilder().move(600, 1.5);
    const scattered = displace(displace(fixes, [20, 22], 150), [21], -4_000);
    expect(getTotals(scattered)).toMatchObject({ distanceM: 900, movingSeconds: 600 });
  });

  it('drops only the jump when the position is corrected for good', () => {
    const { fixes } = new PathBuilder().move(200, 2).skip(5, 400).move(200, 2);
    expect(getTotals(fixes).movingSeconds).toBe(400);
  });

  it.each([5, 30, 60])('ignores a 70 m spike while standing, with fixes %i s apart', (seconds) => {
    const { fixes } = new PathBuilder({ intervalSeconds: seconds }).stand(900);
    expect(getTotals(displace(fixes, [4, 5, 9], 70)).distanceM).toBe(0);
  });

  it('counts a lope out and back between sparse fixes', () => {
    const path = new PathBuilder({ intervalSeconds: 30 }).move(300, 1.5);
    const { fixes } = path.move(120, 5).move(120, -5).move(300, -1.5);
    expect(getTotals(fixes).distanceM).toBeCloseTo(2_100, -1);
  });

  it('counts a lope from a halt', () => {
    const { fixes } = new PathBuilder().stand(60).move(30, 7).stand(60);
    expect(getTotals(fixes).movingSeconds).toBe(30);
  });
});

describe('drift and arena work', () => {
  it.each([1.5, null])('counts 30 minutes on 20 m circles with receiver speed %s', (speedMps) => {
    const path = new PathBuilder({ accuracyM: 10, getReceiverSpeed: () => speedMps });
    expect(getTotals(path.circle(1_800, 1.5, 20).fixes).bonusMinutes).toBeGreaterThanOrEqual(29);
  });

  describe.each([
    { accuracyM: 8, speedMps: 0.1, intervalSeconds: 1 },
    { accuracyM: null, speedMps: null, intervalSeconds: 5 },
    { accuracyM: null, speedMps: null, intervalSeconds: 30 },
  ])('with receiver speed $speedMps and fixes $intervalSeconds s apart', (receiver) => {
    it.each(SEEDS)(
      'counts at most 3 minutes and 150 m of 30 minutes standing (seed %i)',
      (seed) => {
        const path = new PathBuilder({ ...receiver, getReceiverSpeed: () => receiver.speedMps });
        const totals = getTotals(path.drift(1_800, 8, seed).fixes);
        expect(totals.movingSeconds).toBeLessThanOrEqual(180);
        expect(totals.distanceM).toBeLessThanOrEqual(150);
      },
    );
  });

  it.each(SEEDS)('earns at most 2 minutes for an hour of lunch between rides (seed %i)', (seed) => {
    const { fixes } = new PathBuilder().move(900, 1.6).drift(3_600, 8, seed).move(900, 1.6);
    expect([29, 30, 31, 32]).toContain(getTotals(fixes).bonusMinutes);
  });
});

describe('vehicle travel', () => {
  it.each([1, 5, 60])('leaves out 20 minutes at 70 km/h, with fixes %i s apart', (seconds) => {
    const path = new PathBuilder({ intervalSeconds: seconds });
    const { fixes } = path.move(2_400, 6 * KMH).move(1_200, 70 * KMH);
    expect(getTotals(fixes)).toEqual({ distanceM: 4_000, movingSeconds: 2_400, bonusMinutes: 40 });
  });

  it('leaves out a drive through town with traffic stops and parking', () => {
    const path = new PathBuilder().move(1_200, 1.5);
    for (let blockIndex = 0; blockIndex < 8; blockIndex++) {
      path.move(10, 30 * KMH).move(35, 50 * KMH);
      path.move(20, 15 * KMH).stand(45);
    }
    expect(getTotals(path.move(60, 10 * KMH).fixes).movingSeconds).toBe(1_200);
  });

  it('counts the ride that follows a drive', () => {
    const { fixes } = new PathBuilder().move(600, 100 * KMH).move(1_200, 1.5);
    expect(getTotals(fixes).movingSeconds).toBe(1_200);
  });

  it('counts gallops above 45 km/h of under a minute each', () => {
    const path = new PathBuilder().move(300, 1.5).move(45, 50 * KMH);
    const { fixes } = path.move(120, 1.5).move(45, 50 * KMH);
    expect(getTotals(fixes).movingSeconds).toBe(510);
  });

  it('counts five minutes at 40 km/h', () => {
    const { fixes } = new PathBuilder({ intervalSeconds: 1 }).move(60, 3).move(300, 40 * KMH);
    expect(getTotals(fixes).movingSeconds).toBe(360);
  });
});

describe('getAverageSpeedMps', () => {
  it('divides the distance by the moving time', () => {
    expect(getAverageSpeedMps({ distanceM: 900, movingSeconds: 600 })).toBe(1.5);
  });

  it('is 0 without moving time', () => {
    expect(getAverageSpeedMps({ distanceM: 0, movingSeconds: 0 })).toBe(0);
  });
});
