import { datasetArtifact } from '@/services/updater/artifacts';
import { createDevice, createRelease, type Device } from '@test/fakes/device';
import { createDataset } from '@test/fixtures/dataset';

let device: Device;

beforeEach(async () => {
  device = createDevice();
  await device.installDataset(createRelease(2));
});

afterEach(() => jest.restoreAllMocks());

test('the installed dataset is active from the first screen', async () => {
  expect((await device.launchApp()).getDataset()).toEqual(createRelease(2));
});

test('an app upgrade with a newer bundled dataset replaces the installed one', async () => {
  const app = await device.launchApp({ bundledDataset: createRelease(3) });
  expect(app.getDataset()).toEqual(createRelease(3));
  expect(device.fileStorage.files.size).toBe(0);
});

test('an installed dataset of another schema version is not used', async () => {
  jest.replaceProperty(datasetArtifact, 'schemaVersion', 2);
  expect((await device.launchApp()).getDataset()).toEqual(createDataset());
});

test('a missing file falls back to the bundled dataset', async () => {
  device.fileStorage.files.clear();
  expect((await device.launchApp()).getDataset()).toEqual(createDataset());
});

test('a file that is still valid JSON after corruption falls back to the bundled dataset', async () => {
  const [name] = await device.fileStorage.listNames();
  const text = await device.fileStorage.readText(name);
  await device.fileStorage.writeBytes(name, Buffer.from(text.replace('"baseKm":4', '"baseKm":5')));

  expect((await device.launchApp()).getDataset()).toEqual(createDataset());
});

test('a corrupt dataset is downloaded again without the 24-hour wait', async () => {
  device.truncateFiles();
  const app = await device.launchApp();

  await app.checkForUpdatesIfDue();

  expect(app.getDataset()).toEqual(createRelease(2));
});

test('a launch that cannot read the release record keeps the file for the next launch', async () => {
  const getItem = () => Promise.reject(new Error('SQLITE_BUSY'));
  await device.launchApp({ keyValueStorage: { ...device.keyValueStorage, getItem } });

  expect((await device.launchApp()).getDataset()).toEqual(createRelease(2));
});
