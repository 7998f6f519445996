import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';

const WATERMARK_SIZE = 150;

interface AnimalHeroProps {
  species: 'horse' | 'dog';
  overline: string;
  name: string;
  details: string;
  children?: ReactNode;
}

export function AnimalHero({
  species,
  overline,
  name,
  details,
  children,
}: AnimalHeroProps): ReactNode {
  return (
    <HeroCard
      watermark={
        <View style={styles.watermark}>
          <Icon name={species} size={WATERMARK_SIZE} />
        </View>
      }
    >
      <Column gap="xs" style={styles.texts}>
        <AppText variant="overline" color="muted">
          {overline}
        </AppText>
        <AppText variant="hero" role="heading">
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {details}
        </AppText>
        {children}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  watermark: { marginRight: SPACING.sm, marginBottom: -SPACING.xs },
  texts: { minHeight: WATERMARK_SIZE - 2 * SPACING.xl },
});
