import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';
import { decodePreviewRoute } from '@/domain/rides/route';
import { fitCamera, getRouteOffsets, projectLines } from '@/domain/rides/route-camera';
import { formatLinePath } from '@/utils/svg-path';

const SIZE = 56;
const FRAME_SIZE = SIZE - 2 * SPACING.sm;
const FRAME = { left: SPACING.sm, top: SPACING.sm, width: FRAME_SIZE, height: FRAME_SIZE };

/** `points` is a ride's short polyline. */
export function RouteThumbnail({ points }: { points: string }): ReactNode {
  const { colors } = useAppTheme();
  const lines = getRouteOffsets(decodePreviewRoute(points));
  const path = formatLinePath(projectLines(lines, fitCamera(lines, FRAME), FRAME));
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: colors.raised }]}
    >
      {path === '' ? (
        <Icon name="location-outline" color="route" />
      ) : (
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={path}
            fill="none"
            stroke={colors.route}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE, height: SIZE, borderRadius: RADIUS.tile },
});
