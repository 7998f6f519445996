import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { adminFirestore } from '@/dev/emulator-admin';
import { createTestHorse, createTestMember } from '@/dev/testing/fixtures';

import type { AppDriver } from './support/app-driver';
import {
  openRideTab,
  rideMinutes,
  setLocationAccess,
  startRide,
  stopAndSaveRide,
} from './support/rides';
import { test } from './support/test';

/** Returns the id of the new member. */
async function signInToRideTab(app: AppDriver): Promise<string> {
  const { account, member } = await createTestMember();
  await createTestHorse(member);
  await app.signIn(account);
  await openRideTab(app);
  await expect(app.getButton('Horse: Dakota')).toBeVisible();
  return member.id;
}

async function getServerBonusMinutes(memberId: string): Promise<number[]> {
  const { docs } = await adminFirestore.collection('rides').where('memberId', '==', memberId).get();
  return docs.map((ride) => ride.get('bonusMinutes'));
}

test('check 8: a ride of 10 moving minutes is listed with 0 bonus minutes', async ({ app }) => {
  const memberId = await signInToRideTab(app);
  await startRide(app);

  await rideMinutes(app, 10);
  await stopAndSaveRide(app);

  await expect(app.getButton(/Dakota 0 min .* km · 10 min Synced/)).toBeVisible();
  expect(await getServerBonusMinutes(memberId)).toEqual([0]);
});

test('check 9: an offline ride is local, and then synced with 20 bonus minutes', async ({
  app,
}) => {
  const memberId = await signInToRideTab(app);
  await app.setAirplaneMode(true);
  await startRide(app);
  await rideMinutes(app, 20);
  await stopAndSaveRide(app);
  await expect(app.getButton(/Dakota .* Local/)).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(app.getButton(/Dakota \+20 min .* Synced/)).toBeVisible();
  expect(await getServerBonusMinutes(memberId)).toEqual([20]);
});

test('check 10: denied permission disables Start and links to settings', async ({ app }) => {
  await app.signIn((await createTestMember()).account);
  await setLocationAccess(app, 'denied');

  await openRideTab(app);

  await expect(app.getText('Location access is off')).toBeVisible();
  await expect(app.getButton('Start ride')).toBeDisabled();
  await app.getButton('Open settings').click();
  await expect(app.controls).toContainText('Opened the app’s system settings');
});

test('crash recovery: an interrupted ride is offered at launch and resumes as one ride', async ({
  app,
  page,
}) => {
  const memberId = await signInToRideTab(app);
  await startRide(app);
  await rideMinutes(app, 10);
  await expect(app.getText(/^10 of 15 moving minutes/)).toBeVisible();

  await page.goto('/');
  await expect(app.getText('Your ride was interrupted')).toBeVisible();
  await app.getButton('Resume').click();
  await rideMinutes(app, 10);
  await stopAndSaveRide(app);

  await expect(app.getButton(/Dakota \+20 min .* Synced/)).toBeVisible();
  expect(await getServerBonusMinutes(memberId)).toEqual([20]);
});

test('after 8 hours the app asks, and the forgotten end can be trimmed', async ({ app }) => {
  await signInToRideTab(app);
  await startRide(app);
  await rideMinutes(app, 20);

  await app.controls.getByRole('button', { name: 'Skip 8 hours' }).click();
  await app.getButton('No, stop the ride').click();
  await app.getButton(/^End at the last movement/).click();

  await expect(app.getText(/^Shortened by (7 h 59|8 h 00) min/)).toBeVisible();
  await app.getButton('Save ride').click();
  await expect(app.getButton(/Dakota \+20 min/)).toBeVisible();
});

test('dragging the slider shortens the ride', async ({ app, page }) => {
  await signInToRideTab(app);
  await startRide(app);
  await rideMinutes(app, 60);
  await app.getButton('Stop').click();
  const slider = page.getByRole('slider');
  await slider.scrollIntoViewIfNeeded();
  const { width, height } = await slider.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );

  await slider.dragTo(slider, {
    sourcePosition: { x: width - 10, y: height / 2 },
    targetPosition: { x: width / 2, y: height / 2 },
  });

  await expect(app.getText('Shortened by 30 min.')).toBeVisible();
  await app.getButton('Save ride').click();
  await expect(app.getButton(/Dakota \+(29|30) min/)).toBeVisible();
});

test('notes that are typed before a restart are saved with the ride', async ({ app, page }) => {
  await signInToRideTab(app);
  await startRide(app);
  await rideMinutes(app, 1);
  await app.getButton('Stop').click();
  await app.getField('Notes').fill('Calm at the gate');
  await app.getButton('Back').click();
  await expect(app.getText('Ride not saved yet')).toBeVisible();

  await app.restartAt('/ride');
  await app.getButton('Save ride').click();
  await app.getButton(/Dakota .* Synced/).click();

  await expect(app.getText('Calm at the gate')).toBeVisible();
});

test('the route can be dragged away and recentred', async ({ app, page }) => {
  await signInToRideTab(app);
  await startRide(app);
  const map = page.getByRole('img', { name: 'Map of the route' });
  const positionMarker = map.locator('circle').last();
  await expect(positionMarker).toBeInViewport();

  await map.dragTo(map, { sourcePosition: { x: 380, y: 200 }, targetPosition: { x: 10, y: 200 } });
  await expect(positionMarker).not.toBeInViewport();

  await app.getButton('Recentre the map').click();
  await expect(positionMarker).toBeInViewport();
});

test('a saved ride exports as GPX while offline', async ({ app, page }) => {
  await signInToRideTab(app);
  await app.setAirplaneMode(true);
  await startRide(app);
  await rideMinutes(app, 1);
  await stopAndSaveRide(app);
  await app.getButton(/Dakota .* Local/).click();

  const download = page.waitForEvent('download');
  await app.getButton('Export GPX').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('<trkpt lat="51.11');
});
