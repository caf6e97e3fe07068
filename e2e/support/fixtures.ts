/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { toManilaDate } from '@/domain/dataset/fareRules';
import type { Language } from '@/i18n/language';
import { translators, type Translate } from '@/i18n/translate';

import { AppPage } from './AppPage';
import { installMediaChangeRelay, setColorScheme } from './colorScheme';
import { withDatasetServer, type DatasetServer } from './datasetServer';
import { emulateFontScale } from './fontScale';
import { waitUntilIdle } from './idle';
import { BUILD_DIRECTORY, HAS_SHARED_DATA } from '../../scripts/support/paths';

const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');

export interface PhoneOptions {
  language: Language;
  fontScale: number;
  /** Today's time in Asia/Manila at which the page's clock starts, as HH:MM. Null is the real one. */
  startTime: string | null;
  safeAreaInsets: { top: number; bottom: number };
}

interface TestFixtures {
  app: AppPage;
  /** Translates into the phone's language. */
  t: Translate;
  /** This test's own server. */
  server: DatasetServer;
  /** Saves the current screen in light and dark. */
  capture: (name: string) => Promise<void>;
}

interface WorkerFixtures {
  /** A server that tests share and must not change. It has the map pack where ../shared exists. */
  sharedServer: DatasetServer;
}

export const test = baseTest.extend<PhoneOptions & TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  startTime: [null, { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  locale: ({ language }, provide) => provide(`${language}-PH`),
  t: ({ language }, provide) => provide(translators[language]),

  app: async ({ page, t, fontScale, safeAreaInsets, startTime }, provide) => {
    if (startTime) await page.clock.setSystemTime(`${toManilaDate(Date.now())}T${startTime}+08:00`);
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
    await installMediaChangeRelay(page);
    // Against a running Metro, an edit to a source file must not reload the page.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    page.on('console', (message) => {
      if (message.type() === 'error') console.error(`Browser console: ${message.text()}`);
    });
    await provide(new AppPage(page, t));
    expect(uncaughtErrors).toEqual([]);
  },

  server: ({}, provide) => withDatasetServer(provide),

  sharedServer: [
    ({}, provide) =>
      withDatasetServer(async (server) => {
        if (HAS_SHARED_DATA) await server.publishMapPack();
        await provide(server);
      }),
    { scope: 'worker', timeout: 300_000 },
  ],

  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      const directory = path.join(SCREENSHOT_DIRECTORY, project.name.replace('screenshots-', ''));
      await page.addStyleTag({ path: path.join(__dirname, 'systemBars.css') });
      for (const colorScheme of ['light', 'dark'] as const) {
        await setColorScheme(page, colorScheme);
        await waitUntilIdle(page);
        await page.screenshot({ path: path.join(directory, `${name}-${colorScheme}.png`) });
      }
    }),
});

export { expect };
