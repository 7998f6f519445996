import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './test';

const NOTCHED_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

/** Chromium logs every failed request, also those that a scenario fails on purpose. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource|@firebase\/firestore/;

interface CaptureOptions {
  /** Console warnings that the scenario causes on purpose. */
  expectedWarning?: RegExp;
}

type CaptureScreen = (name: string, options?: CaptureOptions) => Promise<void>;

/**
 * Provides `captureScreen`, which writes `screenshots/<project>/<name>.png` and fails the test on a
 * serious accessibility finding, or on a console error or warning since the previous capture.
 */
export const screenTest = test.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ app: { page }, viewport }, use, { project }) => {
    const consoleProblems: string[] = [];
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !FAILED_REQUEST_MESSAGE.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });
    const devTools = await page.context().newCDPSession(page);
    const insets = viewport?.width === 390 ? NOTCHED_INSETS : SMALL_PHONE_INSETS;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await use(async (name, { expectedWarning } = {}) => {
      await page.evaluate(async () => {
        window.scrollTo(0, 0);
        await document.fonts.ready;
      });
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });

      const { violations } = await new AxeBuilder({ page }).include('body').analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
      expect.soft(findings, `accessibility of ${name}`).toEqual([]);

      const unexpected = consoleProblems.splice(0).filter((text) => !expectedWarning?.test(text));
      expect.soft(unexpected, `console of ${name}`).toEqual([]);
    });
  },
});
