import type { Locator } from '@playwright/test';

import type { AppDriver } from './app-driver';

/** Returns the pressable card or row whose text contains `text`. */
export function getCard(app: AppDriver, text: string): Locator {
  return app.getButton(new RegExp(text));
}

export async function searchCalendar(app: AppDriver, text: string): Promise<void> {
  await app.getButton(app.t('tournaments.openSearch')).click();
  await app.page.getByRole('searchbox').fill(text);
}

/** Goes from any tab to the detail of the tournament `name`. */
export async function openTournament(app: AppDriver, name: string): Promise<void> {
  await app.openTab(app.t('tournaments.title'));
  await searchCalendar(app, name);
  await getCard(app, name).first().click();
}

/** Picks the horse and the classes, and accepts the conditions. */
export async function fillEntryForm(
  { page, t }: AppDriver,
  horseName: string,
  classNames: string[],
): Promise<void> {
  await page.getByRole('radio', { name: horseName }).click();
  for (const className of classNames) {
    await page.getByRole('checkbox', { name: new RegExp(`^${className}`) }).click();
  }
  await page.getByRole('checkbox', { name: t('entries.form.accept') }).click();
}
