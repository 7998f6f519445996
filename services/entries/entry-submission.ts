import type { IsoDate } from '@/domain/dates';
import {
  feeChangeDetailsSchema,
  submitEntryResultSchema,
  withdrawEntryResultSchema,
  type Entry,
  type FeeChangeDetails,
} from '@/domain/entry';
import { getSubmitEntryInput, type EntryDraft } from '@/domain/entry-draft';
import { mergeEntries, type TournamentEntry } from '@/domain/entry-list';
import type { BackendClient } from '@/services/backend-client';
import type { AccountScope } from '@/services/data-scope';
import type { MemberServices } from '@/services/member-services';
import { toRemoteError } from '@/services/remote-error';
import { getClassListResource } from '@/services/tournaments/tournament-resources';
import { logWarning } from '@/utils/logger';

import { getAllEntriesResource, getRecentEntriesResource } from './entry-resources';

/** The server answers `aborted` after it has waited for the tournament's lease, so no backoff. */
const MAX_ATTEMPT_COUNT = 3;

export type EntryServices = AccountScope & Pick<MemberServices, 'entryDrafts'>;

export type SubmissionOutcome =
  /** The server holds the entry, confirmed or rejected. */
  | { kind: 'answered'; entry: TournamentEntry }
  /** Nothing is stored. The draft stays until the member accepts `fees`. */
  | { kind: 'feesChanged'; fees: FeeChangeDetails }
  /** The call may or may not have committed. The draft stays, and submitting it again is safe. */
  | { kind: 'unanswered' };

async function requestEntry(backend: BackendClient, draft: EntryDraft): Promise<Entry> {
  const input = getSubmitEntryInput(draft);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return (await backend.callFunction('submitEntry', input, submitEntryResultSchema)).entry;
    } catch (error) {
      if (toRemoteError(error).code !== 'aborted' || attemptCount === MAX_ATTEMPT_COUNT)
        throw error;
    }
  }
}

/** Shows `entry` in both entry lists. Resolves to whether they were also stored. */
async function cacheEntry(
  scope: AccountScope,
  entry: TournamentEntry,
  today: IsoDate,
): Promise<boolean> {
  const { cache } = scope;
  void cache.refreshData(getClassListResource(scope, entry.tournamentId));
  const results = await Promise.allSettled([
    cache.updateData(getRecentEntriesResource(scope, today), (recent) => ({
      ...recent,
      entries: mergeEntries(recent.entries, [entry]),
    })),
    cache.updateData(getAllEntriesResource(scope), (entries) => mergeEntries(entries, [entry])),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) logWarning(`Could not store the entry ${entry.id}.`, failure.reason);
  return !failure;
}

/**
 * Stores `draft` before it calls the server, so that a lost response or a killed app loses nothing.
 * Rejects if the draft cannot be stored, or with a `RemoteError` that is not `transient`.
 */
export async function submitEntryDraft(
  services: EntryServices,
  draft: EntryDraft,
  today: IsoDate,
): Promise<SubmissionOutcome> {
  const { backend, cache, entryDrafts } = services;
  await entryDrafts.putItem({ ...draft, wasSent: true });

  let entry: TournamentEntry;
  try {
    entry = { ...(await requestEntry(backend, draft)), tournament: draft.tournament };
  } catch (error) {
    const { kind, details } = toRemoteError(error);
    if (kind === 'transient') return { kind: 'unanswered' };
    const fees = feeChangeDetailsSchema.safeParse(details).data;
    // This call stored nothing, and a fee check shows that no earlier call did either.
    await entryDrafts.putItem({ ...draft, wasSent: draft.wasSent && !fees });
    if (!fees) throw error;
    void cache.refreshData(getClassListResource(services, draft.tournament.id));
    return { kind: 'feesChanged', fees };
  }

  // A draft that remains is harmless: the next read of the entries replaces it.
  if (await cacheEntry(services, entry, today)) {
    await entryDrafts
      .removeItem(draft.id)
      .catch((error: unknown) => logWarning(`Could not remove the draft ${draft.id}.`, error));
  }
  return { kind: 'answered', entry };
}

/** Rejects with the code `failed-precondition` once the server's deadline has passed. */
export async function withdrawEntry(
  scope: AccountScope,
  entry: TournamentEntry,
  today: IsoDate,
): Promise<void> {
  const input = { entryId: entry.id };
  const result = await scope.backend.callFunction(
    'withdrawEntry',
    input,
    withdrawEntryResultSchema,
  );
  await cacheEntry(scope, { ...entry, status: result.status }, today);
}
