import { expect } from '@playwright/test';

import { THEMES } from '@/constants/theme';
import { adminFirestore } from '@/dev/emulator-admin';
import {
  createTestOwner,
  createTestVaccination,
  getDateMonthsAgo,
} from '@/dev/testing/animal-fixtures';
import { createTestHorse } from '@/dev/testing/fixtures';
import { DAY_MS } from '@/domain/dates';

import { addHorseNotes, openHorse } from './support/profile';
import { test } from './support/test';

function toCssColor(hexColor: string): string {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgb(${channels.join(', ')})`;
}

test('check 7: a dose of today turns a red vaccination status green', async ({ app }) => {
  const { danger, success } = THEMES.dark.colors;
  const { account, horse } = await createTestOwner();
  await createTestVaccination(horse, { date: getDateMonthsAgo(7) });
  await app.signIn(account);
  await openHorse(app, 'Dakota');
  await expect(app.getText('Overdue')).toHaveCSS('color', toCssColor(danger));

  await app.getButton('Add dose').click();
  await app.getButton('Save').click();

  await expect(app.getText('Vaccinated')).toHaveCSS('color', toCssColor(success));
  const doses = adminFirestore.collection(`horses/${horse.id}/vaccinations`);
  await expect.poll(async () => (await doses.get()).size).toBe(2);
});

test('a refused write is dropped with its reason', async ({ app, page }) => {
  const { account, horse } = await createTestOwner();
  const serverHorse = adminFirestore.doc(`horses/${horse.id}`);
  await app.signIn(account);
  await openHorse(app, 'Dakota');
  await app.setAirplaneMode(true);
  await addHorseNotes(app, 'Shoes are due in May.');
  await serverHorse.update({ ownerMemberId: 'new-owner' });

  await app.setAirplaneMode(false);
  await page.goto('/sync-status');

  await expect(app.getText(/server didn’t allow this/)).toBeVisible();
  await expect(app.getText('Notes on Dakota')).toHaveCount(1);
  await expect(app.getText('Shoes are due in May.')).toBeVisible();
  expect((await serverHorse.get()).get('notes')).toBeNull();
});

for (const fault of ['fail', 'hang'] as const) {
  test(`stored horses and their time stay after 30 days when requests ${fault}`, async ({
    app,
    page,
  }) => {
    const { account, member } = await createTestOwner();
    await createTestHorse(member, { name: 'Rio' });
    const launchTimeMs = Date.parse('2026-03-02T08:14:00+01:00');
    await page.clock.setFixedTime(launchTimeMs);
    await app.signIn(account);
    await app.openTab('Animals');
    await expect(app.getText('Rio')).toBeVisible();
    await app.breakBackend(fault);
    await page.clock.setFixedTime(launchTimeMs + 30 * DAY_MS);

    await page.reload();

    await expect(app.getText(/ast updated 2 Mar, 08:14$/)).toBeVisible();
    await expect(app.getText('Dakota')).toBeVisible();
    await expect(app.getText('Rio')).toBeVisible();
  });
}

test('a horse that was never opened opens offline after 30 days', async ({ app, page }) => {
  const { account, horse } = await createTestOwner();
  await createTestVaccination(horse, { date: getDateMonthsAgo(7) });
  await app.signIn(account);
  await expect(app.getButton('Dakota’s influenza dose is overdue')).toBeVisible();
  await app.setAirplaneMode(true);
  await page.clock.setFixedTime(Date.now() + 30 * DAY_MS);

  await page.reload();
  await expect(app.getText('Clara Brandt')).toBeVisible();
  await openHorse(app, 'Dakota');

  await expect(app.getText('Dr. Roth')).toBeVisible();
  await expect(app.getText(/^Offline · last updated/)).toBeVisible();
});
