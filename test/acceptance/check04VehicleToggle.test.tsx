import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { getRecommendedOption, pressRadio, searchTrip } from '@test/userActions';

test('a ride with both vehicle kinds shows both fares, and Aircon reprices it', async () => {
  await renderApp();
  await searchTrip('Libertad Market', 'Capitol Park');
  expect(screen.getByRole('radio', { name: 'Traditional ₱13' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Aircon ₱15' })).not.toBeChecked();

  await pressRadio('Aircon ₱15');

  expect(getRecommendedOption()).toHaveTextContent(/₱15/);
});
