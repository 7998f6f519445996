import { expect } from '@playwright/test';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTestMember } from '@/dev/testing/fixtures';

import type { AppDriver } from './support/app-driver';
import { saveZip, signOut } from './support/profile';
import { test } from './support/test';

async function getServerZip(memberId: string): Promise<unknown> {
  return (await adminFirestore.doc(`members/${memberId}`).get()).get('zip');
}

/** Signs in as a new member, and saves the zip 50667 in airplane mode. Returns the member id. */
async function editZipOffline(app: AppDriver): Promise<string> {
  const { account, member } = await createTestMember();
  await app.signIn(account);
  await expect(app.getText('Clara Brandt')).toBeVisible();
  await app.setAirplaneMode(true);
  await saveZip(app, '50667');
  return member.id;
}

test('check 3: an invalid zip is refused, and a valid one is there after a restart', async ({
  app,
}) => {
  const { account, member } = await createTestMember();
  await app.signIn(account);
  await app.getButton('Edit contact details').click();

  await app.getField('Zip code').fill('1234');
  await app.getButton('Save').click();
  await expect(app.getText('A zip code has 5 digits.')).toBeVisible();

  await app.getField('Zip code').fill('50667');
  await app.getButton('Save').click();
  await expect(app.getText('Mühlenweg 8, 50667 Wermelskirchen')).toBeVisible();
  await expect.poll(() => getServerZip(member.id)).toBe('50667');

  await app.restartAt('/');
  await expect(app.getText('Mühlenweg 8, 50667 Wermelskirchen')).toBeVisible();
});

test('an offline edit survives a restart and syncs', async ({ app }) => {
  const memberId = await editZipOffline(app);

  await app.restartAt('/');
  await expect(app.getText('Mühlenweg 8, 50667 Wermelskirchen')).toBeVisible();
  await expect(app.getText('Waiting to sync')).toBeVisible();
  await app.setAirplaneMode(false);

  await expect(app.getText('Waiting to sync')).toBeHidden();
  expect(await getServerZip(memberId)).toBe('50667');
});

test('a conflicting office change wins, and the member is told', async ({ app }) => {
  const memberId = await editZipOffline(app);
  await adminFirestore.doc(`members/${memberId}`).update({ zip: '10115' });

  await app.setAirplaneMode(false);
  await expect(app.getText('Mühlenweg 8, 10115 Wermelskirchen')).toBeVisible();
  await app.restartAt('/');
  await app.getButton('A change of yours wasn’t saved').click();

  await expect(app.getText(/changed elsewhere in the meantime/)).toBeVisible();
  await expect(app.getText('Zip code: 50667')).toBeVisible();
  expect(await getServerZip(memberId)).toBe('10115');
});

test('an office change that arrives while the member types is not overwritten', async ({ app }) => {
  const { account, member } = await createTestMember();
  await app.signIn(account);
  await expect(app.getText('Clara Brandt')).toBeVisible();
  await app.setAirplaneMode(true);
  await app.getButton('Edit contact details').click();
  await app.getField('Zip code').fill('50667');
  await adminFirestore.doc(`members/${member.id}`).update({ zip: '10115', city: 'Berlin' });
  await app.setAirplaneMode(false);
  await expect(app.getField('City')).toHaveValue('Berlin');

  await app.getButton('Save').click();

  await expect(app.getButton('A change of yours wasn’t saved')).toBeVisible();
  expect(await getServerZip(member.id)).toBe('10115');
});

test('a second account neither sees nor sends the edit of the first', async ({ app }) => {
  const [first, second] = await Promise.all([
    createTestMember(),
    createTestMember({ firstName: 'Jana', lastName: 'Vogt' }),
  ]);
  await app.signIn(first.account);
  await expect(app.getText('Clara Brandt')).toBeVisible();
  await app.setAirplaneMode(true);
  await saveZip(app, '50667');
  await signOut(app);
  await app.setAirplaneMode(false);

  await app.submitSignIn(second.account);
  await expect(app.getText('Jana Vogt')).toBeVisible();
  await expect(app.getText('Mühlenweg 8, 42929 Wermelskirchen')).toBeVisible();
  await signOut(app);
  expect(await getServerZip(first.member.id)).toBe('42929');

  await app.submitSignIn(first.account);
  await expect.poll(() => getServerZip(first.member.id)).toBe('50667');
});

test('leaving a changed form asks first', async ({ app }) => {
  await app.signIn((await createTestMember()).account);
  await app.getButton('Edit contact details').click();
  await app.getField('City').fill('Köln');

  await app.getButton('Back').click();
  await app.getButton('Keep editing').click();
  await expect(app.getField('City')).toHaveValue('Köln');

  await app.getButton('Back').click();
  await app.getButton('Discard changes').click();
  await expect(app.getText('Mühlenweg 8, 42929 Wermelskirchen')).toBeVisible();
});
