import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import type { AnalyzedTrack } from '@/hooks/rides/use-ride-track';
import { useIsOnline } from '@/hooks/use-is-online';

import { GaitBreakdown } from './gait-breakdown';
import { SpeedChart } from './speed-chart';

/** The parts of a ride's detail that need its full track. */
export function TrackSections({
  query,
}: {
  query: UseQueryResult<AnalyzedTrack | null>;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;

  if (error && !isOnline) {
    return <Banner tone="muted" icon="cloud-offline" message={t('rides.detail.trackOffline')} />;
  }
  if (error) {
    return (
      <Banner
        tone="warning"
        message={t('rides.detail.trackFailed')}
        onPress={() => void refetch()}
      />
    );
  }
  if (data === undefined) return <Skeleton rowCount={2} />;
  if (data === null) return <Banner tone="muted" message={t('rides.detail.trackMissing')} />;
  if (data.analysis.totals.movingSeconds === 0) return null;
  return (
    <>
      <Section icon="speedometer" title={t('rides.detail.speed')}>
        <Card>
          <SpeedChart {...data} />
        </Card>
      </Section>
      <Section icon="horseshoe" title={t('rides.detail.gaits')}>
        <Card>
          <GaitBreakdown analysis={data.analysis} />
        </Card>
      </Section>
    </>
  );
}
