import { screen } from '@testing-library/react-native';

import type { AppServices } from '@/services/appServices';
import { createConnectivityStore } from '@/services/connectivity';
import { createRelease } from '@test/fakes/device';
import { createFakeReleaseServer } from '@test/fakes/releaseServer';
import { createDataset } from '@test/fixtures/dataset';
import { createMapPack } from '@test/fixtures/mapPack';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton, pressRadio } from '@test/userActions';

async function openSettings(overrides: Partial<AppServices> = {}) {
  await renderApp(overrides);
  await openTab('Settings');
}

/** Opens Settings after the automatic check at launch, which finds nothing new. */
async function openSettingsWithServer() {
  const server = createFakeReleaseServer();
  server.publishDataset(createDataset());
  await openSettings({ downloadFile: server.downloadFile });
  await screen.findByText(/^Last checked/);
  return server;
}

test('a manual check reports what changed and shows the new version', async () => {
  const server = await openSettingsWithServer();
  server.publishDataset({ ...createRelease(2), publishedAt: '2027-03-01' });

  await pressButton('Check for route updates');

  expect(await screen.findByText('1 new route, fares updated')).toBeOnTheScreen();
  expect(screen.getByText('Version 2 · Mar 1, 2027')).toBeOnTheScreen();
});

test('a manual check reports that nothing changed', async () => {
  await openSettingsWithServer();
  await pressButton('Check for route updates');
  expect(await screen.findByText('Routes and fares are up to date')).toBeOnTheScreen();
});

test('the button is disabled during a manual check', async () => {
  await openSettings({ downloadFile: () => new Promise(() => undefined) });
  await pressButton('Check for route updates');
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeDisabled();
});

test('a manual check reports that the phone is offline', async () => {
  const connectivity = createConnectivityStore();
  connectivity.setState({ isOnline: false });
  await openSettings({ connectivity });

  await pressButton('Check for route updates');

  expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
});

test('the street map status changes from absent to its version', async () => {
  const server = await openSettingsWithServer();
  expect(screen.getByText(/^Not downloaded/)).toBeOnTheScreen();

  server.publishMapPack(createMapPack({ version: 4, publishedAt: '2027-02-01' }));
  await pressButton('Check for route updates');

  expect(await screen.findByText('Version 4 · Feb 1, 2027')).toBeOnTheScreen();
});

test('a language change applies at once', async () => {
  await openSettings();
  await pressRadio('Hiligaynon');
  expect(screen.getByText('Klase sang pasahero')).toBeOnTheScreen();
});

test.each(['Air-conditioned', 'Student, senior, PWD'])('"%s" survives a restart', async (name) => {
  const { keyValueStorage } = await renderApp();
  await openTab('Settings');
  await pressRadio(name);
  await screen.unmountAsync();

  await openSettings({ keyValueStorage });

  expect(screen.getByRole('radio', { name })).toBeChecked();
});
