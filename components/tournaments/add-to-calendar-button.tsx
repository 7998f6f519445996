import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Tournament } from '@/domain/tournament';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';

export function AddToCalendarButton({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { calendar, device } = useAdapters();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { name, venueCity, startDate, endDate, entryDeadline } = tournament;

  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: () => {
      const deadline = formatDate(entryDeadline, 'dateTime');
      const notes = t('tournaments.deviceCalendar.notes', { deadline });
      const event = { title: name, location: venueCity, startDate, endDate, notes };
      return calendar.addAllDayEvent(event);
    },
    onSuccess: (result) => {
      if (result === 'saved') showToast(t('tournaments.deviceCalendar.saved'));
    },
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('tournaments.deviceCalendar.add')}
        isBusy={isPending}
        onPress={() => mutate()}
      />
      {data === 'denied' && (
        <ConfirmSheet
          title={t('tournaments.deviceCalendar.deniedTitle')}
          message={t('tournaments.deviceCalendar.deniedMessage')}
          confirmVariant="primary"
          confirmLabel={t('common.openSettings')}
          onConfirm={() => device.openAppSettings()}
          onClose={reset}
        />
      )}
    </>
  );
}
