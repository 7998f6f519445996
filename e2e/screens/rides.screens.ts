import { expect } from '@playwright/test';

import { adminFirestore } from '@/dev/emulator-admin';
import { seedRides } from '@/dev/seed/rides';
import { createTestHorse, createTestMember } from '@/dev/testing/fixtures';
import type { AppDriver } from '@/e2e/support/app-driver';
import {
  openRideTab,
  rideMinutes,
  setLocationAccess,
  startRide,
  stopAndSaveRide,
} from '@/e2e/support/rides';
import { screenTest } from '@/e2e/support/screen-test';

const LONG_HORSE_NAME = 'Smart Little Hollywood Dunit In The Moonlight Of Gunnersfield';

async function signInWithRides(app: AppDriver): Promise<void> {
  const { account, member } = await createTestMember();
  const horses = await Promise.all(
    ['Dakota', 'Little Sage', LONG_HORSE_NAME].map((name) => createTestHorse(member, { name })),
  );
  await seedRides(
    member.id,
    horses.map(({ id }) => id),
    90,
  );
  await app.signIn(account);
  await openRideTab(app);
  await expect(app.getButton(app.t('rides.horse.selected', { name: 'Dakota' }))).toBeVisible();
}

async function scrollToEnd(app: AppDriver, buttonName: string): Promise<void> {
  await app.getButton(buttonName).evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

screenTest('history', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await signInWithRides(app);
  await expect(app.getButton(t('rides.year.byHorse'))).toBeVisible();
  await captureScreen('rides-history');

  await app.getButton(t('rides.horse.selected', { name: 'Dakota' })).click();
  await captureScreen('rides-horse-picker');
  await page.getByRole('radio', { name: LONG_HORSE_NAME }).click();

  await app.getButton(/^\d{4}$/).click();
  await captureScreen('rides-year-picker');
  await page.getByRole('radio').nth(1).click();
  await expect(app.getButton(t('rides.year.byHorse'))).toBeVisible();
  await captureScreen('rides-history-last-year');

  await app.getButton(t('rides.year.byHorse')).click();
  await captureScreen('rides-horse-totals');
  await app.getButton(t('common.close')).click();

  await app.setAirplaneMode(true);
  await app.getButton(/km/).nth(1).click();
  await expect(app.getText(t('rides.detail.trackOffline'))).toBeVisible();
  await captureScreen('rides-detail-offline');

  await app.setAirplaneMode(false);
  await expect(app.getText(t('rides.detail.gaitsEstimate'))).toBeVisible();
  await captureScreen('rides-detail');
  await scrollToEnd(app, t('rides.detail.delete'));
  await captureScreen('rides-detail-charts');

  await app.getButton(new RegExp(`^(${t('rides.notes.add')}|${t('rides.notes.edit')})$`)).click();
  await captureScreen('rides-notes');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('rides.detail.delete')).click();
  await captureScreen('rides-delete');

  await page.goto('/rides/no-such-ride');
  await expect(app.getText(t('rides.detail.notFoundTitle'))).toBeVisible();
  await captureScreen('rides-detail-not-found');
});

screenTest('loading and error', async ({ app, captureScreen }) => {
  const { t } = app;
  await signInWithRides(app);
  await app.getButton(/^\d{4}$/).click();
  await app.breakBackend('hang');
  await app.page.getByRole('radio').nth(1).click();
  await captureScreen('rides-loading');

  await app.setAirplaneMode(true);
  await app.getButton(/^\d{4}$/).click();
  await app.page.getByRole('radio').nth(2).click();
  await expect(app.getText(t('common.loadError.offlineTitle'))).toBeVisible();
  await captureScreen('rides-offline-error');
});

screenTest('permissions', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.signIn((await createTestMember()).account);
  await openRideTab(app);
  await expect(app.getText(t('rides.history.emptyTitle'))).toBeVisible();
  await captureScreen('rides-empty');

  for (const access of ['denied', 'approximate', 'servicesOff'] as const) {
    await setLocationAccess(app, access);
    await expect(app.getText(t(`rides.access.${access}.title`))).toBeVisible();
    await captureScreen(`rides-access-${access}`);
  }

  await setLocationAccess(app, 'undetermined');
  await app.controls.getByLabel('Signal').selectOption('unusable');
  await app.getButton(t('rides.start')).click();
  await expect(app.getText(t('rides.permission.foreground.title'))).toBeVisible();
  await captureScreen('rides-permission-foreground');
  await app.getButton(t('common.continue')).click();
  await expect(app.getText(t('rides.permission.background.title'))).toBeVisible();
  await captureScreen('rides-permission-background');
  await app.getButton(t('common.continue')).click();
  await expect(app.getText(t('rides.live.waitingForPosition'))).toBeVisible();
  await captureScreen('rides-live-no-position');
});

screenTest('recording', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await signInWithRides(app);
  await startRide(app);
  await rideMinutes(app, 10);
  await expect(app.getText(t('rides.live.progress', { minutes: 10 }))).toBeVisible();
  await expect(app.page.getByRole('timer')).toContainText('10:');
  await captureScreen('rides-live-before-bonus');
  await rideMinutes(app, 20);
  await rideMinutes(app, 20);
  await expect(app.getText('50 min')).toBeVisible();
  await expect(app.page.getByRole('timer')).toContainText('50:');
  await captureScreen('rides-live');

  await app.getButton(t('rides.live.minimize')).click();
  await captureScreen('rides-tab-recording');
  await app.openTab(t('profile.title'));
  await captureScreen('rides-banner');

  await page.goto('/');
  await expect(app.getText(t('rides.recovery.title'))).toBeVisible();
  await captureScreen('rides-interrupted');
  await app.getButton(t('rides.live.resume')).click();
  await app.getButton(t('rides.live.pause')).click();
  await setLocationAccess(app, 'servicesOff');
  await expect(app.getText(t('rides.access.servicesOff.title'))).toBeVisible();
  await captureScreen('rides-paused-services-off');

  await setLocationAccess(app, 'granted');
  await app.getButton(t('rides.live.resume')).click();
  await app.controls.getByRole('button', { name: 'Skip 8 hours' }).click();
  await expect(app.getText(t('rides.longRide.title'))).toBeVisible();
  await captureScreen('rides-long-ride');
  await app.getButton(t('rides.longRide.stop')).click();
  await expect(app.getButton(t('rides.summary.save'))).toBeVisible();
  await captureScreen('rides-summary');

  await app.getButton(t('rides.trim.earlier')).click();
  await captureScreen('rides-summary-trimmed');
  await app.getField(t('rides.notes.title')).fill('Long day. '.repeat(201));
  await expect(app.getText(t('validation.notesTooLong'))).toBeVisible();
  await app.getText(t('validation.notesTooLong')).scrollIntoViewIfNeeded();
  await captureScreen('rides-summary-invalid');
  await app.getButton(t('rides.summary.discard')).click();
  await captureScreen('rides-discard');
});

screenTest('full storage and limit', async ({ app, captureScreen }) => {
  const { t } = app;
  const expectedWarning = /StorageWriteError/;
  await app.signIn((await createTestMember()).account);
  await openRideTab(app);
  await startRide(app);
  await app.controls.getByLabel('Storage is full').check();
  await rideMinutes(app, 20);
  await expect(app.getText(t('rides.live.storageError'))).toBeVisible();
  await expect(app.page.getByRole('timer')).toContainText('20:');
  await captureScreen('rides-storage-full', { expectedWarning });

  await app.controls.getByLabel('Storage is full').uncheck();
  await expect(app.getText(t('rides.live.storageError'))).toBeHidden();
  const skipButton = app.controls.getByRole('button', { name: 'Skip 8 hours' });
  for (let promptIndex = 0; promptIndex < 2; promptIndex++) {
    await skipButton.click();
    await app.getButton(t('rides.longRide.continue')).click();
    await expect(app.getText(t('rides.longRide.title'))).toBeHidden();
  }
  await skipButton.click();
  await expect(app.getText(t('rides.summary.stopReason.durationLimit'))).toBeVisible();
  await captureScreen('rides-summary-limit', { expectedWarning });
});

screenTest('local and refused', async ({ app, captureScreen }) => {
  const { t } = app;
  const { account, member } = await createTestMember();
  const horse = await createTestHorse(member);
  await app.signIn(account);
  await openRideTab(app);
  await expect(app.getText(horse.name)).toBeVisible();
  await app.setAirplaneMode(true);
  await startRide(app);
  await rideMinutes(app, 10);
  await stopAndSaveRide(app);
  await expect(app.getText(t('rides.summary.saved'))).toBeHidden();
  await captureScreen('rides-history-local');
  await app.getButton(/km/).click();
  await expect(app.getText(t('rides.detail.localHint'))).toBeVisible();
  await captureScreen('rides-detail-local');

  await adminFirestore.doc(`horses/${horse.id}`).delete();
  await app.setAirplaneMode(false);
  await expect(app.getText(t('rides.refusal.title'))).toBeVisible();
  await captureScreen('rides-detail-refused');
});
