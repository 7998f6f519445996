import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useAppTheme } from '@/context/theme-context';
import {
  fitCamera,
  getRouteOffsets,
  panCamera,
  projectLines,
  projectOffset,
  roundUpToScaleStep,
  zoomCamera,
  type RouteCamera,
} from '@/domain/rides/route-camera';
import { useDragAndPinch } from '@/hooks/rides/use-drag-and-pinch';
import { useViewSize } from '@/hooks/rides/use-view-size';
import type { RouteMapProps } from '@/types/ride-adapters';

import { SketchGrid } from './sketch-grid';
import { SketchLegend } from './sketch-legend';
import { SketchRoute } from './sketch-route';

const FRAME_PADDING = 36;
/** A panel that leaves less than this covers part of the route, which would otherwise be a dot. */
const MIN_FRAME_HEIGHT = 80;
const MIN_GRID_SPACING = 52;

export type RouteSketchProps = Omit<RouteMapProps, 'colorScheme' | 'routeColor'>;

/**
 * Draws a route to scale on a metric grid, where there is no map. With no streets to orient by,
 * `follow` keeps the whole route in view, as `fit` does.
 */
export function RouteSketch(props: RouteSketchProps): ReactNode {
  const { segments, cameraMode, isInteractive, insets, onUserPan } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [size, handleLayout] = useViewSize();
  const [freeCamera, setFreeCamera] = useState<RouteCamera | null>(null);
  const lines = getRouteOffsets(segments);
  const uncoveredHeight = size.height - insets.top - insets.bottom;
  const frame = {
    left: FRAME_PADDING,
    top: insets.top + FRAME_PADDING,
    width: size.width - 2 * FRAME_PADDING,
    height: Math.max(MIN_FRAME_HEIGHT, uncoveredHeight - 2 * FRAME_PADDING),
  };
  const camera = cameraMode === 'free' && freeCamera ? freeCamera : fitCamera(lines, frame);
  const scaleM = roundUpToScaleStep(MIN_GRID_SPACING * camera.metresPerPoint);
  const spacing = scaleM / camera.metresPerPoint;

  const gestureHandlers = useDragAndPinch((translation, scale) => {
    setFreeCamera((current) => {
      const previous = cameraMode === 'free' && current ? current : camera;
      return zoomCamera(panCamera(previous, translation), scale);
    });
    onUserPan?.();
  });
  const origin = projectOffset({ x: 0, y: 0 }, camera, frame);

  return (
    <View
      accessible
      role="img"
      aria-label={t('rides.map.label')}
      onLayout={handleLayout}
      {...(isInteractive && gestureHandlers)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      {size.width > 0 && (
        <Svg width={size.width} height={size.height}>
          <SketchGrid size={size} frame={frame} origin={origin} spacing={spacing} />
          <SketchRoute lines={projectLines(lines, camera, frame)} />
        </Svg>
      )}
      {size.width > 0 && lines.length > 0 && (
        <SketchLegend scaleM={scaleM} scaleWidth={spacing} bottomInset={insets.bottom} />
      )}
    </View>
  );
}
