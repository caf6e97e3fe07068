import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '@test/fakes/location';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

test('with permission denied, "Use current location" shows a sheet that opens settings', async () => {
  const location = createFakeLocation({ access: 'permissionDenied' });
  await renderApp({ location });

  await pressButton('Use current location');
  expect(await screen.findByText('Allow location access')).toBeOnTheScreen();

  await pressButton('Open settings');
  expect(location.openedSettings).toEqual(['permissionDenied']);
});
