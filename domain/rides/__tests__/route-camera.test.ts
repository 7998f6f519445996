import {
  fitCamera,
  panCamera,
  projectLines,
  projectOffset,
  roundUpToScaleStep,
  zoomCamera,
} from '@/domain/rides/route-camera';

const FRAME = { left: 10, top: 20, width: 100, height: 100 };
const START = { x: 0, y: 0 };
const CAMERA = { center: START, metresPerPoint: 10 };

describe('the route camera', () => {
  it('fits a route into the frame, with north up and one scale for both axes', () => {
    const lines = [[START, { x: 500, y: 1_000 }]];

    expect(projectLines(lines, fitCamera(lines, FRAME), FRAME)).toEqual([
      [
        { x: 35, y: 120 },
        { x: 85, y: 20 },
      ],
    ]);
  });

  it('does not magnify a route with no extent', () => {
    expect(fitCamera([[START]], FRAME).metresPerPoint).toBe(0.6);
  });

  it('moves the route with the finger', () => {
    expect(projectOffset(START, panCamera(CAMERA, { x: 5, y: 7 }), FRAME)).toEqual({
      x: 65,
      y: 77,
    });
  });

  it('zooms in when the fingers spread', () => {
    expect(zoomCamera(CAMERA, 2).metresPerPoint).toBe(5);
  });

  it.each([
    [31, 50],
    [100, 100],
    [101, 200],
    [501, 1_000],
  ])('rounds a scale of %i m up to %i m', (value, expected) => {
    expect(roundUpToScaleStep(value)).toBe(expected);
  });
});
