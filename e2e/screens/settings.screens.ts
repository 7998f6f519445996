import { expect } from '@playwright/test';

import { createTestAccount, createTestMember } from '@/dev/testing/fixtures';
import { screenTest } from '@/e2e/support/screen-test';

screenTest('settings', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const permission = app.controls.getByLabel('Notification permission');
  const rideSwitch = page.getByRole('switch', { name: t('reminders.kinds.ride.title') });
  await app.signIn((await createTestMember()).account);
  await page.goto('/settings');
  await expect(rideSwitch).toBeChecked();
  await captureScreen('settings');

  await page.getByRole('button', { name: t('settings.language.title') }).click();
  await expect(app.getText('Deutsch')).toBeInViewport({ ratio: 1 });
  await captureScreen('settings-language');
  await app.getButton(t('common.close')).click();

  await permission.selectOption('denied');
  await rideSwitch.click();
  await app.getButton(t('reminders.permission.denied')).scrollIntoViewIfNeeded();
  await captureScreen('settings-reminders-denied');

  await permission.selectOption('undetermined');
  await expect(app.getText(t('reminders.permission.undetermined'))).toBeVisible();
  await rideSwitch.click();
  await expect(app.getButton(t('reminders.permission.notNow'))).toBeInViewport({ ratio: 1 });
  await captureScreen('settings-reminders-offer');
  await app.getButton(t('reminders.permission.notNow')).click();

  await app.getText(/^Version /).scrollIntoViewIfNeeded();
  await captureScreen('settings-about');
});

screenTest('change the password and the e-mail', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { account } = await createTestMember();
  await app.signIn(account);
  await page.goto('/change-email');
  await app.getField(t('account.changeEmail.newEmail')).fill(`clara.brandt.${account.email}`);
  await app.getField(t('account.currentPassword')).fill(account.password);
  await captureScreen('settings-email');

  await app.getButton(t('account.changeEmail.submit')).click();
  await expect(app.getText(t('account.changeEmail.sentTitle'))).toBeVisible();
  await captureScreen('settings-email-sent');

  await page.goto('/change-password');
  await app.getField(t('account.currentPassword')).fill('not the password');
  await app.getField(t('account.changePassword.newPassword')).fill('a new long password');
  await app.getButton(t('account.changePassword.action')).click();
  await expect(app.getText(t('validation.passwordWrong'))).toBeVisible();
  await captureScreen('settings-password-wrong');

  await app.getField(t('account.currentPassword')).fill(account.password);
  await app.getButton(t('account.changePassword.action')).click();
  await expect(app.getText(t('account.changePassword.doneTitle'))).toBeVisible();
  await captureScreen('settings-password-changed');
});

screenTest('delete the account', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { account } = await createTestMember();
  await app.signIn(account);
  await page.goto('/delete-account');
  await expect(app.getText(t('account.delete.kept'))).toBeVisible();
  await captureScreen('settings-delete');

  await page.route(/deleteAccount/, (route) => route.abort());
  await app.getButton(t('account.delete.action')).click();
  await app.getField(t('account.password')).fill(account.password);
  await app.getButton(t('account.delete.confirm')).click();
  await expect(app.getText(t('common.errors.network'))).toBeVisible();
  await captureScreen('settings-delete-failed');
});

screenTest('delete an unclaimed account', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const account = await createTestAccount();
  await app.signIn(account);
  await expect(app.getButton(t('account.delete.unlinked.action'))).toBeVisible();
  await captureScreen('settings-delete-link');

  await page.route(/deleteAccount/, (route) => route.abort(), { times: 1 });
  await app.getButton(t('account.delete.unlinked.action')).click();
  await app.getButton(t('account.delete.action')).click();
  await app.getField(t('account.password')).fill(account.password);
  await app.getButton(t('account.delete.confirm')).click();
  await expect(app.getText(t('common.errors.network'))).toBeVisible();
  await app.getButton(t('common.cancel')).click();
  await captureScreen('settings-delete-interrupted');
});
