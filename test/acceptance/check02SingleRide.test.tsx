import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { getRecommendedOption, searchTrip } from '@test/userActions';

test('two city points 4 km apart on one route give an option with 1 ride, a fare, km and walk metres', async () => {
  await renderApp();

  await searchTrip('Libertad Market', 'Capitol Park');

  expect(getRecommendedOption()).toHaveTextContent(/₱13/);
  expect(screen.getByText('1 ride · 4.3 km · 280 m walk')).toBeOnTheScreen();
});
