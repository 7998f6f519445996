import { expect, type Page } from '@playwright/test';

import { createTestMember } from '@/dev/testing/fixtures';
import { DocumentCardDriver, expectDrawnPage, setDownloadMode } from '@/e2e/support/documents';
import { screenTest } from '@/e2e/support/screen-test';

const DOWNLOAD_WARNING = { expectedWarning: /Could not download/ };

/** Changes what one page receives, because a published document would show in every other capture. */
async function rewriteResponses(
  page: Page,
  url: RegExp,
  pattern: RegExp,
  replacement: string,
): Promise<void> {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(pattern, replacement) });
  });
}

screenTest('documents tab', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const patternBook = new DocumentCardDriver(app, 'patternbook');
  await app.signIn((await createTestMember()).account);
  await app.openTab(t('documents.title'));
  await expect(patternBook.card).toBeVisible();
  await captureScreen('documents-list');

  await app.getButton(t('documents.search.all')).click();
  await expect(app.getText(t('documents.search.nothingStoredTitle'))).toBeVisible();
  await captureScreen('documents-search-nothing-stored');
  await app.getButton(t('documents.search.nothingStoredAction')).click();

  await new DocumentCardDriver(app, 'rulebook').downloadDocument();
  await setDownloadMode(app, 'interrupted');
  await patternBook.pressAction('download');
  await expect(patternBook.card).toContainText(t('documents.failures.network'));
  await captureScreen('documents-download-failed', DOWNLOAD_WARNING);

  await setDownloadMode(app, 'slow');
  await patternBook.pressAction('retry');
  await expect(patternBook.card.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /\d\d/);
  await captureScreen('documents-downloading');

  await patternBook.openDocument();
  await expect(page.getByRole('progressbar')).toHaveCount(1);
  await captureScreen('documents-viewer-downloading');
  await expectDrawnPage(app, 1);
  await app.getButton(t('common.back')).click();

  await app.setAirplaneMode(true);
  await captureScreen('documents-offline');
  await patternBook.pressAction('remove');
  await captureScreen('documents-remove');
  await app.sheet.getByRole('button', { name: t('common.cancel') }).click();

  await app.getButton(t('documents.search.all')).click();
  await expect(app.getText(t('documents.search.promptTitle'))).toBeVisible();
  await captureScreen('documents-search-empty');
  await page.getByRole('searchbox').fill('dressage');
  await expect(app.getText(t('documents.search.noResultsTitle'))).toBeVisible();
  await captureScreen('documents-search-no-results');
  await page.getByRole('searchbox').fill('poles');
  await expect(page.getByRole('link').first()).toBeVisible();
  await captureScreen('documents-search-results');

  await page.getByRole('link', { name: /Walk over three/ }).click();
  await expectDrawnPage(app, 4);
  await captureScreen('documents-viewer-match');
});

screenTest('public documents and the viewer', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const rulebook = new DocumentCardDriver(app, 'rulebook');
  await page.goto('/sign-in');
  await app.breakBackend('hang');
  await app.getButton(t('account.publicDocuments')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('documents-loading');

  await app.setAirplaneMode(true);
  await page.reload();
  await app.repairBackend();
  await expect(app.getText(t('common.loadError.offlineTitle'))).toBeVisible();
  await captureScreen('documents-offline-without-data');

  await app.setAirplaneMode(false);
  await expect(rulebook.card).toBeVisible();
  await captureScreen('documents-public');

  await setDownloadMode(app, 'captivePortal');
  await rulebook.openDocument();
  await expect(app.getText(t('documents.download.failedTitle'))).toBeVisible();
  await captureScreen('documents-viewer-download-failed', DOWNLOAD_WARNING);

  await setDownloadMode(app, 'corrupt');
  await app.getButton(t('documents.actions.retry')).click();
  await expect(app.getText(t('documents.viewer.corruptTitle'))).toBeVisible();
  await captureScreen('documents-viewer-corrupt', { expectedWarning: /Could not open the PDF/ });

  await setDownloadMode(app, 'normal');
  await app.getButton(t('documents.actions.downloadAgain')).click();
  await expectDrawnPage(app, 1);
  await app.getButton(t('documents.bookmarks.title')).click();
  await captureScreen('documents-bookmarks-empty');
  await app.sheet.getByRole('button', { name: t('documents.bookmarks.add') }).click();
  await app.getButton(t('common.close')).click();

  await app.getButton(new RegExp(t('documents.viewer.goToPage'))).click();
  await app.getField(t('documents.viewer.pageField')).fill('99');
  await app.getButton(t('documents.viewer.go')).click();
  await captureScreen('documents-go-to-page-invalid');
  await app.getField(t('documents.viewer.pageField')).fill('14');
  await app.getButton(t('documents.viewer.go')).click();
  await expectDrawnPage(app, 14);
  await app.getButton(t('documents.bookmarks.add')).click();
  await expect(app.getButton(t('documents.bookmarks.remove'))).toBeVisible();
  await captureScreen('documents-viewer');

  await app.getButton(t('documents.bookmarks.title')).click();
  await captureScreen('documents-bookmarks');
  await app.getButton(t('common.close')).click();

  await app.getButton(t('documents.search.one')).click();
  await page.getByRole('searchbox').fill('judge');
  await expect(app.sheet.getByRole('link').first()).toBeVisible();
  await captureScreen('documents-viewer-search');

  await page.goto('/public-documents/patternbook');
  await expect(app.getText(t('documents.viewer.missingTitle'))).toBeVisible();
  await captureScreen('documents-viewer-missing');
});

screenTest('a scan with a long title and an update', async ({ app, page, captureScreen }) => {
  const { t } = app;
  const rulebook = new DocumentCardDriver(app, 'rulebook');
  const title = 'Rulebook with the supplementary rules of all regional associations';
  await rewriteResponses(page, /:runQuery/, /"Rulebook"/, `"${title}"`);
  await rewriteResponses(page, /:batchGet/, /"Rulebook Rules for.*"/, '"\\f"');
  await app.signIn((await createTestMember()).account);
  await app.openTab(t('documents.title'));
  await rulebook.downloadDocument();
  await rulebook.openDocument();
  await app.getButton(t('documents.search.one')).click();
  await expect(app.getText(t('documents.search.unavailableTitle'))).toBeVisible();
  await captureScreen('documents-search-scan');

  await rewriteResponses(page, /:runQuery/, /"\d{4}\.\d+"/g, '"next"');
  await page.goto('/documents');
  await expect(rulebook.card).toContainText(t('documents.status.hasUpdate'));
  await captureScreen('documents-update');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
