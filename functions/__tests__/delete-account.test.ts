import { runCallable } from './in-process';

import { adminAuth, adminFirestore } from '@/dev/emulator-admin';
import {
  createTestAccount,
  createTestMember,
  insertRecord,
  type TestAccount,
} from '@/dev/testing/fixtures';
import { MINUTE_MS } from '@/domain/dates';
import type { Member } from '@/domain/member';
import { claimMembership } from '@/functions/src/claim-membership';
import { deleteAccount } from '@/functions/src/delete-account';

const USER_NOT_FOUND = { code: 'auth/user-not-found' };

let account: TestAccount;
let member: Member;
/** A ride of `member` and its track. */
let ridePaths: string[];

beforeEach(async () => {
  ({ account, member } = await createTestMember());
  ridePaths = await insertRide(member.id);
});

async function insertRide(memberId: string): Promise<string[]> {
  const ride = await insertRecord('rides', { memberId });
  const track = await insertRecord(`rides/${ride.id}/track`, { points: '' });
  return [`rides/${ride.id}`, `rides/${ride.id}/track/${track.id}`];
}

async function countExistingRecords(paths: string[]): Promise<number> {
  const snapshots = await adminFirestore.getAll(...paths.map((path) => adminFirestore.doc(path)));
  return snapshots.filter(({ exists }) => exists).length;
}

it('deletes the login', async () => {
  await runCallable(deleteAccount, account, null);

  await expect(adminAuth.getUser(account.uid)).rejects.toMatchObject(USER_NOT_FOUND);
});

it('deletes the link, the rides and their tracks', async () => {
  await runCallable(deleteAccount, account, null);

  expect(await countExistingRecords([`accounts/${account.uid}`, ...ridePaths])).toBe(0);
});

it('deletes more rides than fit into one transaction', async () => {
  const paths = await Promise.all(Array.from({ length: 100 }, () => insertRide(member.id)));

  await runCallable(deleteAccount, account, null);

  expect(await countExistingRecords([...ridePaths, ...paths.flat()])).toBe(0);
});

it('keeps the rides of other members', async () => {
  const otherPaths = await insertRide((await createTestMember()).member.id);

  await runCallable(deleteAccount, account, null);

  expect(await countExistingRecords(otherPaths)).toBe(2);
});

it('leaves the membership to be claimed again', async () => {
  await runCallable(deleteAccount, account, null);

  const result = await runCallable(claimMembership, await createTestAccount(), member);

  expect(result).toEqual({ memberId: member.id });
});

it('keeps the rides and the link of a member that another account has claimed', async () => {
  const memberRef = adminFirestore.doc(`members/${member.id}`);
  await memberRef.update({ authUid: 'new-account' });

  await runCallable(deleteAccount, account, null);

  expect(await countExistingRecords(ridePaths)).toBe(2);
  expect((await memberRef.get()).get('authUid')).toBe('new-account');
});

it('deletes the login of an unclaimed account', async () => {
  const unclaimed = await createTestAccount();

  await runCallable(deleteAccount, unclaimed, null);

  await expect(adminAuth.getUser(unclaimed.uid)).rejects.toMatchObject(USER_NOT_FOUND);
});

it('deletes the claim counter of the account, and not that of the member number', async () => {
  const unclaimed = await createTestAccount();
  const failedClaim = runCallable(claimMembership, unclaimed, member);
  await expect(failedClaim).rejects.toMatchObject({ code: 'not-found' });

  await runCallable(deleteAccount, unclaimed, null);

  expect(await countExistingRecords([`claimCounters/account-${unclaimed.uid}`])).toBe(0);
  expect(await countExistingRecords([`claimCounters/memberNo-${member.memberNo}`])).toBe(1);
});

it('succeeds again after a lost response', async () => {
  await runCallable(deleteAccount, account, null);

  expect(await runCallable(deleteAccount, account, null)).toEqual({});
});

it('refuses a sign-in that is 6 minutes old', async () => {
  const caller = { uid: account.uid, signedInAtMs: Date.now() - 6 * MINUTE_MS };

  await expect(runCallable(deleteAccount, caller, null)).rejects.toMatchObject({
    code: 'failed-precondition',
  });
  expect(await countExistingRecords(ridePaths)).toBe(2);
});
