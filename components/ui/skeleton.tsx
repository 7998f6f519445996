import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { RADIUS, TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/context/theme-context';

import { Card } from './card';
import { Column, Row } from './layout';

const HERO_HEIGHT = 180;
const LINE_HEIGHT = 12;

function Block(size: { width: DimensionValue; height: number; borderRadius: number }): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[size, { backgroundColor: colors.raised }]} />;
}

export interface SkeletonProps {
  hasHero?: boolean;
  rowCount?: number;
}

/** The shape of a screen's content during its first load. */
export function Skeleton({ hasHero = false, rowCount = 4 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible gap="sm" role="progressbar" aria-label={t('common.loading')}>
      {hasHero && <Block width="100%" height={HERO_HEIGHT} borderRadius={RADIUS.hero} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md" style={styles.row}>
            <Block
              width={TARGET_SIZE.button}
              height={TARGET_SIZE.button}
              borderRadius={RADIUS.tile}
            />
            <Column fill gap="md">
              <Block width="60%" height={LINE_HEIGHT} borderRadius={RADIUS.pill} />
              <Block width="85%" height={LINE_HEIGHT} borderRadius={RADIUS.pill} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TARGET_SIZE.button } });
