import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { getRecommendedOption, openTab, pressButton, searchTrip } from '@test/userActions';

test('after route 12B is avoided in Routes, no option contains it', async () => {
  await renderApp();
  await searchTrip('Libertad Market', 'Capitol Park');
  expect(getRecommendedOption()).toHaveTextContent(/12B/);

  await pressButton('Back');
  await openTab('Routes');
  fireEvent(await screen.findByRole('switch', { name: /12B/ }), 'valueChange', true);
  await openTab('Plan');
  await pressButton('Search');

  expect(getRecommendedOption()).toHaveAccessibleName(/7 \(Shopping – Downtown\)/);
  expect(screen.queryByText(/12B/)).not.toBeOnTheScreen();
});
