import { expect } from '@playwright/test';

import { createTestAccount, createUnclaimedMember } from '@/dev/testing/fixtures';
import { attemptClaim, enterMemberNo, submitBirthDate } from '@/e2e/support/claim';
import { screenTest } from '@/e2e/support/screen-test';

screenTest('sign-in', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await page.goto('/');
  await expect(app.getText(t('account.tagline'))).toBeVisible();
  await captureScreen('account-sign-in');

  await app.submitSignIn({ email: 'lena.hartmann@example.org', password: 'not the password' });
  await expect(app.getText(t('account.errors.wrongCredentials'))).toBeVisible();
  await captureScreen('account-sign-in-error');

  await app.getButton(t('account.forgotPassword')).click();
  await expect(app.getText(t('account.reset.message'))).toBeVisible();
  await captureScreen('account-forgot-password');

  await app.getButton(t('account.reset.submit')).click();
  await expect(app.getText(t('account.reset.sentTitle'))).toBeVisible();
  await captureScreen('account-reset-sent');

  await app.getButton(t('account.reset.backToSignIn')).click();
  await app.getButton(t('account.createAccount')).click();
  await expect(app.getText(t('account.create.title'))).toBeVisible();
  await app.getButton(t('account.createAccount')).click();
  await expect(app.getText(t('validation.emailRequired'))).toBeVisible();
  await captureScreen('account-create-invalid');

  await page.goto('/no/such/route');
  await expect(app.getText(t('common.notFound.title'))).toBeVisible();
  await captureScreen('account-not-found');
});

screenTest('claim', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { memberNo } = await createUnclaimedMember();
  await app.signIn(await createTestAccount());
  await app.getField(t('account.claim.memberNo')).fill('104 382');
  await captureScreen('account-claim-number');

  await enterMemberNo(app, memberNo);
  await submitBirthDate(app, '1990-02-31');
  await expect(app.getText(t('validation.dateInvalid'))).toBeVisible();
  await captureScreen('account-claim-invalid-date');

  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
    await attemptClaim(app, '1970-01-01');
  }
  await expect(page.getByRole('alert')).toContainText(/\d\d:\d\d/);
  await captureScreen('account-claim-locked');

  await app.controls.getByRole('button', { name: 'Expire the token' }).click();
  await app.getButton(t('account.signInAgain.banner')).click();
  await expect(app.getText(t('account.signInAgain.title'))).toBeVisible();
  await captureScreen('account-sign-in-again');
});
