import type { BrowserContext, Page, Request } from '@playwright/test';

import { translators } from '@/i18n/translate';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { setScenario } from './support/scenario';
import { HAS_SHARED_DATA } from '../scripts/support/paths';

/** The preview's page, code and fonts, which a phone has installed. */
const APP_FILE_PATTERN = /^\/($|_expo\/|assets\/|index\.tsx\.bundle$)/;
/** Chromium adds these headers to every request. */
const BROWSER_HEADER_PATTERN =
  /^(accept-(encoding|language)|connection|host|origin|referer|sec-.*|user-agent)$/;

const APP_HEADERS = { accept: 'application/json, text/plain, */*', 'cache-control': 'no-cache' };

/** Returns a list that receives every network request, except those for the app's own files. */
function recordRequests(context: BrowserContext, previewUrl?: string) {
  const requests: Request[] = [];
  context.on('request', (request) => {
    const { origin, pathname, protocol } = new URL(request.url());
    const isAppFile = origin === previewUrl && APP_FILE_PATTERN.test(pathname);
    if (protocol !== 'blob:' && !isAppFile) requests.push(request);
  });
  return requests;
}

async function describeRequest(request: Request) {
  const headerEntries = Object.entries(await request.allHeaders());
  return {
    method: request.method(),
    url: request.url(),
    headers: Object.fromEntries(
      headerEntries.filter(([name]) => !BROWSER_HEADER_PATTERN.test(name)),
    ),
    body: request.postData(),
  };
}

async function travelFromCurrentLocation(app: AppPage, page: Page) {
  await app.openPlaceSearch('from');
  await app.pressButton('Use current location');
  await app.pickPlace('to', 'Robinsons Place Bacolod');
  await app.pressButton('Search');
  await app.pressButton(/^Recommended/);
  await app.pressButton('Start guidance');
  await app.getButton('End').waitFor();
  await setScenario(page, { isPlaying: true, playbackRate: 300 });
  await page.getByText(translators.en('guidance.arrived')).first().waitFor({ timeout: 120_000 });
}

test('a full trip requests only the manifest and its files, with no user data', async ({
  app,
  baseURL,
  context,
  page,
  sharedServer,
}) => {
  const requests = recordRequests(context, baseURL);

  await app.open(sharedServer);
  await travelFromCurrentLocation(app, page);

  const fileNames = HAS_SHARED_DATA ? ['manifest.json', 'map-pack-1.json'] : ['manifest.json'];
  expect(await Promise.all(requests.map(describeRequest))).toEqual(
    fileNames.map((fileName) => ({
      method: 'GET',
      url: `${sharedServer.url}/${fileName}`,
      headers: APP_HEADERS,
      body: null,
    })),
  );
});
