import { appendFileSync, copyFileSync, cpSync } from 'node:fs';
import path from 'node:path';

import { bundledDataset } from '@/services/bundledDataset';

import type { AppPage } from './support/AppPage';
import type { DatasetServer } from './support/datasetServer';
import { expect, test } from './support/fixtures';
import { SERVER_DIRECTORY } from '../scripts/support/paths';

const NEW_ROUTE_LINES = {
  'routes.csv': [
    'bata-ruins,99,Bata - Ruins,Bata - Ruins,city,traditional,bidirectional,#0E7490,city,yes,estimated,Test,2027-01-05,',
  ],
  'terminals.csv': ['bata-ruins,Bata,10.70102,122.97563', 'bata-ruins,Ruins,10.70921,122.98266'],
  'paths/bata-ruins.csv': ['lat,lng,street', '10.70102,122.97563,', '10.70921,122.98266,'],
};

/** Publishes server/data with route 99, and with the 2026 fares, which start at ₱14. */
async function publishUpdate(server: DatasetServer) {
  const directory = test.info().outputPath('data');
  cpSync(path.join(SERVER_DIRECTORY, 'data'), directory, { recursive: true });
  copyFileSync(
    path.join(SERVER_DIRECTORY, 'examples/fares-2026-09-28.csv'),
    path.join(directory, 'fares.csv'),
  );
  for (const [fileName, lines] of Object.entries(NEW_ROUTE_LINES)) {
    appendFileSync(path.join(directory, fileName), `${lines.join('\n')}\n`);
  }
  await server.runCommand('publish', directory);
}

async function checkForUpdates(app: AppPage) {
  await app.openTab('settings');
  await app.pressButton('Check for route updates');
}

test('a published route is planned at the new fare without a restart', async ({
  app,
  page,
  server,
}) => {
  await app.open(server);
  await publishUpdate(server);

  await checkForUpdates(app);
  await expect(page.getByText('1 new route, fares updated', { exact: true })).toBeVisible();

  await app.openTab('plan');
  await app.searchTrip('Bata National High School', 'The Ruins');
  await expect(app.getButton(/^Recommended/)).toHaveAccessibleName(/99 \(Bata – Ruins\).* ₱14,/);
});

test('the dataset and the map pack survive a restart without the server', async ({
  app,
  page,
  server,
}) => {
  await app.open(server);
  await server.publishMapPack();
  await publishUpdate(server);
  await checkForUpdates(app);
  await page.getByText('street map downloaded').waitFor();

  await server.stop();
  await app.open();
  await app.openTab('settings');

  await expect(page.getByText(/^Version \d+/)).toContainText([
    `Version ${bundledDataset.version + 1} `,
    'Version 1 ',
  ]);
});
