import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';

export function useFollowedTournamentIds(): string[] {
  return useStore(useMemberServices().followedTournamentIds.store, (state) => state.value);
}
