import {
  buildTrailDraft,
  createEntryScenario,
  insertTrailEntry,
  updateTrailClass,
  type EntryScenario,
} from '@/dev/testing/entry-scenario';
import { SyncHarness } from '@/dev/testing/sync-harness';
import { getLocalDate } from '@/domain/dates';
import type { EntryDraft } from '@/domain/entry-draft';
import { expireDeadline, listEntryStatuses } from '@/functions/__tests__/entry-fixtures';
import { getRecentEntriesResource } from '@/services/entries/entry-resources';
import { submitEntryDraft, withdrawEntry } from '@/services/entries/entry-submission';
import type { MemberServices } from '@/services/member-services';
import { RemoteError } from '@/services/remote-error';
import { StorageWriteError } from '@/services/scoped-storage';
import { prefetchTournamentData } from '@/services/tournaments/prefetch';

const today = getLocalDate(Date.now());
let scenario: EntryScenario;
let harness: SyncHarness;
let services: MemberServices;
let draft: EntryDraft;

beforeEach(async () => {
  scenario = await createEntryScenario();
  harness = await SyncHarness.open(scenario);
  services = harness.services;
  draft = buildTrailDraft(scenario);
});

afterEach(() => harness.close());

/** Lets the next callable commit on the server, and then fails it as a timeout does. */
function dropNextResponse({ backend }: MemberServices): void {
  const callFunction = backend.callFunction.bind(backend);
  jest.spyOn(backend, 'callFunction').mockImplementationOnce(async (...call) => {
    await callFunction(...call);
    throw new RemoteError('deadline-exceeded', 'The response was dropped.');
  });
}

async function listDraftsAfterRestart(): Promise<EntryDraft[]> {
  harness.restart();
  return (await harness.services.entryDrafts.getState()).items;
}

async function listCachedStatusesAfterRestart(): Promise<string[] | undefined> {
  harness.restart();
  const restarted = harness.services;
  const recent = await restarted.cache.getCachedData(getRecentEntriesResource(restarted, today));
  return recent?.entries.map(({ status }) => status);
}

describe('submitEntryDraft', () => {
  it('replaces the draft with the confirmed entry', async () => {
    await services.cache.getFreshData(getRecentEntriesResource(services, today));

    await submitEntryDraft(services, draft, today);

    expect(await listCachedStatusesAfterRestart()).toEqual(['confirmed']);
    expect(await listDraftsAfterRestart()).toEqual([]);
  });

  it('returns a rejection with its reason and class', async () => {
    await updateTrailClass(scenario, { maxStarters: 0 });

    expect(await submitEntryDraft(services, draft, today)).toMatchObject({
      entry: { status: 'rejected', reason: 'classFull', reasonClassId: scenario.trail.id },
    });
  });

  it('keeps the draft when the app is killed during the call', async () => {
    await new Promise<void>((resolve) => {
      jest.spyOn(services.backend, 'callFunction').mockImplementation(() => {
        resolve();
        return new Promise(() => undefined);
      });
      void submitEntryDraft(services, draft, today);
    });

    expect(await listDraftsAfterRestart()).toEqual([{ ...draft, wasSent: true }]);
  });

  it('makes no call if the draft cannot be stored', async () => {
    harness.storage.isFull = true;

    await expect(submitEntryDraft(services, draft, today)).rejects.toThrow(StorageWriteError);
    expect(await listEntryStatuses(scenario.tournament.id)).toEqual([]);
  });

  it('confirms one entry when the response is lost and the retry comes after the deadline', async () => {
    dropNextResponse(services);
    expect(await submitEntryDraft(services, draft, today)).toEqual({ kind: 'unanswered' });
    await expireDeadline(scenario.tournament.id);

    const outcome = await submitEntryDraft(services, draft, today);

    expect(outcome).toMatchObject({ kind: 'answered', entry: { status: 'confirmed' } });
    expect(await listEntryStatuses(scenario.tournament.id)).toEqual(['confirmed']);
  });

  it('creates one entry when it is called twice at once', async () => {
    await Promise.all([
      submitEntryDraft(services, draft, today),
      submitEntryDraft(services, draft, today),
    ]);

    expect(await listEntryStatuses(scenario.tournament.id)).toEqual(['confirmed']);
  });

  it('repeats an aborted call', async () => {
    jest
      .spyOn(services.backend, 'callFunction')
      .mockRejectedValueOnce(new RemoteError('aborted', 'No lease.'));

    expect(await submitEntryDraft(services, draft, today)).toMatchObject({ kind: 'answered' });
  });

  it('stops after three aborted calls', async () => {
    const callFunction = jest
      .spyOn(services.backend, 'callFunction')
      .mockRejectedValue(new RemoteError('aborted', 'No lease.'));

    expect(await submitEntryDraft(services, draft, today)).toEqual({ kind: 'unanswered' });
    expect(callFunction).toHaveBeenCalledTimes(3);
  });

  it('returns changed fees, and keeps the draft at the agreed ones', async () => {
    await updateTrailClass(scenario, { feeCents: 2800 });

    const outcome = await submitEntryDraft(services, draft, today);

    expect(outcome).toMatchObject({ kind: 'feesChanged', fees: { totalCents: 2800 } });
    expect(await listDraftsAfterRestart()).toEqual([draft]);
  });

  it('rejects for an unknown tournament, and keeps the draft as unsent', async () => {
    const orphan = { ...draft, tournament: { ...draft.tournament, id: 'deleted-tournament' } };

    await expect(submitEntryDraft(services, orphan, today)).rejects.toMatchObject({
      code: 'not-found',
    });
    expect(await listDraftsAfterRestart()).toEqual([orphan]);
  });
});

describe('a draft at the next sync', () => {
  it('is replaced by its entry if the server holds its id', async () => {
    dropNextResponse(services);
    await submitEntryDraft(services, draft, today);

    await prefetchTournamentData(services, Date.now());

    expect(await listDraftsAfterRestart()).toEqual([]);
    expect(await listCachedStatusesAfterRestart()).toEqual(['confirmed']);
  });

  it('is never submitted automatically', async () => {
    await services.entryDrafts.putItem(draft);

    await prefetchTournamentData(services, Date.now());

    expect(await listDraftsAfterRestart()).toEqual([draft]);
    expect(await listEntryStatuses(scenario.tournament.id)).toEqual([]);
  });
});

describe('withdrawEntry', () => {
  it('stores the new status in the cache', async () => {
    await insertTrailEntry(scenario);
    const { entries } = await services.cache.getFreshData(
      getRecentEntriesResource(services, today),
    );

    await Promise.all(entries.map((entry) => withdrawEntry(services, entry, today)));

    expect(await listCachedStatusesAfterRestart()).toEqual(['withdrawn']);
  });
});
