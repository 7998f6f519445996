import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import type { EntryDraft } from '@/domain/entry-draft';
import { useTournamentsByIds } from '@/hooks/tournaments/use-tournaments-by-ids';

import { useEntries } from './use-entries';

/** Returns the drafts that the server is not known to hold, earliest deadline first. */
export function useEntryDrafts(): EntryDraft[] {
  const drafts = useStore(useMemberServices().entryDrafts.store, (state) => state.items);
  const entryIds = new Set(useEntries().data?.map(({ id }) => id));
  const tournaments = useTournamentsByIds(drafts.map(({ tournament }) => tournament.id));
  return drafts
    .filter(({ id }) => !entryIds.has(id))
    .map((draft) => ({
      ...draft,
      tournament: tournaments.get(draft.tournament.id) ?? draft.tournament,
    }))
    .sort((left, right) => left.tournament.entryDeadline - right.tournament.entryDeadline);
}
