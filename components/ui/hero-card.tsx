import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HERO_GRADIENT, HERO_THEME, RADIUS, SPACING } from '@/constants/theme';
import { ThemeContext, useAppTheme } from '@/context/theme-context';

interface HeroCardProps {
  /** A large drawing that shows faintly in the bottom right corner. */
  watermark?: ReactNode;
  children: ReactNode;
}

/** The gradient card at the top of a screen. Its children get the hero colours from the theme. */
export function HeroCard({ watermark, children }: HeroCardProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.shadow, { boxShadow: `0 6px 20px ${colors.shadow}` }]}>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <ThemeContext value={HERO_THEME}>
          <View aria-hidden style={styles.watermark}>
            {watermark}
          </View>
          {children}
        </ThemeContext>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.hero },
  card: {
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: HERO_THEME.colors.border,
    padding: SPACING.xl,
    gap: SPACING.md,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', right: 0, bottom: 0, opacity: 0.11, pointerEvents: 'none' },
});
