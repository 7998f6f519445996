import { defineConfig } from '@playwright/test';

import acceptanceConfig from './playwright.config';

export default defineConfig(acceptanceConfig, {
  testDir: 'e2e/screens',
  testMatch: '*.screens.ts',
  timeout: 240_000,
  projects: [
    { name: 'dark' },
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'german-small', use: { locale: 'de-DE', viewport: { width: 320, height: 568 } } },
  ],
});
