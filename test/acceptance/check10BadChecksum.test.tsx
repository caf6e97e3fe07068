import { screen } from '@testing-library/react-native';

import { createFakeReleaseServer } from '@test/fakes/releaseServer';
import { createDataset } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton } from '@test/userActions';

test('a higher version with a bad checksum leaves the old version in Settings', async () => {
  const server = createFakeReleaseServer();
  server.publishDataset(createDataset({ version: 2 }), { checksum: 'ab12'.repeat(16) });
  await renderApp({ downloadFile: server.downloadFile });

  await openTab('Settings');
  await pressButton('Check for route updates');

  expect(await screen.findByText(/couldn’t be verified/)).toBeOnTheScreen();
  expect(screen.getByText('Version 1 · Jan 5, 2027')).toBeOnTheScreen();
});
