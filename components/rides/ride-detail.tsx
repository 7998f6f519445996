import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/layout';
import type { HistoryRide } from '@/domain/rides/history';
import { getRideReference } from '@/domain/rides/ride-edits';
import { decodePreviewRoute, getMapRoute } from '@/domain/rides/route';
import { useGpxExport } from '@/hooks/rides/use-gpx-export';
import { useRideFormatters } from '@/hooks/rides/use-ride-formatters';
import { useHorseName } from '@/hooks/rides/use-ride-horses';
import { useRideTrack } from '@/hooks/rides/use-ride-track';
import { useFormatters } from '@/hooks/use-formatters';

import { RefusalNotice } from './refusal-notice';
import { RideNotes } from './ride-notes';
import { RideOverview } from './ride-overview';
import { RideSyncChip } from './sync-chip';
import { TrackSections } from './track-sections';

function RideHeading({ ride }: { ride: HistoryRide }): ReactNode {
  const { formatDate } = useFormatters();
  const timeRange = useRideFormatters().formatTimeRange(ride);
  const horseName = useHorseName()(ride.horseId);
  return (
    <Column gap="xs">
      <AppText variant="hero" role="heading">
        {formatDate(ride.startedAt, 'longDate')}
      </AppText>
      <Row wrap gap="xs" justify="space-between">
        <AppText color="muted">{horseName ? `${timeRange} · ${horseName}` : timeRange}</AppText>
        <RideSyncChip ride={ride} />
      </Row>
    </Column>
  );
}

/** Without its full track, the ride shows the short route and the totals from its record. */
export function RideDetail({
  ride,
  onDelete,
}: {
  ride: HistoryRide;
  onDelete(): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const trackQuery = useRideTrack(getRideReference(ride));
  const exportGpx = useGpxExport(ride);
  const [isDeleting, setIsDeleting] = useState(false);
  const { data } = trackQuery;
  const route = data ? getMapRoute(data.track, data.analysis) : decodePreviewRoute(ride.points);

  return (
    <>
      <RideHeading ride={ride} />
      {ride.refusal && <RefusalNotice rideId={ride.id} refusal={ride.refusal} />}
      <RideOverview route={route} totals={ride} />
      {ride.syncState === 'local' && !ride.refusal && (
        <Banner tone="muted" icon="phone-portrait" message={t('rides.detail.localHint')} />
      )}
      <TrackSections query={trackQuery} />
      <RideNotes ride={ride} />
      {data && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('rides.detail.exportGpx')}
          onPress={() => exportGpx(data.track)}
        />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('rides.detail.delete')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <ConfirmSheet
          title={t('rides.detail.deleteTitle')}
          message={t('rides.detail.deleteMessage', { minutes: ride.bonusMinutes })}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
