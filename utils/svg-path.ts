import type { Point } from '@/domain/rides/route-camera';

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data with one subpath of straight segments for each of `lines`. */
export function formatLinePath(lines: readonly Point[][]): string {
  return lines
    .filter((line) => line.length > 1)
    .map((line) => `M${line.map(formatPoint).join('L')}`)
    .join('');
}

/** Returns SVG path data for a curve through `points` that never overshoots their heights. */
export function formatCurvePath(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${formatPoint(point)}`;
      const x = (previous.x + point.x) / 2;
      return `C${[{ x, y: previous.y }, { x, y: point.y }, point].map(formatPoint).join(' ')}`;
    })
    .join('');
}
