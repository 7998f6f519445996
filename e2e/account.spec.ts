import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTestAccount, createTestMember, createUnclaimedMember } from '@/dev/testing/fixtures';

import { attemptClaim, enterMemberNo } from './support/claim';
import { test } from './support/test';

test('check 1: a new account claims a membership and sees its profile', async ({ app, page }) => {
  const member = await createUnclaimedMember({ firstName: 'Nora', lastName: 'Seidel' });
  await page.goto('/');
  await app.getButton('Create account').click();
  await app.getField('E-mail').fill(`${randomUUID()}@example.org`);
  await app.getField('Password').fill('a long password');
  await app.getButton('Create account').click();

  await enterMemberNo(app, member.memberNo);
  await attemptClaim(app, member.birthDate);

  await expect(app.getText('Nora Seidel')).toBeVisible();
  await expect(app.getText(new RegExp(member.memberNo))).toBeVisible();
});

test('check 2: the sixth claim after five wrong ones is locked', async ({ app }) => {
  const member = await createUnclaimedMember();
  await app.signIn(await createTestAccount());
  await enterMemberNo(app, member.memberNo);
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await attemptClaim(app, '1970-01-01');
  }

  await attemptClaim(app, member.birthDate);

  await expect(
    app.getText(/Too many attempts\. Linking is locked until .*\d\d:\d\d/),
  ).toBeVisible();
});

test('a member stays signed in after a restart while the backend hangs', async ({ app, page }) => {
  await app.signIn((await createTestMember()).account);
  await expect(app.getText('Clara Brandt')).toBeVisible();
  await app.breakBackend('hang');

  await page.reload();

  await expect(app.getText('Clara Brandt')).toBeVisible();
});

test('stored data stays readable when Firebase Auth answers 503 at launch', async ({
  app,
  page,
}) => {
  await app.signIn((await createTestMember()).account);
  await expect(app.getText('Clara Brandt')).toBeVisible();
  await page.route(/accounts:lookup/, (route) =>
    route.fulfill({ status: 503, json: { error: { message: 'UNAVAILABLE' } } }),
  );

  await page.reload();

  await expect(app.getButton('Enter your password to keep syncing')).toBeVisible();
  await expect(app.getText('Clara Brandt')).toBeVisible();
});

test('a member whose token expired signs in again and returns to the app', async ({ app }) => {
  const { account } = await createTestMember();
  await app.signIn(account);
  await app.controls.getByRole('button', { name: 'Expire the token' }).click();

  await app.getButton('Enter your password to keep syncing').click();
  await app.submitSignIn(account);

  await expect(app.getText('Clara Brandt')).toBeVisible();
  await expect(app.getButton('Enter your password to keep syncing')).toBeHidden();
});

test('a member whom the office unlinks returns to the claim', async ({ app, page }) => {
  const { account, member } = await createTestMember();
  await app.signIn(account);
  await expect(app.getText('Clara Brandt')).toBeVisible();
  await adminFirestore.doc(`members/${member.id}`).update({ authUid: null });

  await page.reload();

  await expect(app.getText('What is your member number?')).toBeVisible();
});
