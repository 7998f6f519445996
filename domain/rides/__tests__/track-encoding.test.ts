import fc from 'fast-check';

import { createFix, PATH_START_MS, PathBuilder } from '@/dev/rides/path-builder';
import { generateRideFixes } from '@/dev/rides/route-generator';
import { HOUR_MS } from '@/domain/dates';
import { decodeIntegers, encodeIntegers } from '@/domain/rides/integer-encoding';
import { roundFix } from '@/domain/rides/sampling';
import { buildContinuousTrack } from '@/domain/rides/track';
import { decodeTrack, encodeFixes, encodeTrack } from '@/domain/rides/track-encoding';

const track = buildContinuousTrack(new PathBuilder({ accuracyM: 5 }).move(60, 2).fixes);
const encodedTrack = encodeTrack(track);

describe('encodeIntegers', () => {
  it('writes differences, and compresses a run', () => {
    expect(encodeIntegers([100, 99, 99, 100, 101, 102, 103, 104, 105])).toBe('oGBAC(6)');
  });

  it('is reversed by decodeIntegers', () => {
    const integer = fc.oneof(fc.constant(7), fc.integer());
    fc.assert(
      fc.property(fc.array(integer, { maxLength: 300 }), (integers) => {
        expect(decodeIntegers(encodeIntegers(integers), 300)).toEqual(integers);
      }),
      { seed: 1 },
    );
  });
});

describe('encodeTrack', () => {
  it('writes format version 1', () => {
    const fixes = [createFix(0, 0), { ...createFix(5, 10), accuracyM: 4, speedMps: 2 }];
    expect(encodeTrack(buildContinuousTrack(fixes))).toEqual({
      version: 1,
      startedAt: 1_780_732_800_000,
      endedAt: 1_780_732_805_000,
      samples: 'g4pvkqDK.g-o3JS.gm3qBA.AI.AoB',
    });
  });

  it('is reversed by decodeTrack', () => {
    expect(decodeTrack(encodedTrack)).toEqual(track);
  });

  it('is reversed by decodeTrack for a track without samples', () => {
    expect(decodeTrack(encodeTrack({ ...track, segments: [] })).segments).toEqual([]);
  });

  it.each([undefined, 12])('needs under 150 KB for 8 hours of 1 Hz fixes at %s m/s', (speedMps) => {
    const options = { startMs: PATH_START_MS, durationSeconds: 8 * 3_600, intervalSeconds: 1 };
    const longTrack = buildContinuousTrack(generateRideFixes({ ...options, speedMps }));
    expect(JSON.stringify(encodeTrack(longTrack)).length).toBeLessThan(150_000);
  });
});

describe('decodeTrack', () => {
  const unordered = encodeFixes([createFix(10, 0), createFix(5, 0)].map(roundFix));
  const inaccurate = encodeFixes([roundFix({ ...createFix(5, 0), accuracyM: 31 })]);
  const excessive = encodeFixes(new Array(50_001).fill(roundFix(createFix(0, 0))));

  it.each([
    ['text that is no track', { samples: '<html>' }, 'invalidTrack'],
    ['a truncated column', { samples: encodedTrack.samples.slice(0, -5) }, 'invalidTrack'],
    ['an empty segment', { samples: '....' }, 'invalidTrack'],
    ['samples out of order', { samples: unordered }, 'invalidTrack'],
    ['an inaccurate sample', { samples: inaccurate }, 'invalidTrack'],
    ['samples before the start', { startedAt: PATH_START_MS + 1_000 }, 'invalidTrack'],
    ['samples after the end', { endedAt: PATH_START_MS + 1_000 }, 'invalidTrack'],
    ['an end before the start', { samples: '', endedAt: 0 }, 'invalidTrack'],
    ['over 24 hours', { endedAt: PATH_START_MS + 24 * HOUR_MS + 1_000 }, 'tooLong'],
    ['over 50,000 samples', { samples: excessive }, 'tooManySamples'],
    ['over 900,000 bytes', { samples: 'A'.repeat(900_001) }, 'tooManySamples'],
  ])('refuses %s', (_, fields, reason) => {
    expect(() => decodeTrack({ ...encodedTrack, ...fields })).toThrow(
      expect.objectContaining({ reason }),
    );
  });
});
