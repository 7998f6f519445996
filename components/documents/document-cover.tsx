import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { HERO_GRADIENT, HERO_THEME, ICON_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { ThemeContext } from '@/context/theme-context';
import type { DocumentKind } from '@/domain/documents/document';

const KIND_ICONS: Record<DocumentKind, IconName> = {
  rulebook: 'book',
  patternbook: 'shapes',
  conditions: 'document-text',
};

const WIDTH = 52;
const HEIGHT = 68;

interface DocumentCoverProps {
  kind: DocumentKind;
  scale?: number;
}

export function DocumentCover({ kind, scale = 1 }: DocumentCoverProps): ReactNode {
  return (
    <LinearGradient
      colors={HERO_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.cover, { width: WIDTH * scale, height: HEIGHT * scale }]}
    >
      <View style={[styles.spine, { width: SPACING.xs * scale }]} />
      <Column fill align="center">
        <ThemeContext value={HERO_THEME}>
          <Icon name={KIND_ICONS[kind]} size={ICON_SIZE.lg * scale} />
        </ThemeContext>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    borderTopRightRadius: RADIUS.tile,
    borderBottomRightRadius: RADIUS.tile,
  },
  spine: { alignSelf: 'stretch', backgroundColor: HERO_THEME.colors.accent },
});
