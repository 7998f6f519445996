import type { MapStyleElement } from 'react-native-maps';

import { THEMES, type ColorScheme } from '@/constants/theme';

const { colors } = THEMES.dark;

/** Removes what distracts from a route across open country. */
const BASE_STYLE: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

const DARK_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.surface }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
  {
    featureType: 'landscape.man_made',
    elementType: 'geometry',
    stylers: [{ color: colors.raised }],
  },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#13231F' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#122240' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#3A3357' }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: '#4B4270' }] },
];

export const MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: BASE_STYLE,
  dark: [...DARK_STYLE, ...BASE_STYLE],
};
