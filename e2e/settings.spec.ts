import { expect } from '@playwright/test';

import { createTestMember, createTestTournament } from '@/dev/testing/fixtures';

import { attemptClaim, enterMemberNo } from './support/claim';
import { test } from './support/test';

test('the theme and the language survive a restart', async ({ app, page }) => {
  await app.signIn((await createTestMember()).account);
  await app.getButton('Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.getButton(/^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(app.getText('Einstellungen')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'light' });

  await page.reload();

  await expect(app.getText('Einstellungen')).toHaveCSS('color', 'rgb(244, 242, 250)');
});

test('a member deletes the account and claims the membership again', async ({ app }) => {
  const { account, member } = await createTestMember();
  await app.signIn(account);
  await app.getButton('Settings').click();
  await app.getButton('Delete account').click();
  await expect(app.getText('Stays with the association')).toBeVisible();
  await app.getButton('Delete account').click();
  await app.getField('Password').fill(account.password);
  await app.getButton('Delete for good').click();

  await app.getButton('Create account').click();
  await app.getField('E-mail').fill(account.email);
  await app.getField('Password').fill('another long password');
  await app.getButton('Create account').click();
  await enterMemberNo(app, member.memberNo);
  await attemptClaim(app, member.birthDate);

  await expect(app.getText('Clara Brandt')).toBeVisible();
});

test('following a tournament offers a reminder, whose tap opens it', async ({ app, page }) => {
  const { tournament } = await createTestTournament();
  await app.signIn((await createTestMember()).account);
  await app.controls.getByLabel('Notification permission').selectOption('undetermined');
  await page.goto(`/tournament/${tournament.id}`);
  await app.getButton('Follow this tournament').click();
  await app.getButton('Allow reminders').click();
  await app.getButton('Back').click();

  await app.controls.getByRole('button', { name: /Entries close in 3 days/ }).click();

  await expect(page).toHaveURL(`/tournament/${tournament.id}`);
  await expect(app.getText(tournament.name)).toBeVisible();
});
