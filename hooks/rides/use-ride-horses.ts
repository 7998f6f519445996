import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import { useHorses } from '@/hooks/animals/use-horses';
import { logWarning } from '@/utils/logger';

/** Returns a lookup that gives `undefined` for no horse, and for one that is not the member's. */
export function useHorseName(): (horseId: string | null) => string | undefined {
  const horses = useHorses().data;
  return (horseId) => horses?.find((horse) => horse.id === horseId)?.name;
}

/** Returns the horse for the next ride: the latest choice, or before any choice the first horse. */
export function useSelectedHorseId(): [string | null, (horseId: string | null) => void] {
  const { settings } = useMemberServices().rides;
  const horses = useHorses().data;
  const { horseId = horses?.[0]?.id ?? null } = useStore(settings.store).value;
  const isAvailable = horses?.some((horse) => horse.id === horseId) ?? true;

  const selectHorse = (selectedId: string | null): void => {
    settings
      .updateValue((value) => ({ ...value, horseId: selectedId }))
      .catch((error: unknown) => logWarning('Could not store the selected horse.', error));
  };
  return [isAvailable ? horseId : null, selectHorse];
}
