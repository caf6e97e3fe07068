import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { toManilaDate } from '@/domain/dataset/fareRules';

import { SERVER_DIRECTORY } from '../../scripts/support/paths';
import { matchPrefix } from '../support/AppPage';
import { test } from '../support/fixtures';

test('Results with alternatives @main', async ({ app, page, t, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.searchTrip('Libertad Market', 'SM City Bacolod');
  await capture('results-options');

  await app.expandSheet();
  await capture('results-expanded');

  await page
    .getByRole('button', { name: t('results.showOnMap') })
    .nth(1)
    .click();
  await capture('results-alternative-on-map');
});

test('Results under the aircon preference', async ({ app, t, capture }) => {
  await app.open();
  await app.searchTrip('Libertad Market', 'San Diego Pro-Cathedral');
  await app.pressButton(t('results.options.title'));
  await app.pressRadio(t('common.ridePreference.aircon'));
  await capture('options-none-avoided');

  await app.pressButton(t('common.close'));
  await capture('results-no-aircon');
});

test('Results of a short walk', async ({ app, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.searchTrip('888 Chinatown Square', 'Ayala Malls Capitol Central');
  await capture('results-walk-only');
});

test('Results for a destination far from any route', async ({ app, capture }) => {
  await app.open();
  await app.searchTrip('Libertad Market', 'Bacolod-Silay Airport');
  await capture('results-feeder-no-pack');
});

test('Results with feeder trips @main', async ({ app, capture, sharedServer }) => {
  await app.open(sharedServer);
  await app.searchTrip('SM City Bacolod', 'The Ruins');
  await capture('results-feeder');

  await app.pickPlace('from', 'Bacolod-Silay Airport');
  await app.pickPlace('to', 'SM City Bacolod');
  await capture('results-feeder-airport');
  await app.expandSheet();
  await capture('results-feeder-expanded');
});

test('Results between nearby pins with no mapped path', async ({
  app,
  page,
  t,
  capture,
  sharedServer,
}) => {
  await app.open(sharedServer);
  for (const [field, text] of [
    ['from', '10.59541, 123.00406'],
    ['to', '10.59755, 123.00287'],
  ] as const) {
    await app.openPlaceSearch(field);
    await page.getByPlaceholder(/.+/).filter({ visible: true }).fill(text);
    await app.pressButton(new RegExp(text));
  }
  await app.pressButton(t('plan.search'));
  await capture('results-no-mapped-path');
});

test('Results on an unconfirmed route, late at night', async ({ app, page, capture }) => {
  await page.clock.setSystemTime('2027-01-09T22:30:00+08:00');
  await app.open();
  await app.searchTrip('BREDCO Port', 'Ceres North Terminal');
  await capture('results-unconfirmed-late-night');

  await app.pickPlace('to', 'BREDCO Port');
  await capture('results-too-close');
});

test('Every screen with a notice', async ({ app, t, capture, server }) => {
  const directory = test.info().outputPath('data');
  const today = toManilaDate(Date.now());
  const text = 'Lacson Street is closed for a parade. Jeeps go by Hilado Street.';
  cpSync(path.join(SERVER_DIRECTORY, 'data'), directory, { recursive: true });
  writeFileSync(
    path.join(directory, 'notices.csv'),
    `id,route_ids,start_date,end_date,text,source\nparade,bata-libertad,${today},${today},${text},Example\n`,
  );
  await server.runCommand('publish', directory);
  await app.open(server);
  await capture('plan-notice');

  await app.searchTrip('Libertad Market', 'Robinsons Place Bacolod');
  await capture('results-notice');
  await app.pressButton(`${t('notices.title', { count: 1 })}: ${text}`);
  await capture('notice-sheet');

  await app.pressButton(t('common.close'));
  await app.pressButton(matchPrefix(t('results.recommended')));
  await capture('trip-notice');

  await app.open(server);
  await app.openTab('routes');
  await app.pressButton(matchPrefix('2,'));
  await capture('route-detail-notice');
});

test('Results with the only route avoided', async ({ app, t, capture }) => {
  await app.open();
  await app.openTrip('Libertad Market', 'Murcia Town Plaza');
  await app.expandSheet();
  await app.pressButton(`${t('trip.avoidRoute')}: MUR`);
  await capture('results-all-avoided');

  await app.pressButton(t('results.options.title'));
  await capture('options-avoided');
});

test('Results with only a detour', async ({ app, t, capture }) => {
  await app.open();
  await app.searchTrip('Taculing Barangay Hall', 'Tangub Parish Church');
  await capture('results-detour-only');

  await app.pressButton(t('results.noTrip.showLongWayRound'));
  await capture('results-long-way-round');
});
