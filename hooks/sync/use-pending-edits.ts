import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useMemberServices } from '@/context/services-context';
import type { Edit, PendingEdit } from '@/domain/edits';
import type { CachedQuery } from '@/hooks/use-cached-query';

/** Returns the edits that the server has not confirmed, oldest first. */
export function usePendingEdits(): PendingEdit[] {
  return useStore(useMemberServices().editQueue.pendingEdits.store, (state) => state.items);
}

/** Returns `query` with each pending edit merged into its data, in order. */
export function useMergedQuery<Data>(
  query: CachedQuery<Data>,
  mergeEdit: (data: Data, edit: Edit) => Data,
): CachedQuery<Data> {
  const pendingEdits = usePendingEdits();
  const serverData = query.data;
  // Callers use the data as an effect dependency, so it must keep its identity.
  const data = useMemo(() => {
    if (serverData === undefined) return undefined;
    return pendingEdits.reduce<Data>((merged, { edit }) => mergeEdit(merged, edit), serverData);
  }, [serverData, pendingEdits, mergeEdit]);
  return { ...query, data };
}
