import { claimInputSchema, normalizeMemberNo } from '@/domain/claim';
import {
  ACCOUNT_LOCK_POLICY,
  addClaimFailure,
  getClaimLockEnd,
  MEMBER_NO_LOCK_POLICY,
  type ClaimLockPolicy,
} from '@/domain/claim-lock';
import { MINUTE_MS } from '@/domain/dates';

describe('normalizeMemberNo', () => {
  it.each([
    ['104 382', '104382'],
    ['\u00a0104382\n', '104382'],
    ['j20931', 'J20931'],
  ])('turns %j into %j', (typed, expected) => {
    expect(normalizeMemberNo(typed)).toBe(expected);
  });
});

describe('claimInputSchema', () => {
  it('refuses a member number of only spaces', () => {
    const result = claimInputSchema.safeParse({ memberNo: '  ', birthDate: '1990-04-12' });

    expect(result.error?.issues).toMatchObject([{ path: ['memberNo'] }]);
  });

  it('refuses 31 February', () => {
    const result = claimInputSchema.safeParse({ memberNo: '104382', birthDate: '1990-02-31' });

    expect(result.error?.issues).toMatchObject([{ path: ['birthDate'] }]);
  });
});

function getLockEndMinute(
  policy: ClaimLockPolicy,
  failureMinutes: number[],
  nowMinute: number,
): number | null {
  const failureTimesMs = failureMinutes.reduce<number[]>(
    (timesMs, minute) => addClaimFailure(timesMs, policy, minute * MINUTE_MS),
    [],
  );
  const lockEndMs = getClaimLockEnd(failureTimesMs, policy, nowMinute * MINUTE_MS);
  return lockEndMs === null ? null : lockEndMs / MINUTE_MS;
}

describe('the account lock', () => {
  it('does not apply after four failures', () => {
    expect(getLockEndMinute(ACCOUNT_LOCK_POLICY, [0, 1, 2, 3], 4)).toBeNull();
  });

  it('lasts an hour from the fifth failure, also when the first four are older', () => {
    expect(getLockEndMinute(ACCOUNT_LOCK_POLICY, [0, 1, 2, 3, 59], 118)).toBe(119);
  });

  it('ends exactly an hour after the fifth failure', () => {
    expect(getLockEndMinute(ACCOUNT_LOCK_POLICY, [0, 1, 2, 3, 4], 64)).toBeNull();
  });

  it('ignores a failure that is an hour older than the fifth', () => {
    expect(getLockEndMinute(ACCOUNT_LOCK_POLICY, [0, 57, 58, 59, 60], 60)).toBeNull();
  });

  it('counts failures in a sliding window', () => {
    expect(getLockEndMinute(ACCOUNT_LOCK_POLICY, [0, 58, 59, 61, 62, 63], 63)).toBe(123);
  });

  it('counts from zero after a lock has ended', () => {
    expect(getLockEndMinute(ACCOUNT_LOCK_POLICY, [0, 1, 2, 3, 4, 64], 64)).toBeNull();
  });
});

describe('the member number lock', () => {
  it('does not apply after 19 failures', () => {
    expect(getLockEndMinute(MEMBER_NO_LOCK_POLICY, Array(19).fill(0), 1)).toBeNull();
  });

  it('lasts 24 hours from the twentieth failure', () => {
    expect(getLockEndMinute(MEMBER_NO_LOCK_POLICY, [...Array(19).fill(0), 600], 601)).toBe(2040);
  });
});
