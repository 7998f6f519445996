import { useId, type ReactNode } from 'react';
import { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useAppTheme } from '@/context/theme-context';
import type { Frame, Point } from '@/domain/rides/route-camera';
import type { Size } from '@/hooks/rides/use-view-size';

const SUBDIVISION_COUNT = 5;
const CROSS_RADIUS = 4;

interface SketchGridProps {
  size: Size;
  frame: Frame;
  /** A crossing of two major lines. */
  origin: Point;
  /** The distance between two major lines, in points. */
  spacing: number;
}

function getLinePositions(origin: number, spacing: number, length: number): number[] {
  const first = origin - Math.floor(origin / spacing) * spacing;
  return Array.from({ length: Math.ceil(length / spacing) }, (_, index) => first + index * spacing);
}

/** The ground of a route sketch: a metric grid, lit around `frame`. */
export function SketchGrid({ size, frame, origin, spacing }: SketchGridProps): ReactNode {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const { width, height } = size;
  const formatGrid = (step: number): string =>
    [
      ...getLinePositions(origin.x, step, width).map((x) => `M${x} 0V${height}`),
      ...getLinePositions(origin.y, step, height).map((y) => `M0 ${y}H${width}`),
    ].join('');
  const crosses = getLinePositions(origin.x, spacing, width).flatMap((x) =>
    getLinePositions(origin.y, spacing, height).map(
      (y) =>
        `M${x - CROSS_RADIUS} ${y}H${x + CROSS_RADIUS}M${x} ${y - CROSS_RADIUS}V${y + CROSS_RADIUS}`,
    ),
  );
  const center = { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 };

  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={center.x}
          cy={center.y}
          r={Math.max(frame.width, frame.height)}
        >
          <Stop offset="0" stopColor={colors.route} stopOpacity={0.14} />
          <Stop offset="0.55" stopColor={colors.glow} stopOpacity={0.16} />
          <Stop offset="1" stopColor={colors.glow} stopOpacity={0.04} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <Path
        d={formatGrid(spacing / SUBDIVISION_COUNT)}
        stroke={colors.muted}
        strokeOpacity={0.05}
      />
      <Path d={formatGrid(spacing)} stroke={colors.muted} strokeOpacity={0.1} />
      <Path d={crosses.join('')} stroke={colors.muted} strokeOpacity={0.4} />
    </>
  );
}
