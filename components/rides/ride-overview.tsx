import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Divider } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { getBonusMinutes } from '@/domain/rides/bonus';
import type { Route } from '@/domain/rides/route';
import type { RideTotals } from '@/domain/rides/statistics';

import { RideFigures } from './ride-figures';
import { RouteCard } from './route-view';

function useBonusExplanation({ movingSeconds, bonusMinutes }: RideTotals): string {
  const { t } = useTranslation();
  const fullBonusMinutes = getBonusMinutes(movingSeconds);
  if (fullBonusMinutes === 0) {
    return t('rides.bonus.tooShort', { minutes: Math.floor(movingSeconds / 60) });
  }
  if (bonusMinutes >= fullBonusMinutes) return t('rides.bonus.earned');
  return t('rides.bonus.overlap', { minutes: fullBonusMinutes - bonusMinutes });
}

/** A finished ride's route, its figures, and its bonus or why it has none. */
export function RideOverview({ route, totals }: { route: Route; totals: RideTotals }): ReactNode {
  const { t } = useTranslation();
  const explanation = useBonusExplanation(totals);
  const hasBonus = totals.bonusMinutes > 0;

  return (
    <RouteCard route={route}>
      <Divider />
      <RideFigures totals={totals} lastFigure="movingTime" style={styles.figures} />
      <Divider />
      <Row accessible gap="md" style={styles.bonus}>
        <IconTile
          icon={hasBonus ? 'ribbon' : 'hourglass-outline'}
          tone={hasBonus ? 'success' : 'muted'}
        />
        <Column fill>
          <AppText variant="section" color={hasBonus ? 'success' : 'text'}>
            {t('rides.bonus.minutes', { count: totals.bonusMinutes })}
          </AppText>
          <AppText variant="caption" color="muted">
            {explanation}
          </AppText>
        </Column>
      </Row>
    </RouteCard>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xs },
  bonus: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
});
