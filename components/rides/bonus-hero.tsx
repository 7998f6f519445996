import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { HeroCard } from '@/components/ui/hero-card';
import { Column, Row } from '@/components/ui/layout';
import type { YearSummary } from '@/domain/rides/bonus-year';
import { splitDuration, useRideFormatters } from '@/hooks/rides/use-ride-formatters';

import { MonthChart } from './month-chart';

const EMPTY_MONTHS = new Array<number>(12).fill(0);

function BonusTotals({ summary }: { summary: YearSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useRideFormatters();
  const bonusSeconds = summary.bonusMinutes * 60;
  const { hours, minutes } = splitDuration(bonusSeconds);
  const rideCount = t('rides.year.rideCount', { count: summary.rideCount });

  return (
    <Row wrap gap="xs" align="baseline" justify="space-between">
      <Row
        accessible
        role="img"
        aria-label={formatDuration(bonusSeconds)}
        gap="xs"
        align="baseline"
      >
        <AppText variant="display">{hours}</AppText>
        <AppText variant="bodyStrong" color="muted">
          {t('rides.units.hours')}
        </AppText>
        <AppText variant="display">{String(minutes).padStart(2, '0')}</AppText>
        <AppText variant="bodyStrong" color="muted">
          {t('rides.units.minutes')}
        </AppText>
      </Row>
      <AppText variant="caption" color="muted">
        {`${rideCount} · ${formatDistance(summary.distanceM)}`}
      </AppText>
    </Row>
  );
}

/** `summary` is `null` while the year's rides are not known. */
export function BonusHero({
  year,
  summary,
}: {
  year: number;
  summary: YearSummary | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="xs">
        <AppText variant="overline" color="muted" role="heading">
          {t('rides.year.bonusHours', { year })}
        </AppText>
        {summary ? (
          <BonusTotals summary={summary} />
        ) : (
          <AppText aria-hidden variant="display" color="muted">
            –
          </AppText>
        )}
      </Column>
      <MonthChart year={year} minutesByMonth={summary?.bonusMinutesByMonth ?? EMPTY_MONTHS} />
    </HeroCard>
  );
}
