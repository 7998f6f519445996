import { expect } from '@playwright/test';

import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/test-logins';
import { createEntryScenario, updateTrailClass } from '@/dev/testing/entry-scenario';
import type { AppDriver } from '@/e2e/support/app-driver';
import { fillEntryForm, getCard, searchCalendar } from '@/e2e/support/entries';
import { screenTest } from '@/e2e/support/screen-test';

const OPEN_TOURNAMENT_PATH = '/tournament/tournament-rheinland-open';

function signInAs(app: AppDriver, login: keyof typeof TEST_LOGINS): Promise<void> {
  return app.signIn({ email: TEST_LOGINS[login].email, password: TEST_PASSWORD });
}

async function openPath(app: AppDriver, path: string, expectedText: string): Promise<void> {
  await app.page.goto(path);
  await expect(app.getText(expectedText).first()).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
}

screenTest('calendar', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await signInAs(app, 'active');
  await app.openTab(t('tournaments.title'));
  await expect(app.getText(t('tournaments.status.entered')).first()).toBeVisible();
  await captureScreen('tournaments-list');

  await app.getButton(t('tournaments.filters.allRegions')).click();
  await expect(app.sheet.getByRole('radio', { name: 'Bayern' })).toBeInViewport();
  await captureScreen('tournaments-region-sheet');
  await app.sheet.getByRole('radio', { name: 'Bayern' }).click();
  await page.getByRole('checkbox', { name: t('tournaments.filters.open') }).click();
  await captureScreen('tournaments-list-filtered');

  await searchCalendar(app, 'Nashville');
  await expect(app.getText(t('tournaments.empty.filteredTitle'))).toBeVisible();
  await captureScreen('tournaments-no-results');
  await app.getButton(t('tournaments.filters.clear')).click();
  await app.getButton(t('tournaments.closeSearch')).click();

  await app.getButton(t('tournaments.filters.anyMonth')).click();
  await expect(app.sheet.getByText(t('tournaments.filters.anyMonth'))).toBeInViewport();
  await captureScreen('tournaments-month-sheet');
  await app.getButton(t('common.close')).click();

  await app.setAirplaneMode(true);
  await app.getButton(t('tournaments.showMonth')).click();
  await app.getButton(t('tournaments.grid.nextMonth')).click();
  await page
    .getByRole('radio', { name: /, \d+ (tournament|Turnier)/ })
    .first()
    .click();
  await captureScreen('tournaments-month-offline');
});

screenTest('loading and errors', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await signInAs(app, 'empty');
  await openPath(app, '/tournaments?segment=entries', t('entries.empty.title'));
  await captureScreen('entries-empty');
  await openPath(app, `${OPEN_TOURNAMENT_PATH}/enter`, t('animals.noHorses.title'));
  await captureScreen('entries-form-no-horse');
  await openPath(app, '/tournament/none', t('tournaments.missing.title'));
  await captureScreen('tournaments-missing');
  await openPath(app, '/entry/none', t('entries.detail.missingTitle'));
  await captureScreen('entries-missing');

  await openPath(app, '/tournaments', t('tournaments.calendar'));
  await app.breakBackend('hang');
  await app.getButton(t('tournaments.showMonth')).click();
  await app.getButton(t('tournaments.grid.previousMonth')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('tournaments-loading');

  await app.breakBackend('fail');
  await app.getButton(t('tournaments.grid.previousMonth')).click();
  await app.getButton(t('tournaments.showList')).click();
  await expect(app.getText(t('common.loadError.title'))).toBeVisible();
  await captureScreen('tournaments-error');
});

screenTest('tournament detail', async ({ app, captureScreen }) => {
  await signInAs(app, 'active');
  await openPath(app, '/tournament/tournament-long-name', 'Trail');
  await captureScreen('tournaments-detail-long-name');
  await openPath(app, '/tournament/tournament-muensterland-masters', 'Whiskey');
  await captureScreen('tournaments-detail-deadline-passed');
  await openPath(app, OPEN_TOURNAMENT_PATH, 'Trail');
  await captureScreen('tournaments-detail');
});

screenTest('lapsed member', async ({ app, captureScreen }) => {
  await signInAs(app, 'lapsed');
  await openPath(app, OPEN_TOURNAMENT_PATH, app.t('tournaments.blockers.lapsed'));
  await captureScreen('tournaments-detail-lapsed');
});

screenTest('entry form and draft', async ({ app, captureScreen }) => {
  const { t } = app;
  await signInAs(app, 'active');
  await openPath(app, OPEN_TOURNAMENT_PATH, 'Trail');
  await app.getButton(t('tournaments.detail.enter')).click();
  await app.getButton(t('entries.form.submit')).click();
  await expect(app.getText(t('entries.form.issues.horseRequired'))).toBeVisible();
  await captureScreen('entries-form-invalid');

  await fillEntryForm(app, 'Whiskey', ['Trail', 'Ranch Riding']);
  await app.page.getByRole('heading', { name: t('entries.form.horse') }).scrollIntoViewIfNeeded();
  await captureScreen('entries-form');

  await app.setAirplaneMode(true);
  await captureScreen('entries-form-offline');
  await app.getButton(t('entries.form.saveDraft')).click();
  await expect(app.getText(t('entries.draft.waiting'))).toBeVisible();
  await expect(app.getText(t('entries.draft.saved'))).toBeHidden();
  await captureScreen('entries-draft');

  await app.getButton(t('entries.draft.delete')).click();
  await expect(app.sheet.getByText(t('common.cancel'))).toBeInViewport();
  await captureScreen('entries-draft-delete');
});

screenTest('my entries', async ({ app, page, captureScreen }) => {
  const { t } = app;
  await signInAs(app, 'active');
  await openPath(app, '/tournaments?segment=entries', 'Münsterland Masters');
  await captureScreen('entries-list');
  await getCard(app, 'Alb Classic').click();
  await expect(app.getText(t('entries.detail.headlines.rejected'))).toBeVisible();
  await captureScreen('entries-detail-rejected');

  await app.getButton(t('common.back')).click();
  await getCard(app, 'Heide Ranch Days').scrollIntoViewIfNeeded();
  await getCard(app, 'Bergischer Cup')
    .first()
    .evaluate((card) => card.scrollIntoView());
  await captureScreen('entries-list-past');
  await getCard(app, 'Bergischer Cup').first().click();
  await expect(app.getText(t('entries.detail.placings'))).toBeVisible();
  await captureScreen('entries-detail-past');

  await page.goto('/entry/entry-heide-ranch-days-horse-little-sage');
  await expect(app.getText(t('entries.detail.headlines.confirmed'))).toBeVisible();
  await captureScreen('entries-detail');
  await app.getButton(t('entries.withdraw.action')).click();
  await expect(app.sheet.getByText(t('entries.withdraw.cancel'))).toBeInViewport();
  await captureScreen('entries-withdraw');
});

screenTest('fee change and receipt', async ({ app, captureScreen }) => {
  const { t } = app;
  const scenario = await createEntryScenario({ tournament: { name: 'Eifgental Open' } });
  await app.signIn(scenario.account);
  await openPath(app, `/tournament/${scenario.tournament.id}/enter`, 'Trail');
  await fillEntryForm(app, 'Dakota', ['Trail', 'Ranch Riding']);
  await updateTrailClass(scenario, { feeCents: 2800 });
  await app.getButton(t('entries.form.submit')).click();
  await expect(app.sheet.getByText(t('entries.fees.cancel'))).toBeInViewport();
  await captureScreen('entries-fee-change');

  await app.sheet.getByRole('button', { name: /58/ }).click();
  await expect(app.getText(t('entries.detail.headlines.confirmed'))).toBeVisible();
  await captureScreen('entries-receipt');
});
