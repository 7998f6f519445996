import { expect } from '@playwright/test';

import type { LocationAccess } from '@/types/ride-adapters';

import type { AppDriver } from './app-driver';

export async function setLocationAccess(app: AppDriver, access: LocationAccess): Promise<void> {
  await app.controls.getByLabel('Location permission').selectOption(access);
}

export async function openRideTab(app: AppDriver): Promise<void> {
  await app.openTab(app.t('rides.title'));
  await expect(app.getButton(app.t('rides.start'))).toBeVisible();
}

/** Starts with both permissions granted. The horse stands, so the test's own time earns nothing. */
export async function startRide(app: AppDriver): Promise<void> {
  await setLocationAccess(app, 'granted');
  await app.controls.getByLabel('Background permission').selectOption('granted');
  await app.controls.getByLabel('Stand still').check();
  await app.getButton(app.t('rides.start')).click();
  await expect(app.getButton(app.t('rides.live.pause'))).toBeVisible();
}

export async function rideMinutes(app: AppDriver, minutes: 1 | 10 | 20 | 60): Promise<void> {
  await app.controls.getByRole('button', { name: `Ride ${minutes} min` }).click();
}

export async function stopAndSaveRide(app: AppDriver): Promise<void> {
  await app.getButton(app.t('rides.live.stop')).click();
  await app.getButton(app.t('rides.summary.save')).click();
  await expect(app.getButton(app.t('rides.start'))).toBeVisible();
}
