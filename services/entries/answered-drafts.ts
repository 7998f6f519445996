import type { Entry } from '@/domain/entry';
import type { MemberServices } from '@/services/member-services';

/** Removes each draft whose id the server holds: its call committed and the response was lost. */
export async function removeAnsweredDrafts(
  { entryDrafts }: Pick<MemberServices, 'entryDrafts'>,
  entries: readonly Pick<Entry, 'id'>[],
): Promise<void> {
  const entryIds = new Set(entries.map(({ id }) => id));
  for (const { id } of (await entryDrafts.getState()).items) {
    if (entryIds.has(id)) await entryDrafts.removeItem(id);
  }
}
