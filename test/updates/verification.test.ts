import { createDevice, createRelease } from '@test/fakes/device';
import { createDataset } from '@test/fixtures/dataset';

const RELEASE = createRelease(2);

function encodeRelease(fields: object) {
  return JSON.stringify({ ...RELEASE, ...fields });
}

test.each([
  ['a bad checksum', { checksum: '0'.repeat(64) }, 'checksumMismatch'],
  ['a body that is not JSON', { body: 'routes' }, 'invalidContent'],
  ['a missing field', { body: encodeRelease({ routes: undefined }) }, 'invalidContent'],
  ['a broken reference', { body: encodeRelease({ fareRules: [] }) }, 'invalidContent'],
  [
    'a version other than the manifest’s',
    { body: encodeRelease({ version: 3 }) },
    'invalidContent',
  ],
  ['a newer schema version', { body: '{"schemaVersion":2}' }, 'newerSchema'],
])('refuses a release with %s', async (_, overrides, expectedFailure) => {
  const { server, launchApp, fileStorage } = createDevice();
  server.publishDataset(RELEASE, overrides);
  const app = await launchApp();

  expect(await app.checkForUpdates()).toEqual({ datasetFailure: expectedFailure });
  expect(app.getDataset()).toEqual(createDataset());
  expect(fileStorage.files.size).toBe(0);
});

test.each([
  [
    'unknown fields',
    encodeRelease({
      alerts: [],
      routes: RELEASE.routes.map((route) => ({ ...route, operator: 'A' })),
    }),
  ],
  ['a byte order mark', `\ufeff${encodeRelease({})}`],
])('accepts a release with %s', async (_, body) => {
  const { server, launchApp } = createDevice();
  server.publishDataset(RELEASE, { body });

  await (await launchApp()).checkForUpdates();

  expect((await launchApp()).getDataset()).toMatchObject(RELEASE);
});

test.each([5, 4])('does not download version %i over version 5', async (version) => {
  const { server, launchApp } = createDevice();
  server.publishDataset(createRelease(version));
  const app = await launchApp({ bundledDataset: createRelease(5) });

  expect(await app.checkForUpdates()).toEqual({});
  expect(server.getRequestedUrls()).toEqual(['manifest.json']);
});

test('keeps the installed file when the manifest offers it under a higher version', async () => {
  const { server, installDataset, launchApp } = createDevice();
  const app = await installDataset(RELEASE);
  server.publishDataset(RELEASE, { version: 3 });

  expect(await app.checkForUpdates()).toEqual({ datasetFailure: 'invalidContent' });
  expect((await launchApp()).getDataset()).toEqual(RELEASE);
});
