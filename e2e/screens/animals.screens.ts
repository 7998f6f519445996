import { expect } from '@playwright/test';

import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/test-logins';
import {
  createTestOwner,
  createTestVaccination,
  getDateMonthsAgo,
} from '@/dev/testing/animal-fixtures';
import { createTestMember } from '@/dev/testing/fixtures';
import { breakQueries, openHorse } from '@/e2e/support/profile';
import { screenTest } from '@/e2e/support/screen-test';

screenTest('horses and dogs', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const scrollToText = (text: string): Promise<void> =>
    app.getText(text).evaluate((element) => element.scrollIntoView());
  await app.signIn({ email: TEST_LOGINS.active.email, password: TEST_PASSWORD });
  await app.openTab(t('animals.title'));
  await expect(app.getText('Cheyenne')).toBeVisible();
  await captureScreen('animals-horses');

  await openHorse(app, 'Whiskey');
  await captureScreen('animals-horse');
  await scrollToText(t('animals.pedigree.title'));
  await captureScreen('animals-horse-registry');
  await scrollToText(t('animals.placings.title'));
  await captureScreen('animals-horse-placings');

  await app.getButton(t('animals.vaccinations.showHistory', { count: 5 })).click();
  await expect(app.getText(t('animals.vaccinations.history'))).toBeVisible();
  await captureScreen('animals-doses');

  await page.goto('/horse/horse-little-sage');
  await expect(app.getText('Little Sage')).toBeVisible();
  await captureScreen('animals-horse-ridden');

  await page.goto('/horse/horse-long-name');
  await expect(app.getText(t('animals.vaccinations.missing'))).toBeVisible();
  await captureScreen('animals-horse-long-name');

  await page.goto('/animals?segment=dogs');
  await expect(app.getText('Pepper')).toBeVisible();
  await captureScreen('animals-dogs');

  await app.getText('Pepper').click();
  await expect(app.getText(t('animals.registry.regNo'))).toBeVisible();
  await captureScreen('animals-dog');
});

screenTest('editing a horse offline', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { account, horse } = await createTestOwner();
  await createTestVaccination(horse, { date: getDateMonthsAgo(7) });
  await app.signIn(account);
  await openHorse(app, 'Dakota');
  await app.setAirplaneMode(true);
  await captureScreen('animals-horse-overdue');

  await app.getButton(t('animals.vaccinations.add')).click();
  await app.getButton(new RegExp(`^${t('animals.dose.date')}`)).click();
  await page.getByLabel('Date picker').fill('2001-01-01');
  await expect(app.getText(t('validation.dateBeforeBirth'))).toBeVisible();
  await captureScreen('animals-dose-invalid');

  await page.getByLabel('Date picker').fill(getDateMonthsAgo(1));
  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('animals.status.valid'))).toBeVisible();
  await captureScreen('animals-horse-pending');

  await app.getButton(/Dr\. Roth/).click();
  await expect(app.getText(t('animals.dose.saved'))).toBeHidden();
  await captureScreen('animals-dose-edit');

  await app.getButton(t('animals.dose.delete')).click();
  await captureScreen('animals-dose-delete');

  await app.getButton(t('common.delete')).click();
  await app.getButton(t('animals.notes.addLabel')).click();
  await app.getField(t('animals.notes.title')).fill('Heu einweichen. Bei Kälte lange aufwärmen.');
  await expect(app.getText(t('animals.dose.deleted'))).toBeHidden();
  await captureScreen('animals-notes');
});

screenTest('animals without data', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await breakQueries(app, ['horses'], 'hang');
  await app.signIn((await createTestMember()).account);
  await app.openTab(t('animals.title'));
  await captureScreen('animals-loading');

  await breakQueries(app, ['horses'], 'fail');
  await page.reload();
  await expect(app.getText(t('common.loadError.title'))).toBeVisible();
  await captureScreen('animals-error');

  // The launch's prefetch must have failed too, or it would load the horses before Retry does.
  await page.waitForLoadState('networkidle');
  await app.repairBackend();
  await app.getButton(t('common.retry')).click();
  await expect(app.getText(t('animals.noHorses.title'))).toBeVisible();
  await captureScreen('animals-no-horses');

  await app.openTab(t('animals.dogs'));
  await expect(app.getText(t('animals.noDogs.title'))).toBeVisible();
  await captureScreen('animals-no-dogs');

  await page.goto('/horse/horse-whiskey');
  await expect(app.getText(t('animals.horse.missingTitle'))).toBeVisible();
  await captureScreen('animals-horse-missing');
});
