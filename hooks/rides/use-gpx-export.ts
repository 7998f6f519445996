import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { getLocalDate } from '@/domain/dates';
import { formatGpx, GPX_MIME_TYPE } from '@/domain/rides/gpx';
import type { Ride } from '@/domain/rides/ride';
import type { Track } from '@/domain/rides/track';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';

import { useHorseName } from './use-ride-horses';

/** Returns a function that opens the share sheet with the track of `ride` as a GPX file. */
export function useGpxExport(ride: Ride): (track: Track) => void {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { formatDate } = useFormatters();
  const horseName = useHorseName()(ride.horseId);
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    mutationFn: (track: Track) => {
      const title = t('rides.detail.gpxName', { date: formatDate(ride.startedAt) });
      const name = horseName ? `${title} · ${horseName}` : title;
      return sharing.shareTextFile({
        fileName: `concho-${getLocalDate(ride.startedAt)}.gpx`,
        mimeType: GPX_MIME_TYPE,
        text: formatGpx(track, { name, notes: ride.notes }),
      });
    },
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  }).mutate;
}
