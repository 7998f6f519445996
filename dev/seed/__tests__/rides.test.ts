import { createSeedRides } from '@/dev/seed/rides';
import { DAY_MS } from '@/domain/dates';
import { analyzeTrack } from '@/domain/rides/statistics';
import { decodeTrack } from '@/domain/rides/track-encoding';

const NOW_MS = Date.UTC(2026, 5, 6, 5);

describe.each([200, 2_000])('%i seeded rides', (rideCount) => {
  const seedRides = createSeedRides('member-1', ['horse-1', 'horse-2'], rideCount, NOW_MS);
  const rides = seedRides
    .map(({ ride }) => ride)
    .sort((first, second) => first.startedAt - second.startedAt);

  it('do not overlap', () => {
    expect(
      rides.filter((ride, index) => ride.startedAt < (rides[index - 1]?.endedAt ?? 0)),
    ).toEqual([]);
  });

  it('have five rides in the last ten days, one of them without a bonus', () => {
    const recentRides = rides.filter((ride) => ride.startedAt > NOW_MS - 10 * DAY_MS);
    expect(recentRides.map((ride) => ride.bonusMinutes)).toEqual([64, 95, 0, 48, 72]);
  });

  it('have the totals of their tracks', () => {
    for (const { ride, track } of seedRides.slice(0, 20)) {
      expect(ride).toMatchObject(analyzeTrack(decodeTrack(track)).totals);
    }
  });
});
