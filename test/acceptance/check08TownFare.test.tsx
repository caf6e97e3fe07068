import { screen } from '@testing-library/react-native';

import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { openTrip } from '@test/userActions';

test('the town ride of a trip to Silay is priced with the Silay rule', async () => {
  const landmarks = [
    createLandmark('Libertad Market', -220, 0),
    createLandmark('Silay Terminal', 80, 18_100, { area: 'silay' }),
  ];
  await renderApp({ bundledDataset: createDataset({ landmarks }) });

  await openTrip('Libertad Market', 'Silay Terminal');

  // Silay rule: 14 + 6 × 2.00 = ₱26. The city rule would give 13 + 6 × 1.80, rounded to ₱24.
  expect(screen.getByLabelText(/^Ride SIL .* \(10\.0 km/)).toHaveTextContent(/₱26/);
});
