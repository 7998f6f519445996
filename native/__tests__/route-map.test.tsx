import { fireEvent, render, screen } from '@testing-library/react-native';

import type { RouteMapProps } from '@/types/ride-adapters';

import { MAP_STYLES } from '../map-styles';
import { NativeRouteMap } from '../route-map';

const mockMap = { animateCamera: jest.fn(), fitToCoordinates: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MockMapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockMap);
      return <View testID="map" {...props} />;
    },
    Marker: (props: object) => <View testID="marker" {...props} />,
    Polyline: (props: object) => <View testID="polyline" {...props} />,
  };
});

const FIRST = { latitude: 50.1, longitude: 7.1 };
const SECOND = { latitude: 50.2, longitude: 7.2 };
const THIRD = { latitude: 50.3, longitude: 7.3 };
const PROPS: RouteMapProps = {
  segments: [[FIRST, SECOND]],
  cameraMode: 'follow',
  isInteractive: true,
  insets: { top: 60, bottom: 280 },
  colorScheme: 'dark',
  routeColor: '#35D0DC',
};

function getMapProps(): Record<string, unknown> {
  return screen.getByTestId('map').props;
}

function renderReadyMap(props: Partial<RouteMapProps> = {}): void {
  render(<NativeRouteMap {...PROPS} {...props} />);
  const layout = { width: 390, height: 844 };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

beforeEach(() => jest.clearAllMocks());

it.each(['dark', 'light'] as const)('uses Google Maps with the %s style', (colorScheme) => {
  renderReadyMap({ colorScheme });
  expect(getMapProps()).toMatchObject({
    provider: 'google',
    userInterfaceStyle: colorScheme,
    customMapStyle: MAP_STYLES[colorScheme],
  });
});

it('draws no polyline for a segment of one coordinate', () => {
  renderReadyMap({ segments: [[FIRST, SECOND], [THIRD]] });
  const polylines = screen.getAllByTestId('polyline');
  expect(polylines.map(({ props }) => props.coordinates)).toEqual([[FIRST, SECOND]]);
});

it('marks the first and the last coordinate', () => {
  renderReadyMap({ segments: [[FIRST, SECOND], [THIRD], []] });
  const markers = screen.getAllByTestId('marker');
  expect(markers.map(({ props }) => props.coordinate)).toEqual([FIRST, THIRD]);
});

it('does not fit an empty route', () => {
  renderReadyMap({ segments: [[]], cameraMode: 'fit' });
  expect(mockMap.fitToCoordinates).not.toHaveBeenCalled();
});

it('sends no padding or camera update to a map that has no size', () => {
  render(<NativeRouteMap {...PROPS} cameraMode="fit" />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(getMapProps().mapPadding).toBeUndefined();
  expect(mockMap.fitToCoordinates).not.toHaveBeenCalled();
});

it('pads the covered area once the map is ready', () => {
  renderReadyMap();
  expect(getMapProps().mapPadding).toEqual({ top: 60, bottom: 280, left: 0, right: 0 });
});

it('fits every segment', () => {
  renderReadyMap({ segments: [[FIRST, SECOND], [THIRD]], cameraMode: 'fit' });
  expect(mockMap.fitToCoordinates.mock.lastCall[0]).toEqual([FIRST, SECOND, THIRD]);
});

it('follows a new position without resetting the zoom', () => {
  renderReadyMap();
  screen.rerender(<NativeRouteMap {...PROPS} segments={[[FIRST, SECOND, THIRD]]} />);
  expect(mockMap.animateCamera.mock.calls).toEqual([
    [{ center: SECOND, zoom: 16 }],
    [{ center: THIRD }],
  ]);
});

it('leaves the camera in free mode', () => {
  renderReadyMap({ cameraMode: 'free' });
  expect(mockMap.animateCamera).not.toHaveBeenCalled();
  expect(mockMap.fitToCoordinates).not.toHaveBeenCalled();
});

it('recentres when following resumes', () => {
  renderReadyMap({ cameraMode: 'free' });
  screen.rerender(<NativeRouteMap {...PROPS} />);
  expect(mockMap.animateCamera.mock.calls).toEqual([[{ center: SECOND, zoom: 16 }]]);
});

it('reports a pan by the user', () => {
  const onUserPan = jest.fn();
  renderReadyMap({ onUserPan });
  fireEvent(screen.getByTestId('map'), 'panDrag');
  expect(onUserPan).toHaveBeenCalledTimes(1);
});

it('takes no gestures when it is not interactive', () => {
  render(<NativeRouteMap {...PROPS} isInteractive={false} />);
  expect(getMapProps()).toMatchObject({ pointerEvents: 'none', scrollEnabled: false });
});
