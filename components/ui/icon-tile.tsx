import type { ReactNode } from 'react';

import { useAppTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import type { Tone } from './tone';

const TILE_SIZES = {
  small: { side: 28, radius: 9, iconSize: 16 },
  medium: { side: 44, radius: 14, iconSize: 22 },
  large: { side: 96, radius: 28, iconSize: 48 },
};

interface IconTileProps {
  icon: IconName;
  size?: keyof typeof TILE_SIZES;
  tone?: Tone;
}

export function IconTile({ icon, size = 'medium', tone = 'accent' }: IconTileProps): ReactNode {
  const { colors } = useAppTheme();
  const { side, radius, iconSize } = TILE_SIZES[size];
  const backgroundColor = colors[`${tone}Fill`];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: side, height: side, borderRadius: radius, backgroundColor }}
    >
      <Icon name={icon} size={iconSize} color={tone} />
    </Column>
  );
}
