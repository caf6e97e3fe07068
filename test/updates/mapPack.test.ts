import { createDevice, createRelease, type Device } from '@test/fakes/device';
import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { createMapPack } from '@test/fixtures/mapPack';

let device: Device;
let app: Awaited<ReturnType<Device['launchApp']>>;

beforeEach(async () => {
  device = createDevice();
  device.server.publishMapPack(createMapPack());
  app = await device.installDataset(createDataset());
  device.server.downloadFile.mockClear();
});

test('a new pack installs without a dataset download', async () => {
  device.server.publishMapPack(createMapPack({ version: 2 }));

  expect(await app.checkForUpdates()).toEqual({ isMapPackInstalled: true });
  expect(device.server.getRequestedUrls()).toEqual(['manifest.json', 'map-pack-2.json']);
});

test('place search covers a new pack as soon as the check returns', async () => {
  const places = [createLandmark('Riverside Bakery', 100, 100)];
  device.server.publishMapPack(createMapPack({ version: 2, places }));

  await app.checkForUpdates();

  expect(app.dataset.getState().gazetteer?.search('bakery')[0].label).toBe('Riverside Bakery');
});

test('a fare change does not download the pack again', async () => {
  device.server.publishDataset(createRelease(2));
  await app.checkForUpdates();
  expect(device.server.getRequestedUrls()).toEqual(['manifest.json', 'dataset-2.json']);
});

test('a fare change reuses the street graph', async () => {
  const { walkModel, routeIndex } = app.dataset.getState();
  device.server.publishDataset(createRelease(2));

  await app.checkForUpdates();

  expect(app.dataset.getState().routeIndex).not.toBe(routeIndex);
  expect(app.dataset.getState().walkModel).toBe(walkModel);
});

test('a landmark change rebuilds the walk model, whose directions name landmarks', async () => {
  const { walkModel } = app.dataset.getState();
  device.server.publishDataset(createDataset({ version: 2, landmarks: [] }));

  await app.checkForUpdates();

  expect(app.dataset.getState().walkModel).not.toBe(walkModel);
});

test('the stored pack loads after the first screen', async () => {
  const restartedApp = await device.launchApp();
  expect(restartedApp.dataset.getState().streetMap).toBeNull();

  await restartedApp.finishLoading();

  expect(restartedApp.dataset.getState().streetMap?.streetCount).toBeGreaterThan(0);
});

test('at launch, the planner gets the streets before place search is built', async () => {
  const restartedApp = await device.launchApp();
  const onChange = jest.fn();
  restartedApp.dataset.subscribe(({ streetMap, routeIndex, gazetteer }) => {
    onChange([streetMap, routeIndex, gazetteer].map(Boolean));
  });

  await restartedApp.finishLoading();

  expect(onChange.mock.calls).toEqual([[[true, true, false]], [[true, true, true]]]);
});

test('a new pack and its indexes replace the old ones in one write', async () => {
  device.server.publishMapPack(createMapPack({ version: 2 }));
  const onChange = jest.fn();
  app.dataset.subscribe(onChange);

  await app.checkForUpdates();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a pack that cannot be decoded leaves the installed one in place', async () => {
  device.server.publishMapPack(createMapPack({ version: 2, nodeCount: 1 }));
  expect(await app.checkForUpdates()).toEqual({ mapPackFailure: 'invalidContent' });

  const restartedApp = await device.launchApp();
  await restartedApp.finishLoading();
  expect(restartedApp.dataset.getState().mapPackInfo?.version).toBe(1);
});

test('a failed pack does not block a dataset update', async () => {
  device.server.publishDataset(createRelease(2));
  device.server.publishMapPack(createMapPack({ version: 2 }), { checksum: '0'.repeat(64) });

  expect(await app.checkForUpdates()).toMatchObject({ mapPackFailure: 'checksumMismatch' });
  expect(app.getDataset().version).toBe(2);
});

test('a corrupt stored pack is downloaded again', async () => {
  device.truncateFiles();
  const restartedApp = await device.launchApp();

  await restartedApp.checkForUpdatesIfDue();

  expect(device.server.getRequestedUrls()).toContain('map-pack-1.json');
  expect(restartedApp.dataset.getState().mapPackInfo?.version).toBe(1);
});
