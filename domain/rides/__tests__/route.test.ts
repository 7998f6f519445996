import { createFix, PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { generateRideFixes } from '@/dev/rides/route-generator';
import type { LocationFix } from '@/domain/location-fix';
import { getGpsQuality, LiveTrack } from '@/domain/rides/live-track';
import {
  countRoutePoints,
  decodePreviewRoute,
  encodePreviewRoute,
  getMapRoute,
  simplifyRoute,
  type Route,
} from '@/domain/rides/route';
import { normalizeFixes } from '@/domain/rides/sampling';
import { analyzeTrack } from '@/domain/rides/statistics';
import { buildContinuousTrack } from '@/domain/rides/track';

const longRideFixes = generateRideFixes({ startMs: PATH_START_MS, durationSeconds: 8 * 3_600 });

function getRoute(fixes: LocationFix[]): Route {
  const track = buildContinuousTrack(fixes);
  return getMapRoute(track, analyzeTrack(track));
}

function createLiveTrack(fixes: LocationFix[]): LiveTrack {
  const liveTrack = new LiveTrack();
  normalizeFixes(fixes).forEach((fix) => liveTrack.addFix(fix));
  return liveTrack;
}

describe('getMapRoute', () => {
  it('has at most 1,000 points for 8 hours', () => {
    expect(countRoutePoints(getRoute(longRideFixes))).toBeLessThanOrEqual(1_000);
  });

  it('leaves out a spike', () => {
    const fixes = [0, 10, 20_000, 30].map((northM, index) => createFix(index * 5, northM));
    expect(countRoutePoints(getRoute(fixes))).toBe(3);
  });

  it('continues its line across a halt', () => {
    expect(getRoute(new PathBuilder().move(60, 2).stand(60).move(60, 2).fixes)).toHaveLength(1);
  });

  it('starts a new line after a drive', () => {
    expect(getRoute(new PathBuilder().move(60, 2).move(90, 20).move(300, 2).fixes)).toHaveLength(2);
  });

  it('is the last position for a ride with no movement', () => {
    expect(getRoute(new PathBuilder().stand(60).fixes)).toEqual([[{ latitude: 51, longitude: 7 }]]);
  });
});

it('simplifies a route with more lines than points allowed', () => {
  const route = longRideFixes.slice(0, 200).map((fix) => [fix, fix]);
  expect(countRoutePoints(simplifyRoute(route, 50))).toBeLessThanOrEqual(50);
});

it('previews 8 hours with a few dozen points', () => {
  const track = buildContinuousTrack(longRideFixes);
  const preview = decodePreviewRoute(encodePreviewRoute(track, analyzeTrack(track)));
  expect(countRoutePoints(preview)).toBeGreaterThanOrEqual(20);
  expect(countRoutePoints(preview)).toBeLessThanOrEqual(48);
});

describe('LiveTrack', () => {
  it('counts the end of a move once the horse stands', () => {
    const { fixes } = new PathBuilder().move(610, 1.5).stand(20);
    expect(createLiveTrack(fixes).getTotals().movingSeconds).toBe(610);
  });

  it('never has more than 1,000 points', () => {
    const liveTrack = new LiveTrack();
    const pointCounts = normalizeFixes(longRideFixes).map((fix) => {
      liveTrack.addFix(fix);
      return countRoutePoints(liveTrack.getRoute());
    });
    expect(Math.max(...pointCounts)).toBeLessThanOrEqual(1_000);
  });

  it('shows the position before the horse moves', () => {
    expect(createLiveTrack([createFix(0, 0)]).getRoute()).toEqual([
      [{ latitude: 51, longitude: 7 }],
    ]);
  });

  it('counts a gallop while it lasts', () => {
    const path = new PathBuilder({ getReceiverSpeed: (speedMps) => speedMps });
    const { fixes } = path.move(100, 2).move(20, 5).move(30, 11);
    expect(createLiveTrack(fixes).getTotals().movingSeconds).toBe(150);
  });

  it('reaches the final totals when the segment ends', () => {
    const liveTrack = createLiveTrack(longRideFixes);
    liveTrack.endSegment();
    expect(liveTrack.getTotals()).toEqual(analyzeTrack(buildContinuousTrack(longRideFixes)).totals);
  });
});

it.each([
  { accuracyM: 5, ageMs: 0, expected: 'good' },
  { accuracyM: 25, ageMs: 0, expected: 'weak' },
  { accuracyM: 31, ageMs: 0, expected: 'unusable' },
  { accuracyM: 5, ageMs: 21_000, expected: 'searching' },
])('rates a fix of $accuracyM m and $ageMs ms as $expected', ({ accuracyM, ageMs, expected }) => {
  expect(getGpsQuality({ ...createFix(0, 0), accuracyM }, PATH_START_MS + ageMs)).toBe(expected);
});
