import { test as base, expect } from '@playwright/test';

import { LOOPBACK_HOST } from '@/dev/emulators';
import { createTranslator, selectLanguage } from '@/utils/translator';

import { AppDriver } from './app-driver';

/** Provides `app`, and fails a test during which the page threw an uncaught error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, locale }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await context.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== LOOPBACK_HOST,
      (route) => route.abort(),
    );
    // Against `npm run dev`, this keeps Fast Refresh from reloading the page during a test.
    await context.routeWebSocket(/\/(hot|message)/, () => undefined);
    // Otherwise the explanation of reminders would open in every test that saves something.
    await context.addInitScript(() => {
      localStorage['preview/notificationPermission'] ??= '"granted"';
    });

    await use(new AppDriver(page, createTranslator(selectLanguage([locale ?? 'en'])).t));

    expect(uncaughtErrors).toEqual([]);
  },
});
