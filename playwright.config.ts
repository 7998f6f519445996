import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '@/dev/chromium';
import { LOOPBACK_HOST, PORTS } from '@/dev/emulators';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  // The first call of a function starts a process in the emulator, which takes seconds.
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${PORTS.preview}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'dark',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
