import { expect } from '@playwright/test';

import { adminFirestore } from '@/dev/emulator-admin';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/test-logins';
import { createTestOwner } from '@/dev/testing/animal-fixtures';
import { createTestMember } from '@/dev/testing/fixtures';
import { addHorseNotes, breakQueries, openHorse, saveZip, signOut } from '@/e2e/support/profile';
import { screenTest } from '@/e2e/support/screen-test';

screenTest('profile of an active member', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.signIn({ email: TEST_LOGINS.active.email, password: TEST_PASSWORD });
  await expect(app.getButton(/Whiskey/).first()).toBeVisible();
  await expect(app.getButton(/Heide|Münsterland/).first()).toBeVisible();
  await expect(app.getText('–')).toBeHidden();
  await captureScreen('profile');

  await app.getButton(t('account.signOut')).evaluate((button) => button.scrollIntoView());
  await captureScreen('profile-awards');

  await app.getButton(/^Trail/).click();
  await captureScreen('profile-badge');

  await app.getButton(t('common.close')).click();
  await app.getButton(/\d+ (placings|Platzierungen)/).click();
  await expect(app.getText(t('profile.badges.title'))).toBeHidden();
  await captureScreen('profile-achievements');

  await app.getButton(t('common.back')).click();
  await app.getButton(t('profile.contact.editLabel')).click();
  await app.getField(t('profile.fields.zip')).fill('1234');
  await app.getField(t('profile.fields.phone')).fill('0221/123-45');
  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('validation.phoneFormat'))).toBeVisible();
  await captureScreen('profile-edit-invalid');

  await app.getText(t('profile.form.birthDate')).evaluate((label) => label.scrollIntoView());
  await captureScreen('profile-edit-office-fields');

  await app.getButton(t('common.back')).click();
  await captureScreen('profile-edit-discard');
});

screenTest('profile of a lapsed member with long names', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { account, member } = await createTestMember({
    status: 'lapsed',
    firstName: 'Maximiliane Friederike',
    lastName: 'von Hohenstein-Wittgenberg',
    club: 'Reit- und Fahrverein der Westernfreunde Oberes Wiesental e. V.',
    phone: null,
  });
  await app.signIn(account);
  await expect(app.getText(t('profile.badges.empty'))).toBeVisible();
  await expect(app.getText('–')).toBeHidden();
  await captureScreen('profile-lapsed');

  await app.getButton(t('account.signOut')).evaluate((button) => button.scrollIntoView());
  await captureScreen('profile-empty');

  await adminFirestore.doc(`members/${member.id}`).update({ status: 'suspended' });
  await page.reload();
  await expect(app.getText(t('profile.status.suspended'))).toBeVisible();
  await captureScreen('profile-suspended');

  await page.goto('/achievements');
  await expect(app.getText(t('profile.achievements.emptyTitle'))).toBeVisible();
  await captureScreen('profile-achievements-empty');
});

screenTest('profile that does not load', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await breakQueries(app, ['achievements', 'badges'], 'fail');
  await app.signIn((await createTestMember()).account);
  await expect(app.getButton(t('common.retry'))).toHaveCount(2);
  await app.getButton(t('account.signOut')).evaluate((button) => button.scrollIntoView());
  await captureScreen('profile-section-error');

  await signOut(app);
  await app.repairBackend();
  const { account } = await createTestMember();
  // Sign-in reads the member record once to confirm the link; the profile's read is the second.
  let memberReadCount = 0;
  await page.route(/:batchGet/, async (route) => {
    if (route.request().postData()?.includes('/members/')) memberReadCount += 1;
    if (memberReadCount < 2) await route.fallback();
  });
  await app.submitSignIn(account);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('profile-loading');

  await app.breakBackend('fail');
  await page.reload();
  await expect(app.getText(t('common.loadError.title'))).toBeVisible();
  await captureScreen('profile-error');
});

screenTest('sync status', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const { account, member, horse } = await createTestOwner();
  await app.signIn(account);
  await openHorse(app, 'Dakota');
  await app.setAirplaneMode(true);
  await addHorseNotes(app, 'Hufschmied alle sieben Wochen, hinten Sliding-Eisen.');
  await page.goto('/');
  await saveZip(app, '50667');
  await expect(app.getText(t('profile.form.saved'))).toBeHidden();
  await captureScreen('profile-offline-pending');

  await app.getButton(t('account.signOut')).click();
  await captureScreen('profile-sign-out');

  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('profile.attention.pending', { count: 2 })).click();
  await expect(app.getText(t('sync.offline'))).toBeVisible();
  await captureScreen('sync-pending');

  await adminFirestore.doc(`members/${member.id}`).update({ zip: '10115' });
  await adminFirestore.doc(`horses/${horse.id}`).update({ ownerMemberId: 'new-owner' });
  await app.setAirplaneMode(false);
  await expect(app.getButton(t('sync.syncNow'))).toBeHidden();
  await captureScreen('sync-notices');

  await app.getButton(t('sync.notices.dismiss')).first().click();
  await expect(app.getButton(t('sync.notices.dismiss'))).toHaveCount(1);
  await app.getButton(t('sync.notices.dismiss')).click();
  await expect(app.getText(t('sync.empty.title'))).toBeVisible();
  await captureScreen('sync-empty');
});
