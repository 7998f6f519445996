import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { ICON_SIZE, type ColorName } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

/** The icons that Ionicons lacks. */
const MATERIAL_ICONS = {
  horse: 'horse',
  dog: 'dog-side',
  horseshoe: 'horseshoe',
  needle: 'needle',
} as const;

type MaterialIconName = keyof typeof MATERIAL_ICONS;
export type IconName = keyof typeof Ionicons.glyphMap | MaterialIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE | number;
  color?: ColorName;
}

function isMaterialIcon(name: IconName): name is MaterialIconName {
  return name in MATERIAL_ICONS;
}

/** A decorative icon. The text or control beside it carries the label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  const glyphProps = {
    size: typeof size === 'number' ? size : ICON_SIZE[size],
    color: colors[color],
    'aria-hidden': true,
  };
  return isMaterialIcon(name) ? (
    <MaterialCommunityIcons name={MATERIAL_ICONS[name]} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}
