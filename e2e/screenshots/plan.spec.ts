import type { Page } from '@playwright/test';

import { spacing } from '@/theme/metrics';

import { test } from '../support/fixtures';
import { waitUntilIdle } from '../support/idle';
import { createRecord, PLACES_AND_RECENTS, seedStorage } from '../support/storedData';

test('Plan on first run and after a search @main', async ({ app, t, capture }) => {
  await app.open();
  await capture('plan-first-run');

  await app.searchTrip('Libertad Market', 'SM City Bacolod');
  await app.pressButton(t('common.back'));
  await capture('plan-filled');
});

test('Plan with points under 50 m apart', async ({ app, t, capture }) => {
  await app.open();
  await app.pickPlace('from', 'Libertad Market');
  await app.pickPlace('to', 'Libertad Market');
  await app.pressButton(t('plan.search'));
  await capture('plan-too-close');
});

test('Plan with saved places and recent trips', async ({ app, page, capture, sharedServer }) => {
  await seedStorage(page, PLACES_AND_RECENTS);
  await app.open(sharedServer);
  await capture('plan-returning');
});

test('Plan with a point outside the covered area @main', async ({ app, t, page, capture }) => {
  const place = { label: 'Bago Plaza', address: 'Bago', lat: 10.538, lng: 122.836 };
  await seedStorage(page, [createRecord('savedPlace', 0, place)]);
  await app.open();
  await app.pickPlace('from', 'Libertad Market');
  await app.pressButton(place.label);
  await app.pressButton(t('plan.search'));
  await capture('plan-outside-area');
});

/** La Consolacion College, in dp from the Public Plaza. */
const COLLEGE_OFFSET = { x: 49, y: -59 };

/** Returns the screen position of a lone endpoint, which the map centres above the panel. */
async function locateEndpoint(page: Page, topInset: number) {
  await waitUntilIdle(page);
  const credit = await page
    .getByText('© OpenStreetMap')
    .evaluate((element) => element.getBoundingClientRect().bottom);
  const width = await page.evaluate(() => window.innerWidth);
  return { x: width / 2, y: (topInset + credit + spacing.xs) / 2 };
}

test('Plan with a tapped landmark and a held point @main', async ({
  app,
  page,
  t,
  capture,
  safeAreaInsets,
  sharedServer,
}) => {
  await app.open(sharedServer);
  await app.pickPlace('from', 'Bacolod Public Plaza');
  const { x, y } = await locateEndpoint(page, safeAreaInsets.top);

  await page.mouse.click(x + COLLEGE_OFFSET.x, y + COLLEGE_OFFSET.y);
  await app.getButton(t('plan.toHere')).waitFor();
  await capture('plan-landmark-tapped');

  await page.mouse.click(x + 90, y - 10, { delay: 1500 });
  await page.getByText(t('plan.droppedPin')).waitFor();
  await capture('plan-point-held');
});

test('Plan with tapped routes, and a held point far from them', async ({ app, page, capture }) => {
  await app.open();
  await waitUntilIdle(page);
  await page.mouse.click(107, 272);
  await page.getByText(/jeeps pass here/).waitFor();
  await capture('plan-routes-tapped');

  await page.mouse.click(360, 130, { delay: 1500 });
  await capture('plan-no-jeep-nearby');
});
