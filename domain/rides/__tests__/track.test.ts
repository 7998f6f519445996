import { createFix, PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { HOUR_MS } from '@/domain/dates';
import { roundFix } from '@/domain/rides/sampling';
import { buildContinuousTrack, trimTrack, type Track } from '@/domain/rides/track';

function getSampleSeconds(track: Track): number[] {
  return track.segments.flat().map((sample) => (sample.timestampMs - PATH_START_MS) / 1_000);
}

describe('sampling', () => {
  it('takes a sample every 5 s at a walk, and the last fix', () => {
    const { fixes } = new PathBuilder({ intervalSeconds: 1 }).move(12, 1.5);
    expect(getSampleSeconds(buildContinuousTrack(fixes))).toEqual([0, 5, 10, 12]);
  });

  it('takes a sample every 10 m at a lope', () => {
    const { fixes } = new PathBuilder({ intervalSeconds: 1 }).move(6, 6);
    expect(getSampleSeconds(buildContinuousTrack(fixes))).toEqual([0, 2, 4, 6]);
  });

  it('drops a fix with an accuracy worse than 30 m', () => {
    const fixes = [30, 30.1, null].map((accuracyM, index) => ({
      ...createFix(index * 5, 0),
      accuracyM,
    }));
    expect(getSampleSeconds(buildContinuousTrack(fixes))).toEqual([0, 10]);
  });

  it.each([{ latitude: NaN }, { longitude: 181 }, { timestampMs: NaN }])(
    'drops a fix with %p',
    (fields) => {
      const fixes = [createFix(0, 0), { ...createFix(5, 0), ...fields }];
      expect(getSampleSeconds(buildContinuousTrack(fixes))).toEqual([0]);
    },
  );

  it('keeps the more accurate of two fixes in one second', () => {
    const fixes = [20, 4].map((accuracyM) => ({ ...createFix(0, 0), accuracyM }));
    expect(buildContinuousTrack(fixes).segments).toMatchObject([[{ accuracyM: 4 }]]);
  });

  it('rounds a fix to the precision of the upload', () => {
    expect(
      roundFix({
        timestampMs: 1_997,
        latitude: 51.123456,
        longitude: -7.654321,
        accuracyM: 4.2,
        speedMps: 0.52,
      }),
    ).toEqual({
      timestampMs: 2_000,
      latitude: 51.12346,
      longitude: -7.65432,
      accuracyM: 5,
      speedMps: 0.6,
    });
  });
});

describe('limits', () => {
  it('ends a track after 24 hours', () => {
    const { fixes } = new PathBuilder({ intervalSeconds: 3_600 }).stand(26 * 3_600);
    expect(buildContinuousTrack(fixes).endedAt).toBe(PATH_START_MS + 24 * HOUR_MS);
  });

  it('ends a track after 50,000 samples', () => {
    const { fixes } = new PathBuilder({ intervalSeconds: 1 }).move(50_100, 12);
    expect(getSampleSeconds(buildContinuousTrack(fixes))).toHaveLength(50_000);
  });
});

describe('trimTrack', () => {
  const track = buildContinuousTrack(new PathBuilder().move(20, 1.5).fixes);

  it('removes the samples after the new end', () => {
    expect(getSampleSeconds(trimTrack(track, PATH_START_MS + 12_000))).toEqual([0, 5, 10]);
  });

  it.each([
    [-5_000, 0],
    [12_300, 12_000],
    [60_000, 20_000],
  ])('turns an end at %i ms into %i ms', (offsetMs, expectedOffsetMs) => {
    expect(trimTrack(track, PATH_START_MS + offsetMs).endedAt - PATH_START_MS).toBe(
      expectedOffsetMs,
    );
  });
});
