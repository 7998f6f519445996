import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section';
import { summarizeYear } from '@/domain/rides/bonus-year';
import type { RideHistory } from '@/hooks/rides/use-ride-history';

import { BonusHero } from './bonus-hero';
import { HorseTotalsSheet } from './horse-totals-sheet';
import { RideFacts, RideIntro } from './ride-intro';
import { RideStarter } from './ride-starter';
import { UnreadableNotice } from './unreadable-notice';

/** Everything above the list of rides. Start is here in every state of `history`. */
export function HistoryHeader({
  year,
  history,
}: {
  year: number;
  history: RideHistory;
}): ReactNode {
  const { t } = useTranslation();
  const [isShowingHorses, setIsShowingHorses] = useState(false);
  const summary = summarizeYear(history.data?.filter((ride) => !ride.refusal) ?? [], year);
  // Totals that grew month by month during the first load would look like wrong ones.
  const hasTotals = history.data !== undefined && (history.isComplete || history.error !== null);
  const hasNeverRidden = history.data?.length === 0 && history.years.length === 1;
  const horsesAction = { label: t('rides.year.byHorse'), onPress: () => setIsShowingHorses(true) };

  return (
    <Column gap="md">
      {hasNeverRidden ? (
        <RideIntro />
      ) : (
        <BonusHero year={year} summary={hasTotals ? summary : null} />
      )}
      <RideStarter />
      <UnreadableNotice />
      {hasTotals && !history.isComplete && (
        <Banner tone="muted" message={t('rides.year.incomplete')} />
      )}
      {hasNeverRidden ? (
        <RideFacts />
      ) : (
        <SectionHeader
          icon="time"
          title={t('rides.history.title')}
          action={hasTotals && summary.rideCount > 0 ? horsesAction : undefined}
        />
      )}
      {isShowingHorses && (
        <HorseTotalsSheet year={year} summary={summary} onClose={() => setIsShowingHorses(false)} />
      )}
    </Column>
  );
}
