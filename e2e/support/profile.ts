import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

export async function saveZip(app: AppDriver, zip: string): Promise<void> {
  await app.getButton(app.t('profile.contact.editLabel')).click();
  await app.getField(app.t('profile.fields.zip')).fill(zip);
  await app.getButton(app.t('common.save')).click();
  await expect(app.getText(new RegExp(`, ${zip} `))).toBeVisible();
}

export async function openHorse(app: AppDriver, name: string): Promise<void> {
  await app.openTab(app.t('animals.title'));
  await app.getButton(new RegExp(`^${name}`)).click();
  await expect(app.getText(app.t('animals.vaccinations.title'))).toBeVisible();
}

export async function addHorseNotes(app: AppDriver, notes: string): Promise<void> {
  await app.getButton(app.t('animals.notes.addLabel')).click();
  await app.getField(app.t('animals.notes.title')).fill(notes);
  await app.getButton(app.t('common.save')).click();
  await expect(app.sheet).toBeHidden();
}

export async function signOut(app: AppDriver): Promise<void> {
  const name = app.t('account.signOut');
  await app.getButton(name).click();
  await app.sheet.getByRole('button', { name }).click();
  await expect(app.getButton(app.t('account.signIn'))).toBeVisible();
}

/** Makes the Firestore queries of `collectionIds` hang or fail, and leaves sign-in working. */
export async function breakQueries(
  app: AppDriver,
  collectionIds: string[],
  fault: 'hang' | 'fail',
): Promise<void> {
  await app.page.route(/:runQuery/, async (route) => {
    const body = route.request().postData() ?? '';
    if (!collectionIds.some((id) => body.includes(`"collectionId":"${id}"`)))
      await route.fallback();
    else if (fault === 'fail') await route.abort();
  });
}
