import { createDevice, createRelease, type Device } from '@test/fakes/device';
import { createDataset, createPlace } from '@test/fixtures/dataset';

let device: Device;

beforeEach(async () => {
  device = createDevice();
  const { preferences, saved } = await device.installDataset(createRelease(2));
  preferences.getState().setRouteAvoided('12b', true);
  preferences.getState().setRouteAvoided('v2', true);
  saved.getState().addPlace('Home', createPlace('Pin', 2000, 7000), { address: 'Bacolod' });
});

async function getStoredAvoidedIds() {
  return (await device.launchApp()).preferences.getState().avoidedRouteIds;
}

test('an update drops the avoided routes that disappeared', async () => {
  await device.installDataset(createRelease(3));
  expect(await getStoredAvoidedIds()).toEqual(['12b']);
});

test('a check that confirms a newer bundled dataset drops them too', async () => {
  device.server.publishDataset(createRelease(3));
  await (await device.launchApp({ bundledDataset: createRelease(3) })).checkForUpdates();
  expect(await getStoredAvoidedIds()).toEqual(['12b']);
});

test('a failed update keeps the avoided routes', async () => {
  device.server.publishDataset(createRelease(3), { checksum: '0'.repeat(64) });
  await (await device.launchApp()).checkForUpdates();
  expect(await getStoredAvoidedIds()).toEqual(['12b', 'v2']);
});

test('a fallback keeps the avoided routes, even when a stale manifest matches it', async () => {
  device.truncateFiles();
  device.server.publishDataset(createDataset());
  await (await device.launchApp()).checkForUpdates();
  expect(await getStoredAvoidedIds()).toEqual(['12b', 'v2']);
});

test('an update leaves the saved places untouched', async () => {
  await device.installDataset(createRelease(3));
  expect((await device.launchApp()).saved.getState().places).toMatchObject([{ label: 'Home' }]);
});
