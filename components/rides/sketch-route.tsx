import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { HERO_THEME } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import type { Point } from '@/domain/rides/route-camera';
import { formatLinePath } from '@/utils/svg-path';

/** Wide, faint strokes under the line make its glow, which a blur filter would make slow. */
const STROKES = [
  { strokeWidth: 22, strokeOpacity: 0.06 },
  { strokeWidth: 12, strokeOpacity: 0.16 },
  { strokeWidth: 4.5, strokeOpacity: 1 },
];

/** The line of a route sketch, with a ring at its start and a dot at its end. */
export function SketchRoute({ lines }: { lines: Point[][] }): ReactNode {
  const { colors } = useAppTheme();
  const path = formatLinePath(lines);
  const start = lines[0]?.[0];
  const end = lines.at(-1)?.at(-1);
  if (!start || !end) return null;

  return (
    <>
      <G fill="none" stroke={colors.route} strokeLinecap="round" strokeLinejoin="round">
        {path !== '' &&
          STROKES.map((stroke) => <Path key={stroke.strokeWidth} d={path} {...stroke} />)}
        <Circle cx={start.x} cy={start.y} r={6.5} fill={colors.surface} strokeWidth={3} />
      </G>
      <G fill={colors.route}>
        <Circle cx={end.x} cy={end.y} r={22} fillOpacity={0.18} />
        <Circle cx={end.x} cy={end.y} r={8.5} stroke={HERO_THEME.colors.text} strokeWidth={3} />
      </G>
    </>
  );
}
