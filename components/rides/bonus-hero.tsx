import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { HeroCard } from '@/components/ui/hero-card';
import { Column, Row } from '@/components/ui/layout';
import type { YearSummary } from '@/domain/rides/bonus-year';
import { splitDuration, useRideFormatters } from '@/hooks/rides/use-ride-formatters';

import { MonthChart } from './month-chart';

const UNKNOWN_VALUE = '–';
const EMPTY_MONTHS = new Array<number>(12).fill(0);

/** `summary` is `null` while the year's rides are not known. */
export function BonusHero({
  year,
  summary,
}: {
  year: number;
  summary: YearSummary | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useRideFormatters();
  const duration = summary && splitDuration(summary.bonusMinutes * 60);

  return (
    <HeroCard>
      <Column gap="xs">
        <AppText variant="overline" color="muted" role="heading">
          {t('rides.year.bonusHours', { year })}
        </AppText>
        <Row wrap gap="xs" align="baseline" justify="space-between">
          <AppText variant="display">
            {duration?.hours ?? UNKNOWN_VALUE}
            <AppText variant="bodyStrong" color="muted">{` ${t('rides.units.hours')} `}</AppText>
            {duration?.minutes ?? UNKNOWN_VALUE}
            <AppText variant="bodyStrong" color="muted">{` ${t('rides.units.minutes')}`}</AppText>
          </AppText>
          {summary && (
            <AppText variant="caption" color="muted">
              {`${t('rides.year.rideCount', { count: summary.rideCount })} · ${formatDistance(summary.distanceM)}`}
            </AppText>
          )}
        </Row>
      </Column>
      <MonthChart year={year} minutesByMonth={summary?.bonusMinutesByMonth ?? EMPTY_MONTHS} />
    </HeroCard>
  );
}
