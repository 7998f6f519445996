import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import { useHorses } from '@/hooks/animals/use-horses';
import { logWarning } from '@/utils/logger';

/** Returns a lookup that gives `undefined` for no horse, and for one that is not the member's. */
export function useHorseName(): (horseId: string | null) => string | undefined {
  const horses = useHorses().data;
  return (horseId) => horses?.find((horse) => horse.id === horseId)?.name;
}

interface HorseSelection {
  horseId: string | null;
  /** `horseId` is not known yet. It is false once the horses have failed to load. */
  isLoading: boolean;
  selectHorse(horseId: string | null): void;
}

/** Returns the horse for the next ride: the latest choice, or before any choice the first horse. */
export function useHorseSelection(): HorseSelection {
  const { settings } = useMemberServices().rides;
  const { data: horses, error } = useHorses();
  const { isLoaded, value: storedSettings } = useStore(settings.store);
  const { horseId = horses?.[0]?.id ?? null } = storedSettings;
  const isAvailable = horses?.some((horse) => horse.id === horseId) ?? true;
  const isAwaitingHorses = storedSettings.horseId === undefined && !horses && !error;

  return {
    horseId: isAvailable ? horseId : null,
    isLoading: !isLoaded || isAwaitingHorses,
    selectHorse(selectedId) {
      settings
        .updateValue((value) => ({ ...value, horseId: selectedId }))
        .catch((writeError: unknown) =>
          logWarning('Could not store the selected horse.', writeError),
        );
    },
  };
}
