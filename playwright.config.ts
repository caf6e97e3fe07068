import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from './e2e/support/fixtures';
import { findChromium } from './scripts/support/chromium';
import { BUILD_DIRECTORY } from './scripts/support/paths';

const SCREENSHOT_OPTIONS = {
  deviceScaleFactor: 2,
  contextOptions: { reducedMotion: 'reduce' },
  // The time that the drawn status bar shows.
  startTime: '07:30',
} as const;

export default defineConfig<PhoneOptions>({
  outputDir: path.join(BUILD_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    baseURL: process.env.PAKADTO_PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Manila',
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots-standard',
      testDir: 'e2e/screenshots',
      use: SCREENSHOT_OPTIONS,
    },
    {
      name: 'screenshots-compact',
      testDir: 'e2e/screenshots',
      grep: /@main/,
      use: {
        ...SCREENSHOT_OPTIONS,
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
        language: 'hil',
        fontScale: 2,
      },
    },
  ],
});
