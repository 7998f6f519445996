import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createEntryScenario, insertTrailEntry } from '@/dev/testing/entry-scenario';
import { createTestMember, createTestTournament, insertRecord } from '@/dev/testing/fixtures';
import { HOUR_MS } from '@/domain/dates';
import { listEntryStatuses } from '@/functions/__tests__/entry-fixtures';

import { fillEntryForm, getCard, openTournament, searchCalendar } from './support/entries';
import { test } from './support/test';

test('check 4: a region filter lists only that region’s tournaments', async ({ app }) => {
  const suffix = randomUUID().slice(0, 8);
  const north = await insertRecord('regions', { name: `Nord ${suffix}` });
  const south = await insertRecord('regions', { name: `Süd ${suffix}` });
  await createTestTournament({ name: `Küsten Cup ${suffix}`, regionId: north.id });
  await createTestTournament({ name: `Alpen Cup ${suffix}`, regionId: south.id });
  await app.signIn((await createTestMember()).account);
  await app.openTab('Tournaments');
  await searchCalendar(app, suffix);
  await expect(getCard(app, 'Alpen Cup').first()).toBeVisible();
  await app.getButton('Close search').click();

  await app.getButton('All regions').click();
  await app.sheet.getByRole('radio', { name: north.name }).click();

  await expect(getCard(app, 'Küsten Cup').first()).toBeVisible();
  await expect(getCard(app, 'Open until').filter({ hasNotText: north.name })).toHaveCount(0);
});

test('check 5: an entry for €25 and €30 totals €55 and is listed as submitted', async ({ app }) => {
  const { account, tournament } = await createEntryScenario();
  await app.signIn(account);
  await openTournament(app, tournament.name);
  await app.getButton('Enter').click();

  await fillEntryForm(app, 'Dakota', ['Trail', 'Ranch Riding']);
  await expect(app.getText('€55')).toBeVisible();
  await app.getButton('Submit entry').click();
  await expect(app.getText('You’re entered')).toBeVisible();
  await app.getButton('My entries').click();

  await expect(getCard(app, tournament.name)).toContainText(/Confirmed.*Submitted .*\d\d:\d\d/);
});

test('check 6: after the deadline, Enter is disabled and withdrawing is not offered', async ({
  app,
}) => {
  const scenario = await createEntryScenario({
    tournament: { entryDeadline: Date.now() - HOUR_MS },
  });
  await insertTrailEntry(scenario);
  await app.signIn(scenario.account);

  await openTournament(app, scenario.tournament.name);

  await expect(app.getButton('Enter')).toBeDisabled();
  await expect(app.getText(/^The entry deadline passed on/)).toBeVisible();
  await getCard(app, 'Dakota').click();
  await expect(app.getText('You’re entered')).toBeVisible();
  await expect(app.getButton('Withdraw entry')).toHaveCount(0);
});

test('an offline entry stays a draft across a restart until it is submitted', async ({
  app,
  page,
}) => {
  const { account, tournament } = await createEntryScenario();
  await app.signIn(account);
  await openTournament(app, tournament.name);
  await app.getButton('Enter').click();
  await fillEntryForm(app, 'Dakota', ['Trail']);
  await app.setAirplaneMode(true);

  await app.getButton('Save draft').click();
  await expect(app.getText('Submit when online')).toBeVisible();
  await app.restartAt(/segment=entries/);
  await expect(app.getText('Submit when online')).toBeVisible();
  await app.setAirplaneMode(false);
  await expect(app.getText('Ready to submit')).toBeVisible();
  expect(await listEntryStatuses(tournament.id)).toEqual([]);
  await app.getButton('Submit').click();

  await expect(app.getText('You’re entered')).toBeVisible();
  expect(await listEntryStatuses(tournament.id)).toEqual(['confirmed']);
});
