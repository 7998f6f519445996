import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import type { Point } from '@/domain/rides/route-camera';

interface TouchPose extends Point {
  touchCount: number;
  /** The distance between the first two touches; 0 for one touch. */
  span: number;
}

function getTouchPose({ nativeEvent }: GestureResponderEvent): TouchPose {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    touchCount: nativeEvent.touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Returns view props that report each move of one or two fingers, relative to the previous one. */
export function useDragAndPinch(
  onMove: (translation: Point, scale: number) => void,
): GestureResponderHandlers {
  const poseRef = useRef<TouchPose | null>(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      poseRef.current = getTouchPose(event);
    },
    onResponderMove: (event) => {
      const previous = poseRef.current;
      const pose = getTouchPose(event);
      poseRef.current = pose;
      // A finger that is added or lifted moves the centre without any drag.
      if (previous?.touchCount !== pose.touchCount) return;
      const scale = previous.span > 0 ? pose.span / previous.span : 1;
      onMove({ x: pose.x - previous.x, y: pose.y - previous.y }, scale);
    },
  };
}
