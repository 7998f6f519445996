import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAppServices, useMemberServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { saveRide } from '@/services/rides/saved-rides';

interface SaveInput {
  notes: string | null;
  endedAt: number;
}

/** Saves the stopped recording as a ride. It succeeds once the ride is stored on the phone. */
export function useSaveRecording(): UseMutationResult<void, Error, SaveInput> {
  const { t } = useTranslation();
  const { recorder, adapters } = useAppServices();
  const services = useMemberServices();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: ({ notes, endedAt }: SaveInput) =>
      recorder.save((ride) => saveRide(services, ride, notes), endedAt),
    onSuccess: () => {
      adapters.device.playHaptic('success');
      showToast(t('rides.summary.saved'));
    },
    onError: () => adapters.device.playHaptic('error'),
  });
}
