import type { AppServices } from '@/services/appServices';
import { createDevice, createRelease, type Device } from '@test/fakes/device';
import { createDataset } from '@test/fixtures/dataset';
import { createMapPack } from '@test/fixtures/mapPack';

const HOUR_MS = 60 * 60 * 1000;
const WRONG_CHECKSUM = { checksum: '0'.repeat(64) };

let device: Device;

beforeEach(() => {
  device = createDevice();
});

afterEach(() => jest.restoreAllMocks());

async function launchAndCheck(overrides?: Partial<AppServices>) {
  const app = await device.launchApp(overrides);
  await app.checkForUpdatesIfDue();
  return app;
}

/** Each launch also returns to the foreground once. */
async function launchTenTimes(overrides?: Partial<AppServices>) {
  for (let launchCount = 0; launchCount < 10; launchCount++) {
    const app = await launchAndCheck(overrides);
    await app.checkForUpdatesIfDue();
  }
}

function countDownloads(url: string) {
  return device.server.getRequestedUrls().filter((requestedUrl) => requestedUrl === url).length;
}

function rejectWrite() {
  return Promise.reject(new Error('ENOSPC'));
}

function createFullFileStorage() {
  return { fileStorage: { ...device.fileStorage, writeBytes: rejectWrite } };
}

test.each([
  ['a wrong checksum', WRONG_CHECKSUM],
  ['invalid content', { body: 'routes' }],
  ['a newer schema', { body: '{"schemaVersion":2}' }],
])('ten launches download a release with %s once', async (_, overrides) => {
  device.server.publishDataset(createRelease(2), overrides);
  await launchTenTimes();
  expect(countDownloads('dataset-2.json')).toBe(1);
});

test('ten launches with no free storage for the map pack download it once', async () => {
  device.server.publishDataset(createDataset());
  device.server.publishMapPack(createMapPack());
  await launchTenTimes(createFullFileStorage());
  expect(countDownloads('map-pack-1.json')).toBe(1);
});

test('a phone with no free storage to record a rejection downloads nothing', async () => {
  device.server.publishDataset(createRelease(2));
  await launchTenTimes({ keyValueStorage: { ...device.keyValueStorage, setItem: rejectWrite } });
  expect(countDownloads('dataset-2.json')).toBe(0);
});

test('the limit also holds while the stored release is corrupt', async () => {
  await device.installDataset(createRelease(2));
  device.truncateFiles();
  device.server.publishDataset(createRelease(3), WRONG_CHECKSUM);

  await launchTenTimes();

  expect(countDownloads('dataset-3.json')).toBe(1);
});

test.each([
  { elapsedHours: 23.9, expectedCount: 1 },
  { elapsedHours: 24, expectedCount: 2 },
])(
  '$elapsedHours h after a rejection, the download count is $expectedCount',
  async ({ elapsedHours, expectedCount }) => {
    device.server.publishDataset(createRelease(2), WRONG_CHECKSUM);
    await launchAndCheck();
    const launchTimeMs = Date.now() + elapsedHours * HOUR_MS;
    jest.spyOn(Date, 'now').mockReturnValue(launchTimeMs);

    await launchAndCheck();

    expect(countDownloads('dataset-2.json')).toBe(expectedCount);
  },
);

test('a corrected release installs at the next check', async () => {
  device.server.publishDataset(createRelease(2), WRONG_CHECKSUM);
  await launchTenTimes();

  device.server.publishDataset(createRelease(2));

  expect((await launchAndCheck()).getDataset().version).toBe(2);
});

test('a manual check after space is freed retries at once', async () => {
  device.server.publishDataset(createRelease(2));
  await launchAndCheck(createFullFileStorage());

  const app = await device.launchApp();
  await app.checkForUpdates();

  expect(app.getDataset().version).toBe(2);
});

test('a download that the network failed is retried at the next check', async () => {
  device.server.publishDataset(createRelease(2));
  device.server.bodies.delete('dataset-2.json');
  await launchAndCheck();

  device.server.publishDataset(createRelease(2));

  expect((await launchAndCheck()).getDataset().version).toBe(2);
});

test('failed checks never count as the last check', async () => {
  device.server.publishDataset(createRelease(2), WRONG_CHECKSUM);
  await launchTenTimes();
  expect((await launchAndCheck()).update.getState().lastCheckedAt).toBeNull();
});
