import { PathBuilder } from '@/dev/rides/path-builder';
import { getGaitSeconds, getSpeedSeries } from '@/domain/rides/speed-profile';
import { analyzeTrack } from '@/domain/rides/statistics';
import { buildContinuousTrack } from '@/domain/rides/track';

function getRoundedSpeeds({ fixes }: PathBuilder): number[] {
  const track = buildContinuousTrack(fixes);
  return getSpeedSeries(track, analyzeTrack(track)).map((point) => Math.round(point.speedMps));
}

it('splits the moving time into walk, jog and lope', () => {
  const { fixes } = new PathBuilder().move(300, 1.5).stand(60).move(120, 3).move(45, 5.5);
  expect(getGaitSeconds(analyzeTrack(buildContinuousTrack(fixes)))).toEqual({
    walk: 300,
    jog: 120,
    lope: 45,
  });
});

describe('getSpeedSeries', () => {
  it('shows a halt as 0', () => {
    const path = new PathBuilder().move(30, 2).stand(15).move(30, 4);
    expect(getRoundedSpeeds(path)).toEqual([2, 2, 0, 4, 4]);
  });

  it('spreads a long step over its intervals', () => {
    const path = new PathBuilder({ intervalSeconds: 60 }).move(60, 2);
    expect(getRoundedSpeeds(path)).toEqual([2, 2, 2, 2]);
  });

  it('has 60 points for a long ride', () => {
    expect(getRoundedSpeeds(new PathBuilder().move(7_200, 2))).toHaveLength(60);
  });

  it('is empty for a ride of no duration', () => {
    expect(getRoundedSpeeds(new PathBuilder())).toEqual([]);
  });
});
