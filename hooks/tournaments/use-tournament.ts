import { useQuery } from '@tanstack/react-query';

import { useAdapters, useMemberServices } from '@/context/services-context';
import { getLocalDate } from '@/domain/dates';
import type { Tournament } from '@/domain/tournament';
import { useCachedQuery, type CachedQuery } from '@/hooks/use-cached-query';
import { useNow } from '@/hooks/use-now';
import { useRefetchOnMount } from '@/hooks/use-refetch-on-mount';
import { restoreListedTournament } from '@/services/tournaments/listed-tournament';
import {
  getClassListResource,
  getTournamentResource,
  type ClassList,
} from '@/services/tournaments/tournament-resources';

/** Returns any cached copy at once and refetches it. `null` means that it does not exist. */
export function useTournament(id: string): CachedQuery<Tournament | null> {
  const services = useMemberServices();
  const { clock } = useAdapters();
  const resource = getTournamentResource(services, id);
  const query = useCachedQuery(resource);
  const restoration = useQuery({
    queryKey: ['listedTournament', id],
    queryFn: async () => {
      await restoreListedTournament(services, id, getLocalDate(clock.getNow()));
      return true;
    },
  });
  useRefetchOnMount(resource);
  return { ...query, error: restoration.isPending ? null : query.error };
}

/** Returns the cached classes at once and refetches them. */
export function useClassList(tournamentId: string): CachedQuery<ClassList> {
  const resource = getClassListResource(useMemberServices(), tournamentId);
  useRefetchOnMount(resource);
  return useCachedQuery(resource);
}

/** Returns the current time, and renders again as soon as entries open or close. */
export function useEntryWindowNow({ entryOpensAt, entryDeadline }: Tournament): number {
  return useNow({ boundariesMs: [entryOpensAt, entryDeadline] });
}
