import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';

import { bundledDataset } from '@/services/bundledDataset';

import { test } from '../support/fixtures';
import { postponeLongTimers } from '../support/timers';

const { version, routes, fareRules } = bundledDataset;

const NEXT_DATASET = {
  ...bundledDataset,
  version: version + 1,
  routes: [...routes, ...routes.slice(0, 2).map((route) => ({ ...route, id: `${route.id}-b` }))],
  fareRules: fareRules.map((rule) => ({ ...rule, baseFare: rule.baseFare + 1 })),
};

/** Serves a manifest that names `NEXT_DATASET`. Returns a function that completes the download. */
async function serveDelayedRelease(page: Page) {
  const body = JSON.stringify(NEXT_DATASET);
  const checksum = createHash('sha256').update(body).digest('hex');
  const manifest = {
    version: NEXT_DATASET.version,
    publishedAt: NEXT_DATASET.publishedAt,
    checksum,
    url: 'next.json',
  };
  let completeDownload = () => Promise.resolve();
  await page.route('**/manifest.json', (route) => route.fulfill({ json: manifest }));
  await page.route('**/next.json', (route) => {
    completeDownload = () => route.fulfill({ body });
  });
  return () => completeDownload();
}

test.beforeEach(({ page }) => postponeLongTimers(page));

test('Settings @main', async ({ app, capture, page, sharedServer, t }) => {
  await app.open(sharedServer);
  await app.openTab('settings');
  await page.getByText(t('settings.neverChecked')).waitFor({ state: 'hidden' });
  await capture('settings');

  await app.pressButton(t('settings.checkForUpdates'));
  await capture('settings-up-to-date');
});

test('Settings during a check', async ({ app, capture, page, t }) => {
  await page.route('**/manifest.json', () => undefined);
  await app.open();
  await app.openTab('settings');
  await app.pressButton(t('settings.checkForUpdates'));
  await capture('settings-checking');
});

test('Settings during and after an update', async ({ app, capture, page, t }) => {
  await app.open();
  await app.openTab('settings');
  const completeDownload = await serveDelayedRelease(page);
  await app.pressButton(t('settings.checkForUpdates'));
  await app.getButton(t('settings.downloadingDataset')).waitFor();
  await capture('settings-downloading');

  await completeDownload();
  await app.getButton(t('settings.checkForUpdates')).waitFor();
  await capture('settings-updated');
});

test('Settings offline @main', async ({ app, capture, context, t }) => {
  await app.open();
  await app.openTab('settings');
  await context.setOffline(true);
  await app.pressButton(t('settings.checkForUpdates'));
  await capture('settings-offline');
});

test('Settings in Filipino', async ({ app, capture, t }) => {
  await app.open();
  await app.openTab('settings');
  await app.pressRadio(t('common.ridePreference.aircon'));
  await app.pressRadio(t('settings.passengerType.discounted'));
  await app.pressRadio('Filipino');
  await capture('settings-filipino');
});
