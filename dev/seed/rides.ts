import { Timestamp } from 'firebase-admin/firestore';

import { createRandom } from '@/dev/rides/random';
import { generateRideFixes } from '@/dev/rides/route-generator';
import { addDays, getLocalDate, MINUTE_MS } from '@/domain/dates';
import { buildRide, type Ride } from '@/domain/rides/ride';
import { analyzeTrack } from '@/domain/rides/statistics';
import { buildContinuousTrack, type Track } from '@/domain/rides/track';
import { encodeTrack, type EncodedTrack } from '@/domain/rides/track-encoding';

import { getGermanInstant } from './dates';
import { writeRecords } from './records';
import { createSequence, getCyclicItem } from './sequences';

const HISTORY_DAY_COUNT = 730;
const RECENT_DAYS_AGO = [1, 2, 4, 6, 9];

/** One route for each duration. The third is too short for a bonus. */
const ROUTE_MINUTES = [72, 48, 11, 95, 64, 38, 112, 56, 83, 41, 68, 127, 52, 77, 33, 89, 59];

/** Longer than any route plus the jitter, so that rides of one day do not overlap. */
const SLOT_MINUTES = 180;
const MAX_JITTER_MINUTES = 50;

const NOTES = [
  'Through the Eifgental and back along the stream. Relaxed at every bridge.',
  null,
  'Short walk to loosen up after the farrier.',
  null,
  'Practised lope departures on the stubble field.',
  null,
  null,
];

interface SeedRide {
  ride: Ride;
  track: EncodedTrack;
}

/** Returns `rideCount` rides without overlaps, over the two years before `nowMs`. */
export function createSeedRides(
  memberId: string,
  horseIds: readonly string[],
  rideCount: number,
  nowMs: number,
): SeedRide[] {
  const baseRides = ROUTE_MINUTES.map((minutes, seed) => createBaseRide(memberId, minutes, seed));
  return createStartTimes(rideCount, nowMs).map((startedAt, index) => {
    // Totals do not depend on the date, so each route is analysed once and then moved in time.
    const base = getCyclicItem(baseRides, index);
    const track = shiftTrack(base.track, startedAt);
    const ride = {
      ...base.ride,
      id: `ride-${memberId}-${index}`,
      // Every other ride is on the first horse.
      horseId:
        horseIds.length > 0 ? getCyclicItem(horseIds, index % 2 ? (index + 1) / 2 : 0) : null,
      notes: getCyclicItem(NOTES, index),
      startedAt,
      endedAt: track.endedAt,
    };
    return { ride, track: encodeTrack(track) };
  });
}

export async function seedRides(
  memberId: string,
  horseIds: readonly string[],
  rideCount: number,
): Promise<void> {
  const seedRecords = createSeedRides(memberId, horseIds, rideCount, Date.now());
  const rides = seedRecords.map(({ ride }) => ({
    ...ride,
    startedAt: Timestamp.fromMillis(ride.startedAt),
    endedAt: Timestamp.fromMillis(ride.endedAt),
  }));
  const tracks = seedRecords.map(({ ride, track }) => ({ id: `${ride.id}/track/full`, ...track }));
  await Promise.all([writeRecords(rides, 'rides'), writeRecords(tracks, 'rides')]);
}

function createBaseRide(
  memberId: string,
  minutes: number,
  seed: number,
): { ride: Ride; track: Track } {
  const track = buildContinuousTrack(
    generateRideFixes({ seed, startMs: 0, durationSeconds: minutes * 60, intervalSeconds: 5 }),
  );
  const fields = { id: '', memberId, horseId: null, notes: null, syncState: 'synced' } as const;
  return { ride: buildRide(fields, track, analyzeTrack(track)), track };
}

function createStartTimes(rideCount: number, nowMs: number): number[] {
  const random = createRandom(rideCount);
  const today = getLocalDate(nowMs);
  const olderCount = rideCount - RECENT_DAYS_AGO.length;
  const dayStride = (HISTORY_DAY_COUNT - 10) / olderCount;
  const slotsPerDay = Math.ceil(1 / dayStride) + 1;
  return createSequence(rideCount, (index) => {
    const olderIndex = index - RECENT_DAYS_AGO.length;
    const daysAgo =
      RECENT_DAYS_AGO[index] ?? 11 + Math.floor((olderIndex + random.getUniform(0, 1)) * dayStride);
    const slotIndex = olderIndex < 0 ? index % 3 : index % slotsPerDay;
    const minutes = slotIndex * SLOT_MINUTES + Math.floor(random.getUniform(0, MAX_JITTER_MINUTES));
    return getGermanInstant(addDays(today, -daysAgo), '09:00') + minutes * MINUTE_MS;
  });
}

function shiftTrack(track: Track, startedAt: number): Track {
  const offsetMs = startedAt - track.startedAt;
  return {
    startedAt,
    endedAt: track.endedAt + offsetMs,
    segments: track.segments.map((samples) =>
      samples.map((sample) => ({ ...sample, timestampMs: sample.timestampMs + offsetMs })),
    ),
  };
}
