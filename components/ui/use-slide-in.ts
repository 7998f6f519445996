import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const START_OFFSET = 240;
const DURATION_MS = 220;
const HAS_NATIVE_DRIVER = Platform.select({ native: true, default: false });

/** Returns a vertical offset that eases to zero on mount, or jumps there under reduce motion. */
export function useSlideIn(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(START_OFFSET));

  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (!isMounted) return;
      if (isReduced) return offset.setValue(0);
      Animated.timing(offset, {
        toValue: 0,
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: HAS_NATIVE_DRIVER,
      }).start();
    });
    return () => {
      isMounted = false;
      offset.stopAnimation();
    };
  }, [offset]);

  return offset;
}
