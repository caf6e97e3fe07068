import { cpSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';

import { SERVER_DIRECTORY } from '../../scripts/support/paths';
import { matchPrefix, type AppPage } from '../support/AppPage';
import { test } from '../support/fixtures';

async function openRoute(app: AppPage, page: Page, t: Translate, code: string) {
  await app.openTab('routes');
  await page.getByPlaceholder(t('routes.searchPlaceholder')).fill(code);
  await app.pressButton(matchPrefix(`${code},`));
}

async function scrollToHeading(page: Page, name: string) {
  // Without `container`, the sheet's frame scrolls too.
  const options = { block: 'start', container: 'nearest' } as const;
  const heading = page.getByRole('heading', { name, exact: true });
  await heading.evaluate(
    (element, scrollOptions) => element.scrollIntoView(scrollOptions),
    options,
  );
}

test('Routes @main', async ({ app, page, t, capture }) => {
  await app.open();
  await app.openTab('routes');
  await page.getByRole('switch').first().click();
  await capture('routes-all');

  const searchField = page.getByPlaceholder(t('routes.searchPlaceholder'));
  await searchField.fill('SM');
  await capture('routes-search');

  await searchField.fill('CHMSU Alijis');
  await capture('routes-nearest');

  await searchField.fill('Boracay');
  await capture('routes-no-match');
});

test('Routes filters', async ({ app, t, capture }) => {
  await app.open();
  await app.openTab('routes');
  await app.pressButton(t('common.vehicle.modern'));
  await capture('routes-aircon');

  await app.pressButton(t('routes.nearMe'));
  await capture('routes-near-me');
});

test('Route detail @main', async ({ app, page, t, capture, sharedServer }) => {
  await app.open(sharedServer);
  await openRoute(app, page, t, '2');
  await capture('route-detail-traced');

  await app.expandSheet();
  await capture('route-detail-fares');

  await scrollToHeading(page, t('routes.itinerary'));
  await capture('route-detail-streets');
});

test('Route detail without the map pack @main', async ({ app, page, t, capture }) => {
  await app.open();
  await openRoute(app, page, t, 'TAL');
  await capture('route-detail-estimated');

  await app.expandSheet();
  await page.getByRole('switch').click();
  await capture('route-detail-avoided');

  await scrollToHeading(page, t('routes.fares'));
  await capture('route-detail-estimated-fare');
});

test('Route detail with an upcoming fare', async ({ app, page, t, capture, server }) => {
  const directory = test.info().outputPath('data');
  cpSync(path.join(SERVER_DIRECTORY, 'data'), directory, { recursive: true });
  cpSync(
    path.join(SERVER_DIRECTORY, 'examples/fares-upcoming.csv'),
    path.join(directory, 'fares.csv'),
  );
  await server.runCommand('publish', directory, '--yes');
  await app.open(server);
  await openRoute(app, page, t, '2');
  await app.expandSheet();
  await scrollToHeading(page, t('routes.fares'));
  await capture('route-detail-upcoming-fare');
});

test('Route detail of doubtful data', async ({ app, page, t, capture }) => {
  await app.open();
  await openRoute(app, page, t, '23');
  await app.expandSheet();
  await capture('route-detail-unconfirmed');

  await app.pressButton(t('common.back'));
  await openRoute(app, page, t, '22');
  await app.expandSheet();
  await capture('route-detail-unmapped-end');

  await app.getButton(t('routes.report.button')).scrollIntoViewIfNeeded();
  await capture('route-detail-report');
});
