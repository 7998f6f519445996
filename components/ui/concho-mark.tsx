import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  CONCHO_BEAD_RING_RADIUS,
  CONCHO_BEZEL_RADIUS,
  CONCHO_CENTER,
  CONCHO_PETALS_PATH,
  CONCHO_RIM_PATH,
  CONCHO_SIZE,
  CONCHO_STONE_RADIUS,
} from '@/constants/concho-mark';
import { CONCHO_COLORS, type ConchoMetal } from '@/constants/theme';

const CENTER = { cx: CONCHO_CENTER, cy: CONCHO_CENTER };

interface ConchoMarkProps {
  size: number;
  metal?: ConchoMetal;
}

/** The scalloped disc that is the app's logo, and every badge and medal. */
export function ConchoMark({ size, metal = 'silver' }: ConchoMarkProps): ReactNode {
  const { highlight, shadow, engraving, stone } = CONCHO_COLORS[metal];
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${CONCHO_SIZE} ${CONCHO_SIZE}`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0.15" y1="0.1" x2="0.85" y2="0.95">
          <Stop offset="0" stopColor={highlight} />
          <Stop offset="1" stopColor={shadow} />
        </LinearGradient>
      </Defs>
      <Path d={CONCHO_RIM_PATH} fill={`url(#${gradientId})`} stroke={shadow} strokeWidth={0.6} />
      <Circle
        {...CENTER}
        r={CONCHO_BEAD_RING_RADIUS}
        fill="none"
        stroke={engraving}
        strokeWidth={1.6}
        strokeDasharray="0.1 4.61"
        strokeLinecap="round"
      />
      <Path d={CONCHO_PETALS_PATH} fill={engraving} opacity={0.75} />
      <Circle {...CENTER} r={CONCHO_BEZEL_RADIUS} fill={engraving} />
      <Circle {...CENTER} r={CONCHO_STONE_RADIUS} fill={stone} />
      <Circle cx={CONCHO_CENTER - 4} cy={CONCHO_CENTER - 4} r={3} fill={highlight} opacity={0.7} />
    </Svg>
  );
}
