import { expect } from '@playwright/test';

import { createSamplePdf } from '@/dev/documents/sample-documents';
import { createTextPdf, TestPublisher } from '@/dev/testing/documents';
import { createTestMember } from '@/dev/testing/fixtures';
import type { AssociationDocument } from '@/domain/documents/document';

import { DocumentCardDriver, expectDrawnPage } from './support/documents';
import { test } from './support/test';

let publisher: TestPublisher;
let rulebook: AssociationDocument;
let driver: DocumentCardDriver;

test.beforeEach(async ({ app }) => {
  publisher = new TestPublisher();
  await publisher.start();
  const pdf = await createSamplePdf('rulebook', '2026.1');
  rulebook = await publisher.publishDocument(pdf, { publishedAt: '2026-01-15' });
  driver = new DocumentCardDriver(app, rulebook.id);
  await app.signIn((await createTestMember()).account);
  await app.openTab('Documents');
  await driver.downloadDocument();
});

test.afterEach(() => publisher.stop());

test('check 11: a downloaded rulebook shows pages and is searchable in airplane mode', async ({
  app,
  page,
}) => {
  await app.setAirplaneMode(true);
  await page.reload();

  await driver.openDocument();
  await expectDrawnPage(app, 1);
  await app.getButton('Search this document').click();
  await page.getByRole('searchbox').fill('ZUGEL');
  await page.getByRole('link', { name: /Page 22.*Zügel/ }).click();

  await expectDrawnPage(app, 22);
  await expect(app.getText('Page 22 of 22')).toBeVisible();
});

test('check 12: a newer rulebook is offered, and its date shows after the update', async ({
  app,
  page,
}) => {
  await app.openTab('Profile');
  const changes = { version: '2', publishedAt: '2026-11-02' };
  await publisher.publishVersion(rulebook, await createTextPdf(['Amended rules']), changes);

  await app.openTab('Documents');
  await expect(driver.card).toContainText('Update available');
  await expect(driver.card).toContainText('Version of 15 Jan 2026');
  await expect(page.getByRole('tab', { name: 'Documents, Update available' })).toBeVisible();
  await driver.pressAction('update');

  await expect(driver.card).toContainText('Version of 2 Nov 2026');
  await expect(driver.card).not.toContainText('Update available');
});

test('the viewer reopens at the last page after a restart', async ({ app, page }) => {
  await driver.openDocument();
  await expectDrawnPage(app, 1);
  await page.getByRole('img', { name: 'PDF page 1', exact: true }).hover();
  await page.mouse.wheel(0, 1_100);
  await expect(app.getText('Page 3 of 22')).toBeVisible();
  await app.getButton('Back').click();
  await expect(driver.card).toBeVisible();

  await app.restartAt('/documents');
  await driver.openDocument();

  await expectDrawnPage(app, 3);
});
