import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FreshnessLabel } from '@/components/ui/freshness-label';
import { Screen, TabHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useDogs } from '@/hooks/animals/use-dogs';
import { useHorses } from '@/hooks/animals/use-horses';

import { DogList } from './dog-list';
import { HorseList } from './horse-list';

const SEGMENTS = ['horses', 'dogs'] as const;

export function AnimalsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const showsDogs = useLocalSearchParams<{ segment?: string }>().segment === 'dogs';
  const horses = useHorses();
  const dogs = useDogs();

  return (
    <Screen>
      <TabHeader
        title={t('animals.title')}
        subtitle={<FreshnessLabel query={showsDogs ? dogs : horses} />}
      />
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`animals.${value}`) }))}
          value={showsDogs ? 'dogs' : 'horses'}
          onChange={(segment) => router.setParams({ segment })}
        />
      </View>
      {showsDogs ? <DogList query={dogs} /> : <HorseList query={horses} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
