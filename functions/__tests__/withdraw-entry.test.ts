import { runCallable } from './in-process';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTestMember, createTestTournament } from '@/dev/testing/fixtures';
import type { WithdrawEntryResult } from '@/domain/entry';
import { submitEntry } from '@/functions/src/submit-entry';
import { withdrawEntry } from '@/functions/src/withdraw-entry';

import {
  buildEntryInput,
  createTestEntrant,
  expireDeadline,
  listEntryStatuses,
  type TestEntrant,
} from './entry-fixtures';

let entrant: TestEntrant;
let tournamentId: string;
let entryId: string;

beforeEach(async () => {
  const { tournament, trail } = await createTestTournament();
  tournamentId = tournament.id;
  entrant = await createTestEntrant();
  const input = buildEntryInput(tournamentId, entrant.horse, [trail]);
  entryId = input.entryId;
  await runCallable(submitEntry, entrant.account, input);
});

function withdrawOwnEntry(): Promise<WithdrawEntryResult> {
  return runCallable(withdrawEntry, entrant.account, { entryId });
}

it('withdraws an entry before the deadline', async () => {
  expect(await withdrawOwnEntry()).toEqual({ status: 'withdrawn' });
  expect(await listEntryStatuses(tournamentId)).toEqual(['withdrawn']);
});

it('withdraws the entry of a lapsed member', async () => {
  await adminFirestore.doc(`members/${entrant.member.id}`).update({ status: 'lapsed' });

  expect(await withdrawOwnEntry()).toEqual({ status: 'withdrawn' });
});

it('refuses after the deadline', async () => {
  await expireDeadline(tournamentId);

  await expect(withdrawOwnEntry()).rejects.toMatchObject({ code: 'failed-precondition' });
  expect(await listEntryStatuses(tournamentId)).toEqual(['confirmed']);
});

it('reports the earlier success to a retry after the deadline', async () => {
  await withdrawOwnEntry();
  await expireDeadline(tournamentId);

  expect(await withdrawOwnEntry()).toEqual({ status: 'withdrawn' });
});

it('leaves a rejected entry rejected', async () => {
  await adminFirestore.doc(`entries/${entryId}`).update({ status: 'rejected' });

  expect(await withdrawOwnEntry()).toEqual({ status: 'rejected' });
});

it('reports a missing entry', async () => {
  await adminFirestore.doc(`entries/${entryId}`).delete();

  await expect(withdrawOwnEntry()).rejects.toMatchObject({ code: 'not-found' });
});

it('reports the entry of another member as missing', async () => {
  const { account } = await createTestMember();

  await expect(runCallable(withdrawEntry, account, { entryId })).rejects.toMatchObject({
    code: 'not-found',
  });
});

it('refuses an account that the office has unlinked', async () => {
  await adminFirestore.doc(`members/${entrant.member.id}`).update({ authUid: null });

  await expect(withdrawOwnEntry()).rejects.toMatchObject({ code: 'permission-denied' });
});
