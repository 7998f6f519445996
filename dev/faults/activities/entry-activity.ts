import { adminFirestore } from '@/dev/emulator-admin';
import type { AppProcess } from '@/dev/faults/app-process';
import { buildEntryDraft } from '@/dev/faults/entry-drafts';
import type { TestTournament } from '@/dev/testing/fixtures';
import type { Horse } from '@/domain/animals';
import { getLocalDate } from '@/domain/dates';
import type { EntryStatus } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { getRecentEntriesResource } from '@/services/entries/entry-resources';
import { submitEntryDraft } from '@/services/entries/entry-submission';

import { ExpectedState, type Action, type Activity } from './activity';

/** Drafts and submits entries for one horse in one class, so all but the first are rejected. */
export class EntryActivity implements Activity {
  /** The sorted ids that the app shows, as a draft or as an entry. */
  private readonly expectedIds = new ExpectedState<string[]>([]);
  private readonly receiptStatuses: Record<string, EntryStatus> = {};
  private readonly today = getLocalDate(Date.now());

  constructor(
    private readonly testTournament: TestTournament,
    private readonly horse: Horse,
  ) {}

  prepare({ member }: AppProcess): Promise<unknown> {
    return member.cache.getFreshData(getRecentEntriesResource(member, this.today));
  }

  async listActions(app: AppProcess): Promise<Action[]> {
    const { entryDrafts } = app.member;
    const { tournament, trail } = this.testTournament;
    const draft = {
      ...buildEntryDraft(tournament, this.horse, [trail]),
      // Ascending ids keep the order of the drafts the same in a replay.
      id: `${this.horse.id}-${app.phone.nowMs}`,
    };
    const addEntry = (change: () => Promise<void>): Promise<void> =>
      this.expectedIds.applyChange([...this.expectedIds.confirmed, draft.id], change);
    const storedDrafts = (await entryDrafts.getState()).items;
    return [
      { name: 'save a draft', perform: () => addEntry(() => entryDrafts.putItem(draft)) },
      { name: 'submit an entry', perform: () => addEntry(() => this.submitDraft(app, draft)) },
      ...storedDrafts.map((stored) => ({
        name: 'submit a draft',
        perform: () => this.submitDraft(app, stored),
      })),
    ];
  }

  async verifyPhone({ member }: AppProcess): Promise<void> {
    const recent = await member.cache.getCachedData(getRecentEntriesResource(member, this.today));
    const entries = recent?.entries ?? [];
    const statuses = Object.fromEntries(entries.map(({ id, status }) => [id, status]));
    const drafts = (await member.entryDrafts.getState()).items.filter(({ id }) => !statuses[id]);
    expect(statuses).toMatchObject(this.receiptStatuses);
    this.expectedIds.verifyState([...entries, ...drafts].map(({ id }) => id).sort());
  }

  async finish(app: AppProcess): Promise<void> {
    const { items: drafts } = await app.member.entryDrafts.getState();
    for (const draft of drafts) await this.submitDraft(app, draft);
  }

  async verifyServer({ member }: AppProcess): Promise<void> {
    const { docs } = await adminFirestore
      .collection('entries')
      .where('memberId', '==', member.account.memberId)
      .get();
    const statuses = Object.fromEntries(docs.map((entry) => [entry.id, entry.get('status')]));
    const confirmedCount = Object.values(statuses).filter(
      (status) => status === 'confirmed',
    ).length;
    expect(Object.keys(statuses)).toEqual(this.expectedIds.confirmed);
    expect(statuses).toMatchObject(this.receiptStatuses);
    expect(confirmedCount).toBe(Math.min(1, docs.length));
    expect((await member.entryDrafts.getState()).items).toEqual([]);
  }

  private async submitDraft({ member }: AppProcess, draft: EntryDraft): Promise<void> {
    const outcome = await submitEntryDraft(member, draft, this.today);
    if (outcome.kind === 'answered') this.receiptStatuses[draft.id] = outcome.entry.status;
  }
}
