import { screen } from '@testing-library/react-native';

import { createConnectivityStore } from '@/services/connectivity';
import { renderApp } from '@test/renderApp';
import { getRecommendedOption, pressButton, savePlace } from '@test/userActions';

/** Saves two places online, then restarts the app without a connection. */
async function restartOfflineWithSavedPlaces() {
  const { keyValueStorage } = await renderApp();
  await savePlace('Libertad Market', 'Home');
  await savePlace('Capitol Park', 'Work');
  await screen.findByRole('button', { name: /^Work,/ });
  screen.unmount();

  const connectivity = createConnectivityStore();
  connectivity.setState({ isOnline: false });
  await renderApp({ keyValueStorage, connectivity });
}

test('in airplane mode, a trip between two saved places has results and place search shows the offline message', async () => {
  await restartOfflineWithSavedPlaces();

  await pressButton(/^From:/);
  expect(
    await screen.findByText('Search needs a connection — pick on the map or use a saved place'),
  ).toBeOnTheScreen();
  await pressButton(/^Home,/);
  await pressButton(/^To:/);
  await pressButton(/^Work,/);
  await pressButton('Search');

  await screen.findByRole('button', { name: 'Options' });
  expect(getRecommendedOption()).toHaveTextContent(/₱13/);
});
