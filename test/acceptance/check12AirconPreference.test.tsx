import { screen } from '@testing-library/react-native';

import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { getRecommendedOption, openTab, pressRadio, searchTrip } from '@test/userActions';

test('the Air-conditioned preference recommends a modern ride over a nearer traditional one', async () => {
  // Both landmarks are on route 7, which is traditional only, and 400 m from route 12B.
  const landmarks = [
    createLandmark('South School', 400, 0),
    createLandmark('North School', 400, 3500),
  ];
  await renderApp({ bundledDataset: createDataset({ landmarks }) });

  await openTab('Settings');
  await pressRadio('Air-conditioned');
  await openTab('Plan');
  await searchTrip('South School', 'North School');

  expect(getRecommendedOption()).toHaveTextContent(/12B/);
  expect(screen.getByRole('radio', { name: 'Aircon ₱15' })).toBeChecked();
});
