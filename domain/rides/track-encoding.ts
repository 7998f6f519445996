import { z } from 'zod';

import { SECOND_MS } from '@/domain/dates';
import type { LocationFix } from '@/domain/location-fix';

import { decodeIntegers, encodeIntegers } from './integer-encoding';
import { isUsableFix, UNITS_PER_DEGREE, UNITS_PER_MPS } from './sampling';
import { MAX_RIDE_DURATION_MS, MAX_SAMPLE_COUNT, type Track } from './track';

const COLUMN_SEPARATOR = '.';
const SEGMENT_SEPARATOR = ';';

/** Leaves room for the other fields in Firestore's 1 MiB document. */
const MAX_ENCODED_LENGTH = 900_000;

const wholeSecondSchema = z.int().nonnegative().multipleOf(SECOND_MS);

/** A track as it is uploaded and stored. */
export const encodedTrackSchema = z.object({
  version: z.literal(1),
  startedAt: wholeSecondSchema,
  endedAt: wholeSecondSchema,
  samples: z.string(),
});
export type EncodedTrack = z.infer<typeof encodedTrackSchema>;

export class InvalidTrackError extends Error {
  override readonly name = 'InvalidTrackError';

  constructor(
    readonly reason: 'invalidTrack' | 'tooLong' | 'tooManySamples',
    message: string,
  ) {
    super(message);
  }
}

/** Encodes rounded `fixes` without loss, in five columns. An unknown value is 0. */
export function encodeFixes(fixes: readonly LocationFix[]): string {
  const columns = [
    fixes.map((fix) => fix.timestampMs / SECOND_MS),
    fixes.map((fix) => Math.round(fix.latitude * UNITS_PER_DEGREE)),
    fixes.map((fix) => Math.round(fix.longitude * UNITS_PER_DEGREE)),
    fixes.map((fix) => fix.accuracyM ?? 0),
    fixes.map((fix) => Math.round((fix.speedMps ?? 0) * UNITS_PER_MPS)),
  ];
  return columns.map(encodeIntegers).join(COLUMN_SEPARATOR);
}

/** Throws an `InvalidTrackError` if `text` is malformed or holds more than `maxCount` fixes. */
export function decodeFixes(text: string, maxCount = MAX_SAMPLE_COUNT): LocationFix[] {
  const columnTexts = text.split(COLUMN_SEPARATOR, 6);
  const columns = columnTexts.map((columnText) => decodeIntegers(columnText, maxCount + 1));
  const [seconds, latitudes, longitudes, accuracies, speeds] = columns;
  if (seconds && seconds.length > maxCount) {
    throw new InvalidTrackError('tooManySamples', `samples: more than ${MAX_SAMPLE_COUNT}.`);
  }
  if (
    !seconds ||
    columns.length !== 5 ||
    columns.some((column) => column?.length !== seconds.length)
  ) {
    throw new InvalidTrackError('invalidTrack', 'samples: expected five columns of equal length.');
  }
  return seconds.map((second, index) => ({
    timestampMs: second * SECOND_MS,
    latitude: (latitudes?.[index] ?? 0) / UNITS_PER_DEGREE,
    longitude: (longitudes?.[index] ?? 0) / UNITS_PER_DEGREE,
    accuracyM: accuracies?.[index] || null,
    speedMps: (speeds?.[index] ?? 0) / UNITS_PER_MPS || null,
  }));
}

export function encodeTrack({ startedAt, endedAt, segments }: Track): EncodedTrack {
  const samples = segments.map(encodeFixes).join(SEGMENT_SEPARATOR);
  return { version: 1, startedAt, endedAt, samples };
}

/** Throws an `InvalidTrackError` for a track that is malformed or exceeds the ride limits. */
export function decodeTrack({ startedAt, endedAt, samples }: EncodedTrack): Track {
  if (endedAt - startedAt > MAX_RIDE_DURATION_MS) {
    throw new InvalidTrackError('tooLong', `endedAt: over ${MAX_RIDE_DURATION_MS} ms after start.`);
  }
  if (samples.length > MAX_ENCODED_LENGTH) {
    throw new InvalidTrackError('tooManySamples', `samples: over ${MAX_ENCODED_LENGTH} bytes.`);
  }
  let remainingCount = MAX_SAMPLE_COUNT;
  const segments = (samples === '' ? [] : samples.split(SEGMENT_SEPARATOR)).map((text) => {
    const segment = decodeFixes(text, remainingCount);
    remainingCount -= segment.length;
    return segment;
  });
  const track = { startedAt, endedAt, segments };
  if (!hasOrderedUsableSamples(track)) {
    const message = 'samples: expected usable fixes in time order, from startedAt to endedAt.';
    throw new InvalidTrackError('invalidTrack', message);
  }
  return track;
}

function hasOrderedUsableSamples({ startedAt, endedAt, segments }: Track): boolean {
  let previousMs = startedAt;
  for (const segment of segments) {
    if (segment.length === 0) return false;
    for (const [index, sample] of segment.entries()) {
      // A segment may start in the second in which the previous one ended.
      const earliestMs = index === 0 ? previousMs : previousMs + SECOND_MS;
      if (sample.timestampMs < earliestMs || !isUsableFix(sample)) return false;
      previousMs = sample.timestampMs;
    }
  }
  return previousMs <= endedAt;
}
