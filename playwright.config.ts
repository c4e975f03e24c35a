import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [{ name: 'tests' }, { name: 'benchmark', testMatch: 'benchmark.ts', timeout: 900_000 }],
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en',
    launchOptions: {
      executablePath: findChromium(),
      // Phones do not hint glyphs. Hinting would change text widths.
      args: ['--font-render-hinting=none'],
    },
  },
});
