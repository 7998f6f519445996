import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ImageRequireSource } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import type { ColorScheme } from '@/constants/theme';
import type { RouteMapProps } from '@/types/ride-adapters';

import { MAP_STYLES } from './map-styles';

// Images, because iOS redraws a marker that has a child view on every frame.
const MARKER_IMAGES: Record<ColorScheme, Record<'start' | 'position', ImageRequireSource>> = {
  light: {
    start: require('@/assets/map/start-light.png'),
    position: require('@/assets/map/position-light.png'),
  },
  dark: {
    start: require('@/assets/map/start-dark.png'),
    position: require('@/assets/map/position-dark.png'),
  },
};

const GERMANY_CAMERA = { center: { latitude: 51.16, longitude: 10.45 }, zoom: 5 };
const FOLLOW_ZOOM = 16;
/** Also limits the fit of a route that has almost no extent. */
const MAX_ZOOM = 18;
const FIT_PADDING = { top: 36, right: 36, bottom: 36, left: 36 };
const ROUTE_WIDTH = 5;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function RouteOverlays({
  segments,
  colorScheme,
  routeColor,
}: Pick<RouteMapProps, 'segments' | 'colorScheme' | 'routeColor'>): ReactElement {
  const coordinates = segments.flat();
  const start = coordinates[0];
  const position = coordinates.at(-1);
  const images = MARKER_IMAGES[colorScheme];

  return (
    <>
      {segments
        .filter((segment) => segment.length >= 2)
        .map((segment, index) => (
          <Polyline
            key={index}
            coordinates={segment}
            strokeColor={routeColor}
            strokeWidth={ROUTE_WIDTH}
          />
        ))}
      {start && (
        <Marker coordinate={start} image={images.start} anchor={CENTER_ANCHOR} zIndex={1} />
      )}
      {position && (
        <Marker coordinate={position} image={images.position} anchor={CENTER_ANCHOR} zIndex={2} />
      )}
    </>
  );
}

function GoogleRouteMap({
  segments,
  cameraMode,
  isInteractive,
  insets,
  colorScheme,
  routeColor,
  onUserPan,
}: RouteMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const isFollowingRef = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Android throws if padding or a camera update reaches a map that is not loaded or has no size.
  const isReady = isLoaded && hasSize;
  const position = segments.flat().at(-1);
  const camera = position ? { center: position, zoom: FOLLOW_ZOOM } : GERMANY_CAMERA;

  useEffect(() => {
    const coordinates = segments.flat();
    const center = coordinates.at(-1);
    if (!isReady || !center) return;
    if (cameraMode === 'fit') {
      mapRef.current?.fitToCoordinates(coordinates, { edgePadding: FIT_PADDING, animated: false });
    } else if (cameraMode === 'follow') {
      // The zoom is set only when following begins, so that the user's own zoom is kept.
      mapRef.current?.animateCamera(
        isFollowingRef.current ? { center } : { center, zoom: FOLLOW_ZOOM },
      );
    }
    isFollowingRef.current = cameraMode === 'follow';
  }, [isReady, cameraMode, segments, insets.top, insets.bottom]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={{ ...camera, heading: 0, pitch: 0 }}
      userInterfaceStyle={colorScheme}
      customMapStyle={MAP_STYLES[colorScheme]}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      maxZoomLevel={MAX_ZOOM}
      // A static map must not take the gestures of the scroll view around it.
      pointerEvents={isInteractive ? 'auto' : 'none'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsLoaded(true)}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      onPanDrag={() => onUserPan?.()}
    >
      <RouteOverlays segments={segments} colorScheme={colorScheme} routeColor={routeColor} />
    </MapView>
  );
}

export function NativeRouteMap(props: RouteMapProps): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <GoogleRouteMap key={props.colorScheme} {...props} />;
}
