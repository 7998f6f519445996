import { runCallable, type TestCaller } from './in-process';

import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { adminAuth, adminFirestore } from '@/dev/emulator-admin';
import {
  createTestAccount,
  createTestMember,
  createUnclaimedMember,
  type TestAccount,
} from '@/dev/testing/fixtures';
import type { ClaimResult } from '@/domain/claim';
import { DAY_MS, HOUR_MS } from '@/domain/dates';
import type { Member } from '@/domain/member';
import { claimMembership } from '@/functions/src/claim-membership';

const WRONG_BIRTH_DATE = '1970-01-01';
const NOT_FOUND = {
  code: 'not-found',
  message: 'No unclaimed member matches memberNo and birthDate.',
};

let account: TestAccount;
let member: Member;

beforeEach(async () => {
  [account, member] = await Promise.all([createTestAccount(), createUnclaimedMember()]);
});

function submitClaim(caller: TestCaller | null, overrides: object = {}): Promise<ClaimResult> {
  const { memberNo, birthDate } = member;
  return runCallable(claimMembership, caller, { memberNo, birthDate, ...overrides });
}

async function failClaims(caller: TestCaller, count: number, memberNo?: string): Promise<void> {
  const overrides = { memberNo: memberNo ?? member.memberNo, birthDate: WRONG_BIRTH_DATE };
  for (let index = 0; index < count; index += 1) {
    await expect(submitClaim(caller, overrides)).rejects.toMatchObject(NOT_FOUND);
  }
}

async function lockMemberNo(memberNo: string): Promise<void> {
  for (let index = 0; index < 4; index += 1) {
    await failClaims(await createTestAccount(), 5, memberNo);
  }
}

async function readField(path: string, field: string): Promise<unknown> {
  return (await adminFirestore.doc(path).get()).get(field);
}

async function readFailureTimesMs(counterId: string): Promise<number[]> {
  const counter = await adminFirestore.doc(`claimCounters/${counterId}`).get();
  const failedAt: Timestamp[] = counter.get('failedAt') ?? [];
  return failedAt.map((timestamp) => timestamp.toMillis());
}

describe('a matching claim', () => {
  it('links the account and the member to each other', async () => {
    await submitClaim(account);

    expect(await readField(`members/${member.id}`, 'authUid')).toBe(account.uid);
    expect(await readField(`accounts/${account.uid}`, 'memberId')).toBe(member.id);
  });

  it('ignores spaces and case in the member number', async () => {
    const { id } = await createUnclaimedMember({ memberNo: `J${member.memberNo}` });

    const result = await submitClaim(account, { memberNo: `j ${member.memberNo} ` });

    expect(result).toEqual({ memberId: id });
  });

  it('succeeds again after a lost response', async () => {
    await submitClaim(account);

    expect(await submitClaim(account)).toEqual({ memberId: member.id });
  });

  it('replaces a link that the office has cleared', async () => {
    const earlier = await createTestMember();
    await adminFirestore.doc(`members/${earlier.member.id}`).update({ authUid: null });

    await submitClaim(earlier.account);

    expect(await readField(`accounts/${earlier.account.uid}`, 'memberId')).toBe(member.id);
  });

  it('is refused to an account that has another member', async () => {
    const linked = await createTestMember();

    await expect(submitClaim(linked.account)).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  it('is refused when signed out', async () => {
    await expect(submitClaim(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('is refused to the token of a deleted login', async () => {
    await adminAuth.deleteUser(account.uid);

    await expect(submitClaim(account)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('succeeds for only one of two parallel accounts', async () => {
    const otherAccount = await createTestAccount();

    const results = await Promise.allSettled([submitClaim(account), submitClaim(otherAccount)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe.each<[string, () => Promise<object>]>([
  ['a wrong birth date', async () => ({ birthDate: WRONG_BIRTH_DATE })],
  ['an unknown number', async () => ({ memberNo: randomUUID() })],
  ['a number with a slash', async () => ({ memberNo: `12/${randomUUID()}` })],
  ['a linked member', async () => ({ memberNo: (await createTestMember()).member.memberNo })],
])('a claim of %s', (_name, createOverrides) => {
  it('gets the same answer and counts as a failure', async () => {
    await expect(submitClaim(account, await createOverrides())).rejects.toMatchObject(NOT_FOUND);

    expect(await readFailureTimesMs(`account-${account.uid}`)).toHaveLength(1);
  });
});

it('refuses 31 February without using an attempt', async () => {
  await expect(submitClaim(account, { birthDate: '1990-02-31' })).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { field: 'birthDate' },
  });
  expect(await readFailureTimesMs(`account-${account.uid}`)).toEqual([]);
});

describe('the account lock', () => {
  it('allows a matching fifth attempt', async () => {
    await failClaims(account, 4);

    expect(await submitClaim(account)).toEqual({ memberId: member.id });
  });

  it('refuses a matching sixth attempt until an hour after the fifth', async () => {
    await failClaims(account, 5);
    const fifthFailureMs = Math.max(...(await readFailureTimesMs(`account-${account.uid}`)));

    await expect(submitClaim(account)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { lockedUntil: fifthFailureMs + HOUR_MS },
    });
  });

  it('ends after an hour', async () => {
    const failedAt = Array(5).fill(Timestamp.fromMillis(Date.now() - HOUR_MS));
    await adminFirestore.doc(`claimCounters/account-${account.uid}`).set({ failedAt });

    expect(await submitClaim(account)).toEqual({ memberId: member.id });
  });

  it('evaluates 5 of 20 parallel wrong claims', async () => {
    const codes = await Promise.all(
      Array.from({ length: 20 }, () =>
        submitClaim(account, { birthDate: WRONG_BIRTH_DATE }).catch(({ code }) => code),
      ),
    );

    expect(codes.sort()).toEqual([
      ...Array(5).fill('not-found'),
      ...Array(15).fill('resource-exhausted'),
    ]);
  });
});

describe('the member number lock', () => {
  it('refuses a new account for 24 hours after 20 failures', async () => {
    await lockMemberNo(member.memberNo);
    const lastFailureMs = Math.max(...(await readFailureTimesMs(`memberNo-${member.memberNo}`)));

    await expect(submitClaim(account)).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { lockedUntil: lastFailureMs + DAY_MS },
    });
  });

  it('also applies to a number that does not exist', async () => {
    const memberNo = randomUUID();
    await lockMemberNo(memberNo);

    await expect(submitClaim(account, { memberNo })).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  it('ends when the office deletes the counter', async () => {
    await lockMemberNo(member.memberNo);

    await adminFirestore.doc(`claimCounters/memberNo-${member.memberNo}`).delete();

    expect(await submitClaim(account)).toEqual({ memberId: member.id });
  });
});
