import { act, screen, waitFor } from '@testing-library/react-native';

import { createConnectivityStore } from '@/services/connectivity';
import { createDevice, createRelease, waitForWrites, type Device } from '@test/fakes/device';
import { renderApp } from '@test/renderApp';
import { emitAppState } from '@test/systemEvents';
import { openTab, openTrip, pressButton, searchTrip } from '@test/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

let device: Device;
let connectivity: ReturnType<typeof createConnectivityStore>;

beforeEach(() => {
  device = createDevice();
  connectivity = createConnectivityStore();
  jest.useFakeTimers({ advanceTimers: true });
});

afterEach(() => jest.useRealTimers());

async function renderAppOnDevice() {
  const { keyValueStorage, fileStorage, server } = device;
  await renderApp({
    keyValueStorage,
    fileStorage,
    connectivity,
    downloadFile: server.downloadFile,
  });
}

test('the check at launch installs an update without a toast', async () => {
  device.server.publishDataset(createRelease(2));
  await renderAppOnDevice();
  await openTab('Settings');

  await screen.findByText(/^Last checked/);

  expect(screen.getByText(/^Version 2/)).toBeOnTheScreen();
  expect(screen.queryByText(/new route/)).toBeNull();
});

test('a return to the foreground after 24 h checks again', async () => {
  await device.installDataset(createRelease(2));
  await renderAppOnDevice();
  await openTab('Settings');
  await screen.findByText(/^Not downloaded/);

  await emitAppState('background');
  device.server.publishDataset(createRelease(3));
  jest.setSystemTime(Date.now() + DAY_MS);
  await emitAppState('active');

  expect(await screen.findByText(/^Version 3/)).toBeOnTheScreen();
});

test('a launch without a connection checks on reconnection', async () => {
  device.server.publishDataset(createRelease(2));
  connectivity.setState({ isOnline: false });
  await renderAppOnDevice();
  await openTab('Settings');
  await screen.findByText(/^Not downloaded/);

  act(() => connectivity.setState({ isOnline: true }));

  expect(await screen.findByText(/^Version 2/)).toBeOnTheScreen();
});

test('a search right after the toast uses the new route', async () => {
  await device.installDataset(createRelease(2));
  device.server.publishDataset(createRelease(3));
  await renderAppOnDevice();
  await openTab('Settings');
  await pressButton('Check for route updates');
  await screen.findByText(/^1 new route/);

  await openTab('Plan');
  await searchTrip('Capitol Park', 'Highland Resort');

  expect(screen.getByRole('button', { name: /^Recommended.*V3/ })).toBeOnTheScreen();
});

test('an update leaves an open trip unchanged, though it removes the route', async () => {
  const { preferences } = await device.launchApp();
  preferences.getState().setRouteAvoided('7', true);
  await waitForWrites();
  await renderAppOnDevice();
  await openTrip('Libertad Market', 'Bata Church');

  const release = createRelease(2);
  device.server.publishDataset({ ...release, routes: release.routes.slice(-1) });
  await emitAppState('background');
  await emitAppState('active');
  await waitFor(() => expect(device.keyValueStorage.items.has('release/lastCheckedAt')).toBe(true));

  expect(screen.getByText(/^Ride 12B/)).toBeOnTheScreen();
  expect(screen.getAllByText('₱17.25')[0]).toBeOnTheScreen();
});
