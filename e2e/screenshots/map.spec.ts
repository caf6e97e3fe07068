import type { Page } from '@playwright/test';

import { SETTLE_DELAY_MS } from '@/domain/map/camera';

import { test } from '../support/fixtures';
import { waitUntilIdle } from '../support/idle';

/** Drags the map to the right from a point that no panel covers. */
async function dragMap(page: Page, distanceX: number) {
  await page.mouse.move(20, 150);
  await page.mouse.down();
  await page.mouse.move(20 + distanceX, 150, { steps: 2 });
  await page.mouse.up();
}

test('Map pick @main', async ({ app, t, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.openPlaceSearch('to');
  await app.pressButton(t('common.pickOnMap'));
  await capture('map-pick-settled');
});

test('Map pick without the map pack @main', async ({ app, page, t, capture }) => {
  await app.open();
  await app.pickPlace('from', 'Pope John Paul II Tower');
  await app.openPlaceSearch('from');
  await app.pressButton(t('common.pickOnMap'));
  await capture('map-pick-no-pack');

  for (let dragIndex = 0; dragIndex < 3; dragIndex++) {
    await dragMap(page, 280);
  }
  await page.getByText(t('common.outsideArea')).waitFor();
  await capture('map-pick-outside');
});

test('Map pick while the map moves', async ({ app, page, t, capture }) => {
  await app.open();
  await app.openPlaceSearch('to');
  await app.pressButton(t('common.pickOnMap'));
  await waitUntilIdle(page);

  // Discards the timer that settles the pin, so that the state lasts for both captures.
  await page.evaluate((settleDelayMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === settleDelayMs ? 0 : startTimer(callback, delayMs),
    });
  }, SETTLE_DELAY_MS);
  await dragMap(page, 60);
  await capture('map-pick-moving');
});

test('Trip without the map pack', async ({ app, capture }) => {
  await app.open();
  await app.openTrip('University of St. La Salle', 'SM City Bacolod');
  await capture('map-trip-no-pack');
});
