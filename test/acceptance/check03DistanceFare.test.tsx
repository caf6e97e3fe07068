import { screen } from '@testing-library/react-native';

import { createDataset, createLandmark, createPath, createRoute } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { openTrip } from '@test/userActions';

test('a 6.3 km traditional ride at ₱13 for 4 km and ₱1.80 per km shows ₱17.25', async () => {
  await renderApp({
    bundledDataset: createDataset({
      routes: [createRoute({ code: '1', path: createPath([0, 0], [0, 6300]) })],
      landmarks: [
        createLandmark('South Terminal', 0, 0),
        createLandmark('North Terminal', 0, 6300),
      ],
    }),
  });

  await openTrip('South Terminal', 'North Terminal');

  expect(screen.getByLabelText(/get off at North Terminal \(6\.3 km/)).toHaveTextContent(/₱17\.25/);
});
