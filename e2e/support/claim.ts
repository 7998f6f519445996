import type { IsoDate } from '@/domain/dates';

import type { AppDriver } from './app-driver';

export async function enterMemberNo(app: AppDriver, memberNo: string): Promise<void> {
  await app.getField(app.t('account.claim.memberNo')).fill(memberNo);
  await app.getButton(app.t('common.continue')).click();
}

export async function submitBirthDate(app: AppDriver, birthDate: IsoDate): Promise<void> {
  const [year = '', month = '', day = ''] = birthDate.split('-');
  await app.getField(app.t('account.claim.day')).fill(day);
  await app.getField(app.t('account.claim.month')).fill(month);
  await app.getField(app.t('account.claim.year')).fill(year);
  await app.getButton(app.t('account.claim.submit')).click();
}

/** Submits `birthDate` and waits until the server has answered. */
export async function attemptClaim(app: AppDriver, birthDate: IsoDate): Promise<void> {
  const response = app.page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/claimMembership') && candidate.request().method() === 'POST',
    { timeout: 60_000 },
  );
  await submitBirthDate(app, birthDate);
  await response;
}
