import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters, useMemberServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { StorageWriteError } from '@/services/scoped-storage';
import type { LocationAccess, ServiceNotice } from '@/types/ride-adapters';
import { logWarning } from '@/utils/logger';

const ACCESS_QUERY_KEY = ['locationAccess'];

export type LocationProblem = Exclude<LocationAccess, 'granted' | 'undetermined'>;
export type PermissionStep = 'foreground' | 'background';

export interface LocationFlow {
  /** Why the GPS cannot start. It is checked again on each return to the app. */
  problem: LocationProblem | null;
  /** The permission that is being explained, before the system asks for it. */
  step: PermissionStep | null;
  isBusy: boolean;
  begin(): void;
  acceptStep(): void;
  declineStep(): void;
  cancel(): void;
}

/** Obtains the location permissions, each after its explanation, and then calls `startGps`. */
export function useLocationFlow(startGps: (notice: ServiceNotice) => Promise<void>): LocationFlow {
  const { t } = useTranslation();
  const { location, device } = useAdapters();
  const { settings } = useMemberServices().rides;
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [step, setStep] = useState<PermissionStep | null>(null);
  const { data: access, refetch } = useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: () => location.getAccess(),
  });
  useForegroundEffect(() => void refetch());

  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: (error) => {
      setStep(null);
      const isStorageError = error instanceof StorageWriteError;
      showToast(t(isStorageError ? 'common.errors.storage' : 'rides.startFailed'), 'danger');
    },
  });

  async function finish(): Promise<void> {
    setStep(null);
    await startGps({ title: t('rides.serviceNotice.title'), body: t('rides.serviceNotice.body') });
    device.playHaptic('impact');
  }

  async function continueWithAccess(currentAccess: LocationAccess): Promise<void> {
    queryClient.setQueryData(ACCESS_QUERY_KEY, currentAccess);
    if (currentAccess !== 'granted') return setStep(null);
    const { hasSeenBackgroundExplanation } = settings.store.getState().value;
    const canAsk = (await location.getBackgroundPermission()) === 'undetermined';
    return canAsk && !hasSeenBackgroundExplanation ? setStep('background') : finish();
  }

  async function checkAccess(): Promise<void> {
    const currentAccess = await location.getAccess();
    if (currentAccess === 'undetermined') setStep('foreground');
    else await continueWithAccess(currentAccess);
  }

  /** The ride starts whatever the answer is, and also if the request fails. */
  async function answerBackgroundStep(isAccepted: boolean): Promise<void> {
    await Promise.all([
      isAccepted && location.requestBackgroundPermission(),
      settings.updateValue((value) => ({ ...value, hasSeenBackgroundExplanation: true })),
    ]).catch((error: unknown) => logWarning('Could not ask for background location.', error));
    await finish();
  }

  return {
    problem: !access || access === 'granted' || access === 'undetermined' ? null : access,
    step,
    isBusy: isPending,
    begin: () => runAction(checkAccess),
    acceptStep: () =>
      runAction(async () =>
        step === 'foreground'
          ? continueWithAccess(await location.requestAccess())
          : answerBackgroundStep(true),
      ),
    declineStep: () =>
      step === 'foreground' ? setStep(null) : runAction(() => answerBackgroundStep(false)),
    cancel: () => setStep(null),
  };
}
