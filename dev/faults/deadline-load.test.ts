import pLimit from 'p-limit';

import { adminFirestore } from '@/dev/emulator-admin';
import { runWithoutTriggers } from '@/dev/seed/triggers';
import { createTestOwner } from '@/dev/testing/animal-fixtures';
import { createTestClass, createTestTournament } from '@/dev/testing/fixtures';
import { createInMemoryStorage } from '@/dev/testing/in-memory-storage';
import { getLocalDate, MINUTE_MS } from '@/domain/dates';
import { entrySchema, type Entry } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entry-draft';
import { countStarters } from '@/domain/entry-rules';
import type { Tournament, TournamentClass } from '@/domain/tournament';
import { expireDeadline } from '@/functions/__tests__/entry-fixtures';
import { submitEntryDraft } from '@/services/entries/entry-submission';
import { createMemberServices, type MemberServices } from '@/services/member-services';
import { QueryCache } from '@/services/query-cache';
import { ScopedStorage } from '@/services/scoped-storage';

import { buildEntryDraft } from './entry-drafts';
import { InProcessEntryBackend } from './in-process-entry-backend';

const MEMBER_COUNT = 200;
const CONCURRENT_MEMBER_COUNT = 25;
/** The deadline passes when it is this member's turn, while 24 other calls are in flight. */
const FIRST_LATE_INDEX = 180;
/** Every member with such an index taps Submit twice. */
const DOUBLE_TAP_INTERVAL = 10;
/** How often a member submits a draft that stays unanswered. */
const MAX_SUBMISSION_COUNT = 5;

interface Entrant {
  services: MemberServices;
  draft: EntryDraft;
}

let trail: TournamentClass;
let reining: TournamentClass;
let entrants: Entrant[];
/** What each member's receipt shows, in the order of `entrants`. */
let receipts: (Entry | null)[];
let storedEntries: Entry[];

async function createEntrant(tournament: Tournament, classes: TournamentClass[]): Promise<Entrant> {
  const { account, member, horse } = await createTestOwner();
  const storage = new ScopedStorage(createInMemoryStorage());
  const scope = {
    account: { uid: account.uid, memberId: member.id },
    storage,
    backend: new InProcessEntryBackend(account.uid),
    cache: new QueryCache(storage.createScope('cache')),
    refreshLink: jest.fn(),
  };
  const services = createMemberServices(scope, { getNow: Date.now });
  return { services, draft: buildEntryDraft(tournament, horse, classes) };
}

async function submitUntilAnswered({ services, draft }: Entrant): Promise<Entry | null> {
  for (let submissionCount = 0; submissionCount < MAX_SUBMISSION_COUNT; submissionCount += 1) {
    const outcome = await submitEntryDraft(services, draft, getLocalDate(Date.now()));
    if (outcome.kind === 'answered') return entrySchema.parse(outcome.entry);
  }
  return null;
}

async function enterTournament(entrant: Entrant, index: number): Promise<Entry | null> {
  if (index === FIRST_LATE_INDEX) await expireDeadline(entrant.draft.tournament.id);
  const [receipt] = await Promise.all([
    submitUntilAnswered(entrant),
    index % DOUBLE_TAP_INTERVAL === 0 && submitUntilAnswered(entrant),
  ]);
  return receipt;
}

beforeAll(async () => {
  const { tournament } = await createTestTournament();
  trail = await createTestClass(tournament.id, { maxStarters: 60 });
  reining = await createTestClass(tournament.id, { name: 'Reining', maxStarters: 10 });
  const limit = pLimit(CONCURRENT_MEMBER_COUNT);
  entrants = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, (_, index) =>
      limit(() => createEntrant(tournament, index % 3 === 0 ? [trail, reining] : [trail])),
    ),
  );

  await runWithoutTriggers(async () => {
    receipts = await Promise.all(
      entrants.map((entrant, index) => limit(() => enterTournament(entrant, index))),
    );
  });

  const entries = adminFirestore.collection('entries').where('tournamentId', '==', tournament.id);
  const { docs } = await entries.get();
  storedEntries = docs.map((entry) => entrySchema.parse({ ...entry.data(), id: entry.id }));
}, 5 * MINUTE_MS);

it('fills each class exactly to its capacity', () => {
  const confirmedEntries = storedEntries.filter(({ status }) => status === 'confirmed');

  expect(countStarters(confirmedEntries)).toEqual({ [trail.id]: 60, [reining.id]: 10 });
});

it('stores one entry for each member', () => {
  const memberIds = entrants.map(({ services }) => services.account.memberId);

  expect(storedEntries.map(({ memberId }) => memberId).sort()).toEqual(memberIds.sort());
});

it('confirms each entry, or rejects it for a full class or the deadline', () => {
  const results = new Set(storedEntries.map(({ status, reason }) => `${status} ${reason}`));

  expect([...results].sort()).toEqual([
    'confirmed null',
    'rejected classFull',
    'rejected deadlinePassed',
  ]);
});

it('shows each member the entry that the server holds', () => {
  const entriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));

  expect(receipts).toEqual(entrants.map(({ draft }) => entriesById.get(draft.id)));
});

it('leaves no draft behind', () => {
  const drafts = entrants.flatMap(({ services }) => services.entryDrafts.store.getState().items);

  expect(drafts).toEqual([]);
});
